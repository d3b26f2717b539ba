import { createClickTrack } from '@standlight/core';
import { SONGS } from '@test/fixtures';
import { pressKey } from '@test/hardwareKeys';
import { advanceTime, openPlayMode, tapPage } from '@test/playMode';
import { pressButton, pressControl } from '@test/renderApp';
import type { TestDevice } from '@test/testDevice';
import { screen } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';

const SAMPLE_INTERVAL_MS = 50;

async function startMetronome(metronomeMode: 'click' | 'flash') {
  const { device } = await openPlayMode([SONGS.riverRoad, SONGS.amazingGrace], { metronomeMode });
  await tapPage('center');
  await pressButton('Start metronome, 120 bpm');
  return device;
}

/** Returns the start time and opacity of each flash within `durationMs`. */
async function recordFlashes(durationMs: number) {
  const flashes = [];
  let wasLit = true;
  for (let timeMs = 0; timeMs < durationMs; timeMs += SAMPLE_INTERVAL_MS) {
    const opacity = getAnimatedStyle(screen.getByTestId('metronome-flash')).opacity as number;
    if (opacity > 0 && !wasLit) flashes.push({ timeMs, opacity });
    wasLit = opacity > 0;
    await advanceTime(SAMPLE_INTERVAL_MS);
  }
  return flashes;
}

function isPlayingOnly(device: TestDevice, track: Uint8Array) {
  const [playingTrack, ...otherTracks] = device.services.loopPlayer.playingTracks;
  return otherTracks.length === 0 && Buffer.compare(playingTrack!, track) === 0;
}

describe('flash mode', () => {
  it('flashes every 500 ms at 120 bpm, without sound', async () => {
    const device = await startMetronome('flash');
    await advanceTime(225);

    const flashes = await recordFlashes(2500);
    expect(flashes.map(({ timeMs }) => timeMs - flashes[0]!.timeMs)).toEqual([
      0, 500, 1000, 1500, 2000,
    ]);
    expect(device.services.loopPlayer.startLoop).not.toHaveBeenCalled();
  });

  it('is brightest on the first beat of the bar', async () => {
    await startMetronome('flash');
    await advanceTime(225);

    const flashes = await recordFlashes(2500);
    expect(flashes.map(({ opacity }) => opacity === 1)).toEqual([false, false, false, true, false]);
  });
});

describe('click mode', () => {
  it("follows each song's tempo and time signature", async () => {
    const device = await startMetronome('click');
    expect(isPlayingOnly(device, createClickTrack({ tempo: 120, beatsPerBar: 4 }))).toBe(true);

    await pressKey('ArrowRight');
    expect(isPlayingOnly(device, createClickTrack({ tempo: 72, beatsPerBar: 3 }))).toBe(true);
  });

  it.each([
    ['button', 'Stop metronome, 120 bpm'],
    ['button', 'Close Play Mode'],
    ['radio', 'Flash'],
  ])('is silent after the %s "%s"', async (role, name) => {
    const device = await startMetronome('click');
    await pressControl(role, name);

    expect(device.services.loopPlayer.playingTracks.size).toBe(0);
  });

  it('keeps counting beats while the system pauses the sound', async () => {
    const { device } = await openPlayMode([SONGS.riverRoad]);
    const pausedLoop = { getPositionMs: () => 100, stopLoop: jest.fn() };
    device.services.loopPlayer.startLoop.mockResolvedValue(pausedLoop);
    await tapPage('center');
    await pressButton('Start metronome, 120 bpm');
    await advanceTime(1400);

    const lights = screen.getAllByTestId('beat-light', { includeHiddenElements: true });
    expect(lights.map((light) => getAnimatedStyle(light).opacity)).toEqual([0, 0, 1, 0]);
  });

  it('flashes if the sound cannot be played', async () => {
    const { device } = await openPlayMode([SONGS.riverRoad]);
    device.services.loopPlayer.startLoop.mockRejectedValue(new Error('No space left on device'));
    await tapPage('center');
    await pressButton('Start metronome, 120 bpm');

    expect(await screen.findByTestId('metronome-flash')).toBeOnTheScreen();
  });
});

it('is disabled for a song without a tempo', async () => {
  await openPlayMode([SONGS.shenandoah]);
  await tapPage('center');

  expect(screen.getByRole('button', { name: 'Start metronome, No tempo' })).toBeDisabled();
  expect(screen.getByRole('radio', { name: 'Flash' })).toBeDisabled();
});
