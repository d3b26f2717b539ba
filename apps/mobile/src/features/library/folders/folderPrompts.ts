import { MAX_NAME_LENGTH } from '@standlight/core';

import type { TextPromptOptions } from '@/components/sheets/TextPromptSheet';

export const NEW_FOLDER_PROMPT: TextPromptOptions = {
  title: 'New folder',
  label: 'Folder name',
  confirmLabel: 'Create folder',
  maxLength: MAX_NAME_LENGTH,
};

export const RENAME_FOLDER_PROMPT: TextPromptOptions = {
  ...NEW_FOLDER_PROMPT,
  title: 'Rename folder',
  confirmLabel: 'Save',
};
