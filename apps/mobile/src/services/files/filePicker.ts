import { getDocumentAsync } from 'expo-document-picker';

import type { FilePicker } from './fileTypes';
import { openPickedFile } from './openPickedFile';

export const filePicker: FilePicker = {
  // Chart and backup extensions have no registered type, so any filter would disable them.
  pickFiles: async (mimeTypes = ['*/*']) => {
    const { assets } = await getDocumentAsync({
      type: mimeTypes,
      multiple: true,
      // Replaces Android's content:// and iOS's security-scoped URIs with plain file URIs.
      copyToCacheDirectory: true,
      base64: false,
    });
    return Promise.all((assets ?? []).map(({ name, uri }) => openPickedFile(name, uri)));
  },
};
