import type { DocumentChart } from '@standlight/core/import';

import { useDialogs } from '@/components/sheets/DialogProvider';
import { showToast } from '@/components/toast/toastStore';
import { isLocalAttachment } from '@/db/repositories/attachments';
import type { Attachment } from '@/db/schema';
import { useOpenPasteImport } from '@/features/paste/useOpenPasteImport';
import type { SongReader } from '@/features/song/useSongReader';

import { ConvertSheet } from './ConvertSheet';

/** The result fills a song that has no chart. It never replaces one, and becomes a new song. */
export function useConvertToChart({
  song,
  display,
  preference,
  updatePreference,
}: SongReader): (attachment: Attachment) => Promise<void> {
  const { showDialog } = useDialogs();
  const openPasteImport = useOpenPasteImport();
  return async (attachment) => {
    if (!isLocalAttachment(attachment)) {
      showToast({ message: 'Convert this file once it has downloaded.' });
      return;
    }
    const chart = await showDialog<DocumentChart | null>((onResult) => (
      <ConvertSheet attachment={attachment} onResult={onResult} />
    ));
    if (!chart) return;
    const songId = display.lines.length === 0 ? song.id : undefined;
    // The song then opens on its new chart.
    if (songId && preference.attachmentId) updatePreference({ attachmentId: null });
    await openPasteImport({ text: chart.text, title: chart.title || song.title, songId });
  };
}
