import { screen, waitFor } from '@testing-library/react-native';

import { pressButton, pressControl } from './renderApp';

/** Waits until the song list shows exactly `titles`, in any order. */
export function expectListedTitles(titles: string[]) {
  return waitFor(() => expect(getListedTitles().sort()).toEqual([...titles].sort()));
}

/** FlashList recycles rows, so this is the order on screen only until the list first changes. */
export function getListedTitles(): string[] {
  return screen.queryAllByTestId('song-row-title').map((title) => title.props.children);
}

export async function selectSongs(...titles: string[]) {
  await pressButton('Select songs');
  for (const title of titles) await pressControl('checkbox', new RegExp(`^${title}`));
}
