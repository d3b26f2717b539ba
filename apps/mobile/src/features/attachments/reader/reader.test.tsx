import '@test/realAnimations';

import { createPdfFile, findPageImage, PNG_BYTES, seedAttachment } from '@test/attachments';
import { seedSetlist, seedSong, SONGS } from '@test/fixtures';
import { pressKey } from '@test/hardwareKeys';
import { createPickedFile } from '@test/memoryFiles';
import { advanceTime, expectPage, tapPage } from '@test/playMode';
import { pressButton, renderApp, restartApp, setAppOnline } from '@test/renderApp';
import { createTestDevice, syncDevice, type TestDevice } from '@test/testDevice';
import { setWindowSize } from '@test/windowSize';
import { act, screen } from '@testing-library/react-native';

import { deleteEntities } from '@/db/entityWrites';
import { listAttachments } from '@/db/repositories/attachments';

let device: TestDevice;
let songId: string;

async function openSet() {
  const { setlistId } = await seedSetlist(device, { entries: [{ songId }, SONGS.shenandoah] });
  await renderApp(device, `/play?setlistId=${setlistId}`);
}

beforeEach(async () => {
  device = await createTestDevice();
  songId = await seedSong(device, { title: 'Score', body: '' });
});

describe('Song View', () => {
  it('opens a song without a chart on its attachment', async () => {
    await seedAttachment(device, songId);

    await renderApp(device, `/songs/${songId}`);

    expect(await findPageImage('lead.pdf, page 1')).toBeOnTheScreen();
  });

  it('turns a page with the pedal', async () => {
    await seedAttachment(device, songId);
    await renderApp(device, `/songs/${songId}`);
    await screen.findByText('Page 1 of 3');

    await pressKey('PageDown');

    expect(screen.getByText('Page 2 of 3')).toBeVisible();
  });

  it('remembers the choice of an attachment over the chart', async () => {
    const chartSongId = await seedSong(device);
    await seedAttachment(device, chartSongId);
    await renderApp(device, `/songs/${chartSongId}`);
    await pressButton('Attachments');
    await pressButton(/^lead.pdf/);
    await screen.findByText('Page 1 of 3');

    await restartApp(device, `/songs/${chartSongId}`);

    expect(await screen.findByText('Page 1 of 3')).toBeVisible();
  });

  it('hands the pedal over to Play Mode', async () => {
    await seedAttachment(device, songId);
    await renderApp(device, `/songs/${songId}`);
    await screen.findByText('Page 1 of 3');
    await pressButton('Play');
    await expectPage('Score', 'Page 1 of 3');

    await pressKey('PageDown');

    await expectPage('Score', 'Page 2 of 3');
  });
});

describe('Play Mode', () => {
  it('turns through photos and on to the next song', async () => {
    await seedAttachment(device, songId, createPickedFile('1.png', PNG_BYTES));
    await seedAttachment(device, songId, createPickedFile('2.png', PNG_BYTES));
    await openSet();
    await expectPage('Score', 'Page 1 of 2');

    await tapPage('right');
    await expectPage('Score', 'Page 2 of 2');
    await tapPage('right');

    await expectPage('Shenandoah', 'Page 1 of 1');
  });

  it('renders only the current page and its neighbor', async () => {
    await seedAttachment(device, songId, createPdfFile('book.pdf', 200));

    await openSet();

    await findPageImage('book.pdf, page 2');
    expect(device.services.pdf.renderPage).toHaveBeenCalledTimes(2);
  });

  it('keeps the page when a rotation shows two', async () => {
    await seedAttachment(device, songId, createPdfFile('lead.pdf', 5));
    await openSet();
    await expectPage('Score', 'Page 1 of 5');
    await pressKey('PageDown');
    await pressKey('PageDown');

    await act(async () => setWindowSize({ width: 1180, height: 820 }));

    await expectPage('Score', 'Pages 3–4 of 5');
  });

  it('does not skip a PDF that is still opening', async () => {
    await seedAttachment(device, songId);
    device.services.pdf.countPages.mockReturnValue(new Promise(() => undefined));
    await openSet();
    await expectPage('Score', 'Page 1');

    await pressKey('PageDown');

    await expectPage('Score', 'Page 2');
  });

  it('switches from the chart to an attachment', async () => {
    songId = await seedSong(device);
    await seedAttachment(device, songId);
    await openSet();
    await pressButton(/Show controls$/);

    await pressButton('Chart or attachment');
    await pressButton('lead.pdf');

    await expectPage('River Road', 'Page 1 of 3');
  });

  it('keeps showing an attachment that another device deletes', async () => {
    const attachmentId = await seedAttachment(device, songId);
    const tablet = await createTestDevice({ server: device.server });
    await syncDevice(device);
    await syncDevice(tablet);
    await tablet.database.runTransaction((transaction) =>
      deleteEntities(transaction, 'attachment', [attachmentId]),
    );
    await syncDevice(tablet);
    await openSet();
    await expectPage('Score', 'Page 1 of 3');

    await setAppOnline(device, true);
    await advanceTime(1000);

    expect(await listAttachments(device.database, [songId])).toEqual([]);
    await expectPage('Score', 'Page 1 of 3');
  });
});
