import {
  detectAttachmentKind,
  formatFileSize,
  MAX_ATTACHMENT_BYTES,
  needsImageConversion,
  normalizeFileName,
} from '@standlight/core';

import type { Database } from '@/db/database';
import { createAttachment } from '@/db/repositories/attachments';
import { getAttachmentPath } from '@/services/files/filePaths';
import type { Photos, PickedFile } from '@/services/files/fileTypes';
import { PdfError } from '@/services/pdf/pdfTypes';
import type { Services } from '@/services/types';

import { describeFileError } from './describeFileError';

/** `message` is for the user. */
export class RefusedFileError extends Error {
  override name = 'RefusedFileError';
}

/** Copies `file` into the app's storage and attaches it. After a failure, nothing is stored. */
export async function attachFile(
  { createId, fileStorage, pdf, photos }: Services,
  database: Database,
  songId: string,
  file: PickedFile,
): Promise<void> {
  assertSizeLimit(file.sizeBytes);
  const { name, bytes } = await readContent(file, photos);
  assertSizeLimit(bytes.length);
  const kind = detectAttachmentKind(bytes);
  if (!kind) throw new RefusedFileError("This isn't a PDF or a picture. Save it as PDF first.");

  const id = createId();
  const localPath = getAttachmentPath(database.account.id, id);
  const fields = { fileName: normalizeFileName(name), sizeBytes: bytes.length };
  await fileStorage.writeFile(localPath, bytes);
  try {
    if (kind === 'pdf') await pdf.countPages(localPath).catch(refuseUnreadablePdf);
    await database.runTransaction((transaction) =>
      createAttachment(transaction, { id, songId, kind, localPath, ...fields }),
    );
  } catch (error) {
    await fileStorage.deleteFile(localPath);
    throw error;
  }
}

function assertSizeLimit(sizeBytes: number): void {
  if (sizeBytes <= MAX_ATTACHMENT_BYTES) return;
  const limit = formatFileSize(MAX_ATTACHMENT_BYTES);
  throw new RefusedFileError(`This file is over the ${limit} limit. Split it or make it smaller.`);
}

async function readContent(
  file: PickedFile,
  photos: Photos,
): Promise<{ name: string; bytes: Uint8Array }> {
  const bytes = await file.readBytes();
  if (!needsImageConversion(bytes)) return { name: file.name, bytes };
  const jpegBytes = await photos.convertToJpeg(file.uri).catch(() => {
    throw new RefusedFileError("This picture can't be read here. Save it again as JPEG or PNG.");
  });
  return { name: file.name.replace(/(\.[a-z]{3,4})?$/i, '.jpg'), bytes: jpegBytes };
}

/** Any other error means that PDF.js did not run, which is no reason to refuse the file. */
function refuseUnreadablePdf(error: unknown): void {
  if (error instanceof PdfError) throw new RefusedFileError(describeFileError(error));
}
