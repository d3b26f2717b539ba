import type { ExportDocument } from '@standlight/core/export';

import type { PrintJob } from '@/services/sharing/sharingTypes';
import type { Services } from '@/services/types';

export type ExportKind = 'pdf' | 'word' | 'chordPro' | 'print' | 'stageList';

/** A text type would make Android and Safari append `.txt` to the name. */
const CHORDPRO_MIME_TYPE = 'application/octet-stream';

/** Renders `document`, and hands it to the system's share sheet or print dialog. */
export async function deliverExport(
  { sharing, printing, getRegionCode }: Services,
  document: ExportDocument,
  kind: ExportKind,
): Promise<void> {
  const exporters = await import('@standlight/core/export');
  const pageSize = exporters.getPageSize(getRegionCode());
  const createJob = (html: string): PrintJob => ({ html, pageSize, margin: exporters.PAGE_MARGIN });

  switch (kind) {
    case 'pdf':
      return printing.sharePdf(
        createJob(exporters.createChartHtml(document, pageSize)),
        `${document.title}.pdf`,
      );
    case 'print':
      return printing.printHtml(createJob(exporters.createChartHtml(document, pageSize)));
    case 'stageList':
      return printing.printHtml(createJob(exporters.createStageListHtml(document, pageSize)));
    case 'word':
      return sharing.shareFile({
        fileName: `${document.title}.docx`,
        bytes: await exporters.createDocx(document, pageSize),
        mimeType: exporters.DOCX_MIME_TYPE,
      });
    case 'chordPro':
      return sharing.shareFile({
        fileName: `${document.title}.cho`,
        bytes: new TextEncoder().encode(exporters.createChordProText(document)),
        mimeType: CHORDPRO_MIME_TYPE,
      });
  }
}
