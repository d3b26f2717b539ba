import { router } from 'expo-router';

import { useWrite } from '@/db/useWrite';

import { definePasteDraft } from './pasteDraft';

export interface PastePrefill {
  /** Empty keeps the text of an earlier visit, if any. */
  text: string;
  /** Used if `text` names no title. */
  title: string;
  /** The result opens in this song's editor instead of becoming a new song. */
  songId?: string;
}

/** Returns a function that opens Paste Import. The text goes through a draft, not the URL. */
export function useOpenPasteImport(): (prefill: PastePrefill) => Promise<void> {
  const runWrite = useWrite();
  return async ({ text, title, songId }) => {
    const draftId = songId ?? 'prefilled';
    const storedDraft = definePasteDraft(draftId);
    const { isSaved } = await runWrite(async (transaction) => {
      if (text === '' && (await storedDraft.readValue(transaction))) return;
      await storedDraft.writeValue(transaction, { text, corrections: [], fallbackTitle: title });
    });
    if (isSaved) router.push({ pathname: '/paste', params: { draftId, songId } });
  };
}
