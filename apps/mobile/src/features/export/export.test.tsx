import { seedSetlist, SONGS } from '@test/fixtures';
import { pressButton, renderApp } from '@test/renderApp';
import { createTestDevice } from '@test/testDevice';
import { screen, waitFor } from '@testing-library/react-native';

async function openScreen(name: 'song' | 'entry' | 'setlist') {
  const device = await createTestDevice();
  const { setlistId, songIds, entryIds } = await seedSetlist(device, {
    name: 'Vårfest',
    entries: [{ ...SONGS.riverRoad, keyOverride: 'Bb' }, SONGS.shenandoah],
  });
  const urls = {
    song: `/songs/${songIds[0]}`,
    entry: `/songs/${songIds[0]}?entryId=${entryIds[0]}`,
    setlist: `/setlists/${setlistId}`,
  };
  await renderApp(device, urls[name]);
  return device.services;
}

/** Returns the arguments that `service` receives. */
async function exportAs(label: string | RegExp, service: jest.Mock) {
  await pressButton('Share and export');
  await pressButton(label);
  await waitFor(() => expect(service).toHaveBeenCalledTimes(1));
  return service.mock.calls[0];
}

it('exports ChordPro in the key that is shown', async () => {
  const { sharing } = await openScreen('song');
  await pressButton('Transpose up');

  const [file] = await exportAs(/^ChordPro/, sharing.shareFile);

  expect(file.fileName).toBe('River Road.cho');
  expect(Buffer.from(file.bytes).toString()).toMatch(/\{key: Ab\}[^]*\[Db\]/);
});

it('prints a song that was opened from a setlist in the setlist key', async () => {
  const { printing } = await openScreen('entry');

  const [job] = await exportAs('Print', printing.printHtml);

  expect(job.html).toMatch(/Key: Bb[^]*>Eb</);
});

it('shares a setlist as one PDF on the paper of the region', async () => {
  const { printing, getRegionCode } = await openScreen('setlist');
  getRegionCode.mockReturnValue('US');

  const [job, fileName] = await exportAs('PDF', printing.sharePdf);

  expect(fileName).toBe('Vårfest.pdf');
  expect(job.pageSize).toEqual({ width: 612, height: 792 });
  expect(job.html).toMatch(/River Road[^]*Key: Bb[^]*Shenandoah[^]*Key: D/);
});

it('prints the stage list without the charts', async () => {
  const { printing } = await openScreen('setlist');

  const [job] = await exportAs(/^Print stage list/, printing.printHtml);

  expect(job.html).toMatch(/2 songs[^]*River Road.*>Bb</);
  expect(job.html).not.toContain('>Eb<');
});

it.each([
  ['No activity found', "Couldn't export this song. Try again."],
  ['No space left on device', /this device is full/],
])('explains an export that fails with "%s"', async (errorMessage, expectedMessage) => {
  const { printing } = await openScreen('song');
  printing.sharePdf.mockRejectedValue(new Error(errorMessage));

  await exportAs('PDF', printing.sharePdf);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});
