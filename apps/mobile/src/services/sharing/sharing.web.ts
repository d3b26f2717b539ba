import { sanitizeFileName } from '@standlight/core';
import { setStringAsync } from 'expo-clipboard';

import type { Sharing } from './sharingTypes';

/** Safari reads the URL only after the user confirms the download. */
const OBJECT_URL_LIFETIME_MS = 60_000;

async function copyText(text: string): Promise<void> {
  const isCopied = await setStringAsync(text);
  if (!isCopied) throw new Error('The browser denied write access to the clipboard.');
}

export const sharing: Sharing = {
  shareFile: async ({ fileName, bytes, mimeType }) => {
    const blob = new Blob([bytes as Uint8Array<ArrayBuffer>], { type: mimeType });
    const anchor = document.createElement('a');
    anchor.href = URL.createObjectURL(blob);
    anchor.download = sanitizeFileName(fileName);
    anchor.click();
    setTimeout(() => URL.revokeObjectURL(anchor.href), OBJECT_URL_LIFETIME_MS);
  },
  shareLink: async (link) => {
    try {
      await navigator.share(link);
      return 'presented';
    } catch (error) {
      if (error instanceof DOMException && error.name === 'AbortError') return 'presented';
      // Web Share is missing, or the user activation expired during a request.
      await copyText(link.url);
      return 'copied';
    }
  },
  copyText,
};
