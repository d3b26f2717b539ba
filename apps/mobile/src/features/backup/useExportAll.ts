import { formatCount, formatFileSize, MAX_ARCHIVE_BYTES } from '@standlight/core';
import type { LibraryArchive } from '@standlight/core/export/archive';
import { useState } from 'react';

import { getToday } from '@/components/calendarDate';
import { useDialogs } from '@/components/sheets/DialogProvider';
import { showToast } from '@/components/toast/toastStore';
import { useDatabase } from '@/db/DatabaseContext';
import { describeWriteError } from '@/db/describeWriteError';
import { useServices } from '@/services/ServicesContext';

interface ExportAll {
  /** Resolves to whether the archive reached the share sheet. Shows a failure, and never rejects. */
  exportAll: () => Promise<boolean>;
  isExporting: boolean;
}

function formatFileCount(fileCount: number): string {
  return formatCount(fileCount, 'attached file');
}

function describeOmissions({ missingFileCount, excessFileCount }: LibraryArchive): string {
  const sentences = [];
  if (missingFileCount > 0) {
    sentences.push(`This device hasn't downloaded ${formatFileCount(missingFileCount)} yet.`);
  }
  if (excessFileCount > 0) {
    const limit = formatFileSize(MAX_ARCHIVE_BYTES);
    sentences.push(`A backup holds ${limit}, so ${formatFileCount(excessFileCount)} won't fit.`);
  }
  return sentences.join(' ');
}

export function useExportAll(): ExportAll {
  const database = useDatabase();
  const { fileStorage, sharing, reporting } = useServices();
  const { confirmAction } = useDialogs();
  const [isExporting, setIsExporting] = useState(false);

  async function shareArchive(): Promise<boolean> {
    const { buildArchive } = await import('./buildArchive');
    const archive = await buildArchive(database, fileStorage);
    const message = describeOmissions(archive);
    const question = {
      title: 'Export without some files?',
      message,
      confirmLabel: 'Export the rest',
    };
    if (message && !(await confirmAction(question))) return false;

    const fileName = `Standlight ${getToday()}.zip`;
    await sharing.shareFile({ fileName, bytes: archive.bytes, mimeType: 'application/zip' });
    return true;
  }

  async function exportAll(): Promise<boolean> {
    if (isExporting) return false;
    setIsExporting(true);
    try {
      return await shareArchive();
    } catch (error) {
      reporting.reportError(error, 'Export all');
      const message = describeWriteError(error, "Couldn't export your library. Try again.");
      showToast({ message, isError: true });
      return false;
    } finally {
      setIsExporting(false);
    }
  }

  return { exportAll, isExporting };
}
