import { MAX_ATTACHMENT_BYTES } from '@standlight/core';
import { createPdfFile, listStoredFiles, seedAttachment } from '@test/attachments';
import { seedSetlist, seedSong } from '@test/fixtures';
import { createPickedFile } from '@test/memoryFiles';
import { createErrorResponse } from '@test/memoryServer/responses';
import { pressButton, renderApp } from '@test/renderApp';
import { createTestDevice, syncDevice, type TestDevice } from '@test/testDevice';
import { act, screen } from '@testing-library/react-native';
import { sql } from 'drizzle-orm';

import { listAttachments } from '@/db/repositories/attachments';
import { PdfError } from '@/services/pdf/pdfTypes';

let device: TestDevice;
let songId: string;

const openAttachments = () => renderApp(device, `/songs/${songId}/attachments`);

async function addFrom(source: string) {
  await openAttachments();
  await pressButton('Add a PDF or photo');
  await pressButton(source);
}

beforeEach(async () => {
  device = await createTestDevice();
  songId = await seedSong(device);
  device.services.filePicker.pickFiles.mockResolvedValue([createPdfFile()]);
});

describe('adding', () => {
  it('stores a file offline and uploads it when the connection returns', async () => {
    await addFrom('Choose a file');
    await screen.findByRole('button', { name: 'lead.pdf, PDF · 1 KB, Waiting to upload' });

    await act(async () => device.setOnline(true));

    expect(await screen.findByText('Uploaded')).toBeVisible();
    expect(device.server.fileByAttachmentId.size).toBe(1);
  });

  it('opens the file picker if the camera is denied', async () => {
    device.services.photos.takePhoto.mockResolvedValue(null);

    await addFrom('Take a photo');

    expect(await screen.findByText('lead.pdf')).toBeVisible();
  });

  it('stores a HEIC photo as JPEG', async () => {
    const jpegBytes = Uint8Array.of(0xff, 0xd8, 0xff, 0xe0);
    const { photos } = device.services;
    photos.pickPhotos.mockResolvedValue([createPickedFile('IMG_1.HEIC', '\0\0\0\x18ftypheic')]);
    photos.convertToJpeg.mockResolvedValue(jpegBytes);

    await addFrom('Choose from gallery');

    expect(await screen.findByText('IMG_1.jpg')).toBeVisible();
    expect(listStoredFiles(device)).toEqual([jpegBytes]);
  });

  it.each([
    [/over the 50 MB limit/, { ...createPdfFile('a.pdf'), sizeBytes: MAX_ATTACHMENT_BYTES + 1 }],
    [/isn't a PDF or a picture/, createPickedFile('a.pdf', '<html>')],
    [/PDF is damaged/, createPickedFile('a.pdf', '%PDF-1.7')],
  ])('reports %s and adds the other files', async (expectedMessage, file) => {
    device.services.filePicker.pickFiles.mockResolvedValue([file, createPdfFile()]);

    await addFrom('Choose a file');

    expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
    expect(listStoredFiles(device)).toHaveLength(1);
  });

  it('refuses a PDF that has a password', async () => {
    device.services.pdf.countPages.mockRejectedValue(new PdfError('password'));

    await addFrom('Choose a file');

    expect(await screen.findByRole('alert')).toHaveTextContent(/^lead.pdf: .* has a password/);
  });
});

describe('on a full disk', () => {
  it('adds no attachment without its file, and keeps the earlier ones', async () => {
    await seedAttachment(device, songId, createPdfFile('piano.pdf'));
    device.services.fileStorage.writeFile = () =>
      Promise.reject(new Error('No space left on device'));

    await addFrom('Choose a file');

    expect(await screen.findByRole('alert')).toHaveTextContent(/^lead.pdf: .*this device is full/);
    expect(await listAttachments(device.database, [songId])).toMatchObject([
      { fileName: 'piano.pdf' },
    ]);
  });

  it('deletes the file if its row cannot be written', async () => {
    await device.database.orm.run(
      sql`create trigger fail_write before insert on attachments begin select raise(abort, 'disk is full'); end`,
    );

    await addFrom('Choose a file');

    expect(await screen.findByRole('alert')).toHaveTextContent(/^lead.pdf: .*this device is full/);
    expect(listStoredFiles(device)).toEqual([]);
  });
});

it('restores a deleted attachment on Undo', async () => {
  await seedAttachment(device, songId);
  await openAttachments();
  await pressButton('Options for lead.pdf');
  await pressButton('Delete');
  await screen.findByText('No attachments yet');

  await pressButton('Undo');

  expect(await screen.findByRole('button', { name: /^lead.pdf/ })).toBeVisible();
});

it('repeats a failed upload on Retry', async () => {
  await seedAttachment(device, songId);
  const removeRoute = device.server.addRoute(/^put /, () => createErrorResponse(404, 'not_found'));
  device.setOnline(true);
  await openAttachments();
  await screen.findByText('Upload failed');
  removeRoute();

  await pressButton('Retry lead.pdf');

  expect(await screen.findByText('Uploaded')).toBeVisible();
});

it('shows a failed upload in the sync status, with Retry', async () => {
  await seedAttachment(device, songId);
  const removeRoute = device.server.addRoute(/^put /, () => createErrorResponse(404, 'not_found'));
  device.setOnline(true);
  await renderApp(device, '/settings');
  await screen.findByText("Couldn't upload 1 file");
  removeRoute();

  await pressButton('Retry');

  expect(await screen.findByText('Up to date')).toBeVisible();
  expect(device.server.fileByAttachmentId.size).toBe(1);
});

describe('a setlist', () => {
  let setlistUrl: string;

  beforeEach(async () => {
    await seedAttachment(device, songId);
    const { setlistId } = await seedSetlist(device, { entries: [{ songId }, { songId }] });
    setlistUrl = `/setlists/${setlistId}`;
  });

  it('is ready offline if the device has each file', async () => {
    await renderApp(device, setlistUrl);

    expect(await screen.findByText('Ready offline: 1 chart, 1 file')).toBeVisible();
  });

  it('says why a file is missing', async () => {
    const tablet = await createTestDevice({ server: device.server });
    await syncDevice(device);
    await syncDevice(tablet);

    await renderApp(tablet, setlistUrl);

    expect(await screen.findByText(/^1 file missing · Not uploaded/)).toBeVisible();
  });
});
