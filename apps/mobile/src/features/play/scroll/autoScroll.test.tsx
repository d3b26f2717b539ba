import { getScrollLevel } from '@standlight/core';
import { SONGS } from '@test/fixtures';
import { pressKey } from '@test/hardwareKeys';
import { advanceTime, expectPage, LONG_SONG, openPlayMode, tapPage } from '@test/playMode';
import { pressButton } from '@test/renderApp';
import { PHONE_SIZE } from '@test/windowSize';
import { fireEvent, screen } from '@testing-library/react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';

import { getReaderState } from '@/db/repositories/preferences';

import { FOOTER_HEIGHT, HEADER_HEIGHT } from '../metrics';

const VIEWPORT_HEIGHT = PHONE_SIZE.height - HEADER_HEIGHT - FOOTER_HEIGHT;

async function startScrolling() {
  await openPlayMode([LONG_SONG, SONGS.shenandoah], { scrollSecondsPerScreen: 10 });
  await tapPage('center');
  await pressButton('Start auto-scroll');
}

function getScrolledScreens() {
  const { transform } = getAnimatedStyle(screen.getByTestId('scrolling-page'));
  return -(transform as [{ translateY: number }])[0].translateY / VIEWPORT_HEIGHT;
}

it('moves one screen in the chosen time', async () => {
  await startScrolling();
  await advanceTime(10_000);

  expect(getScrolledScreens()).toBeCloseTo(1, 1);
});

it('pauses on a touch and resumes after 3 s', async () => {
  await startScrolling();
  await advanceTime(1000);
  const touch = createGestureController('page-drag');
  touch.begin();
  await advanceTime(100);
  const pausedScreens = getScrolledScreens();
  await advanceTime(5000);

  touch.fail();
  await advanceTime(2800);
  expect(getScrolledScreens()).toBe(pausedScreens);

  await advanceTime(300);
  expect(getScrolledScreens()).toBeGreaterThan(pausedScreens);
});

it('stops at the end of the song', async () => {
  await startScrolling();
  await advanceTime(30_000);
  await tapPage('center');

  expect(screen.getByRole('button', { name: 'Start auto-scroll' })).toBeOnTheScreen();
  expect(screen.getByTestId('play-title')).toHaveTextContent('Long Road');
});

it('hides the controls that would cover the last lines', async () => {
  await startScrolling();
  await advanceTime(30_000);

  expect(screen.queryByLabelText('Scroll speed')).not.toBeOnTheScreen();
});

it('moves ahead on a pedal press and keeps scrolling', async () => {
  await startScrolling();
  await pressKey('PageDown');
  await advanceTime(2000);

  expect(getScrolledScreens()).toBeCloseTo(2 / 3 + 0.2, 1);
});

it('goes to the next song on a pedal press at the end', async () => {
  await startScrolling();
  await advanceTime(30_000);
  await pressKey('PageDown');

  await expectPage('Shenandoah', 'Page 1 of 1');
});

it('returns to the page that has the top line', async () => {
  await startScrolling();
  await advanceTime(13_000);
  await pressButton('Show pages');

  await expectPage('Long Road', 'Page 2 of 3');
});

it("prefers the song's speed to the one in Settings", async () => {
  await openPlayMode([{ ...LONG_SONG, scrollSecondsPerScreen: 24 }], {
    scrollSecondsPerScreen: 10,
  });
  await tapPage('center');

  expect(screen.getByText('24 s')).toBeOnTheScreen();
});

it('saves the speed for the user and song', async () => {
  const { device, songIds } = await openPlayMode([LONG_SONG]);
  await tapPage('center');
  await fireEvent(screen.getByLabelText('Scroll speed'), 'slidingComplete', getScrollLevel(60));
  await advanceTime(100);

  const { preference } = await getReaderState(device.database, songIds[0]!);
  expect(preference.scrollSecondsPerScreen).toBe(60);
});
