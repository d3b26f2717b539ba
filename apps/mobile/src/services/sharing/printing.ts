import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';

import { sharing } from './sharing';
import type { Printing, PrintJob } from './sharingTypes';

/** iOS rejects with this code when the user dismisses the dialog. */
const DISMISSAL_ERROR_CODE = 'ERR_PRINT_INCOMPLETE';

async function renderPdf({ html, pageSize, margin }: PrintJob): Promise<string> {
  const margins = { top: margin, right: margin, bottom: margin, left: margin };
  // Without textZoom, Android applies the system's font scale to the positioned text.
  const { uri } = await printToFileAsync({ html, ...pageSize, margins, textZoom: 100 });
  return uri;
}

function isDismissal(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === DISMISSAL_ERROR_CODE;
}

export const printing: Printing = {
  // A PDF is scaled to the printer's paper, where HTML would be paginated again.
  printHtml: async (job) => {
    try {
      await printAsync({ uri: await renderPdf(job) });
    } catch (error) {
      if (!isDismissal(error)) throw error;
    }
  },
  sharePdf: async (job, fileName) => {
    const file = new File(await renderPdf(job));
    const bytes = await file.bytes();
    file.delete();
    await sharing.shareFile({ fileName, bytes, mimeType: 'application/pdf' });
  },
};
