import { type PreviewItem, toggleLineKind } from '@standlight/core/editing';
import { getStringAsync } from 'expo-clipboard';
import { useCallback, useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

import { showToast } from '@/components/toast/toastStore';
import { useDraftWriter } from '@/db/useDraftWriter';

import { definePasteDraft, type PasteDraft } from './pasteDraft';

interface PasteDraftEditor {
  draft: PasteDraft;
  changeText: (text: string) => void;
  toggleLine: (item: PreviewItem) => void;
  pasteClipboardText: () => Promise<void>;
  clearText: () => void;
  deleteStoredDraft: () => void;
}

export function usePasteDraft(initialDraft: PasteDraft, draftId?: string): PasteDraftEditor {
  const [draft, setDraft] = useState(initialDraft);
  const { scheduleWrite, flushWrite } = useDraftWriter(definePasteDraft(draftId));

  useEffect(() => {
    scheduleWrite(draft.text === '' ? null : draft);
  }, [scheduleWrite, draft]);

  const toggleLine = useCallback((item: PreviewItem) => {
    setDraft((current) => ({ ...current, corrections: toggleLineKind(current.corrections, item) }));
  }, []);

  function replaceText(text: string, message: string): void {
    setDraft({ ...draft, text, corrections: [] });
    if (draft.text === '') return;
    showToast({ message, action: { label: 'Undo', onPress: () => setDraft(draft) } });
  }

  async function pasteClipboardText(): Promise<void> {
    Keyboard.dismiss();
    // A denied permission rejects in a browser, and resolves to an empty string on iOS.
    const text = await getStringAsync().catch(() => '');
    if (text.trim() !== '') return replaceText(text.replaceAll('\r\n', '\n'), 'Text replaced');
    showToast({
      message: 'Nothing to paste. Copy a chart and allow pasting, or paste into the box yourself.',
      isError: true,
    });
  }

  return {
    draft,
    toggleLine,
    pasteClipboardText,
    changeText: (text) => setDraft({ ...draft, text }),
    clearText: () => replaceText('', 'Text cleared'),
    deleteStoredDraft: () => {
      scheduleWrite(null);
      flushWrite();
    },
  };
}
