import './realAnimations';

import { act, screen, waitFor, within } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';

import { type Settings, updateSettings } from '@/db/repositories/settings';

import { seedSetlist, SONGS } from './fixtures';
import { renderApp } from './renderApp';
import { createTestDevice } from './testDevice';
import { PHONE_SIZE } from './windowSize';

type Entries = NonNullable<Parameters<typeof seedSetlist>[1]>['entries'];

/** Has three pages on a phone. */
export const LONG_SONG = {
  ...SONGS.riverRoad,
  title: 'Long Road',
  body: range(1, 31)
    .map((number) => `[G]Mile ${number} of the long road home`)
    .join('\n'),
};

/** The carousel exposes a page to screen readers one frame after the turn. */
const INCLUDE_HIDDEN = { includeHiddenElements: true };

export async function openPlayMode(entries: Entries, settings?: Partial<Settings>) {
  const device = await createTestDevice();
  const setlist = await seedSetlist(device, { entries });
  if (settings)
    await device.database.runTransaction((transaction) => updateSettings(transaction, settings));
  await renderApp(device, `/play?setlistId=${setlist.setlistId}`);
  await screen.findByTestId('play-title');
  return { device, ...setlist };
}

export function expectPage(title: string, pageLabel: string) {
  return waitFor(() => {
    expect(screen.getByTestId('play-title')).toHaveTextContent(title);
    expect(screen.getByTestId('play-page-number')).toHaveTextContent(pageLabel);
  });
}

export function queryPageText(text: string | RegExp) {
  const page = screen.getByTestId('current-page', INCLUDE_HIDDEN);
  return within(page).queryAllByText(text, INCLUDE_HIDDEN)[0] ?? null;
}

export function tapPage(zone: 'left' | 'center' | 'right') {
  const x = PHONE_SIZE.width * { left: 0.1, center: 0.5, right: 0.9 }[zone];
  const tap = createGestureController('page-tap');
  return act(async () => {
    tap.begin({ x });
    tap.activate({ x });
    tap.end({ x });
  });
}

export function advanceTime(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}
