import { seedSetlist, seedSong, SONGS } from '@test/fixtures';
import { pressKey } from '@test/hardwareKeys';
import {
  advanceTime,
  expectPage,
  LONG_SONG,
  openPlayMode,
  queryPageText,
  tapPage,
} from '@test/playMode';
import { pressButton, pressControl, renderApp, restartApp } from '@test/renderApp';
import { createTestDevice } from '@test/testDevice';
import { act, screen } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';
import { BackHandler, StyleSheet } from 'react-native';

import { showToast } from '@/components/toast/toastStore';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

describe('opening Play Mode', () => {
  it('shows the key, the note, the position and the next song', async () => {
    await openPlayMode([{ ...SONGS.riverRoad, note: 'Count in, 2 bars' }, SONGS.shenandoah]);

    expect(screen.getByTestId('play-key')).toHaveTextContent('G');
    expect(queryPageText('Count in, 2 bars')).not.toBeNull();
    expect(screen.getByText('1 / 2')).toBeOnTheScreen();
    expect(screen.getByTestId('play-next-song')).toHaveTextContent(/Shenandoah · D$/);
  });

  it('keeps the screen awake', async () => {
    jest.mocked(useKeepAwake).mockClear();
    await openPlayMode([SONGS.riverRoad]);

    expect(useKeepAwake).toHaveBeenCalled();
  });

  it('starts at the given entry', async () => {
    const device = await createTestDevice();
    const { setlistId, entryIds } = await seedSetlist(device);
    await renderApp(device, `/play?setlistId=${setlistId}&entryId=${entryIds[2]}`);

    await expectPage('Wayfaring Stranger', 'Page 1 of 1');
  });

  it('plays a song without a setlist', async () => {
    const device = await createTestDevice();
    await renderApp(device, `/play?songId=${await seedSong(device)}`);

    await expectPage('River Road', 'Page 1 of 1');
  });

  it.each([
    ['songId', "This song isn't here"],
    ['setlistId', "This setlist isn't here"],
  ])('explains an unknown %s', async (parameter, expected) => {
    await renderApp(await createTestDevice(), `/play?${parameter}=unknown`);

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });
});

describe('the chart', () => {
  it("is in the entry's key", async () => {
    await openPlayMode([{ ...SONGS.riverRoad, keyOverride: 'Bb' }]);

    expect(screen.getByTestId('play-key')).toHaveTextContent('Bb');
    expect(queryPageText('Eb')).not.toBeNull();
    expect(queryPageText('G')).toBeNull();
  });

  it('is at least 22 points times the font scale', async () => {
    await openPlayMode([LONG_SONG], { fontScale: 2 });

    const { fontSize } = StyleSheet.flatten(queryPageText(/^Mile/)!.props.style);
    expect(fontSize).toBeGreaterThanOrEqual(44);
  });

  it('follows a change of capo at once', async () => {
    await openPlayMode([{ ...SONGS.riverRoad, keyOverride: 'Bb' }]);
    await tapPage('center');
    await pressButton('View options');
    await pressControl('radio', 'Capo 3, play in G');
    await pressButton('Close');

    expect(screen.getByTestId('play-key')).toHaveTextContent('Bb · Capo 3 – play in G');
    expect(queryPageText('G')).not.toBeNull();
  });

  it('has no chords or diagrams under lyrics-only', async () => {
    await openPlayMode([SONGS.riverRoad], { lyricsOnly: true });
    await tapPage('center');

    expect(queryPageText('Down the river road we go')).not.toBeNull();
    expect(queryPageText(/^[GCD]$/)).toBeNull();
    expect(screen.queryByLabelText('Chord diagrams')).toBeNull();
  });

  it('repeats a chorus where it is referenced', async () => {
    const body = '{soc}\n[C]Row on\n{eoc}\n[G]Second mile\n{chorus}';
    await openPlayMode([{ title: 'Row On', body }], { lyricsOnly: true });

    expect(screen.getByTestId('current-page')).toHaveTextContent(/Row on.*Second mile.*Row on$/);
  });
});

describe('the set sheet', () => {
  async function playRequest() {
    await openPlayMode([LONG_SONG, SONGS.shenandoah]);
    await pressKey('ArrowRight');
    await pressButton('Song 1 of 2');
    await pressButton('Play a request');
    await pressButton(/^Shenandoah/);
    await screen.findByText('Request');
  }

  it('jumps to a song', async () => {
    await openPlayMode(Object.values(SONGS));
    await pressButton('Song 1 of 4');
    await pressButton(/^4 Shenandoah/);

    await expectPage('Shenandoah', 'Page 1 of 1');
  });

  it('returns from a request to the page that was left', async () => {
    await playRequest();
    await pressButton('Back to set');

    await expectPage('Long Road', 'Page 2 of 3');
  });

  it('returns from the last page of a request by pedal', async () => {
    await playRequest();
    await pressKey('ArrowRight');

    await expectPage('Long Road', 'Page 2 of 3');
  });
});

describe('a restart', () => {
  it('reopens the same song and page', async () => {
    const { device } = await openPlayMode([SONGS.shenandoah, LONG_SONG]);
    await pressKey('ArrowRight');
    await pressKey('ArrowRight');
    await advanceTime(200);
    await restartApp(device);

    await expectPage('Long Road', 'Page 2 of 3');
  });

  it('opens the Library if Play Mode was closed', async () => {
    const { device } = await openPlayMode([LONG_SONG]);
    await advanceTime(200);
    await tapPage('center');
    await pressButton('Close Play Mode');
    await restartApp(device);
    await advanceTime(200);

    expect(await screen.findByRole('heading', { name: 'Library' })).toBeOnTheScreen();
    expect(screen.queryByTestId('play-title')).toBeNull();
  });
});

it('defers a toast until Play Mode is closed', async () => {
  await openPlayMode([LONG_SONG]);
  await act(async () => showToast({ message: 'A change was refused' }));
  expect(screen.queryByText('A change was refused')).toBeNull();

  await tapPage('center');
  await pressButton('Close Play Mode');
  expect(await screen.findByText('A change was refused')).toBeOnTheScreen();
});

it("shows the controls on Android's Back, and closes on the next one", async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await openPlayMode([LONG_SONG]);
  const handleBack = addListener.mock.lastCall![1] as () => void;

  await act(async () => handleBack());
  expect(screen.getByRole('button', { name: 'Close Play Mode' })).toBeOnTheScreen();

  await act(async () => handleBack());
  expect(await screen.findByRole('heading', { name: 'Library' })).toBeOnTheScreen();
});
