import { screen } from '@testing-library/react-native';

import { listAttachments } from '@/db/repositories/attachments';
import { attachFile } from '@/features/attachments/attachFile';

import { createFakePdf } from './fakePdf';
import { createPickedFile } from './memoryFiles';
import type { TestDevice } from './testDevice';

export const PNG_BYTES = Buffer.from('\x89PNG\r\n', 'latin1');

export function createPdfFile(name = 'lead.pdf', pageCount = 3) {
  return createPickedFile(name, createFakePdf(pageCount));
}

/** Returns the attachment's id. */
export async function seedAttachment(device: TestDevice, songId: string, file = createPdfFile()) {
  await attachFile(device.services, device.database, songId, file);
  return (await listAttachments(device.database, [songId])).at(-1)!.id;
}

export function listStoredFiles(device: TestDevice) {
  return [...device.services.fileStorage.bytesByPath.values()];
}

export function findPageImage(label: string) {
  return screen.findByLabelText(label, { includeHiddenElements: true });
}
