import { seedSetlist, SONGS } from '@test/fixtures';
import { addShareRoutes } from '@test/memoryServer/shareRoutes';
import { pressButton, renderApp } from '@test/renderApp';
import { createTestDevice } from '@test/testDevice';
import { screen } from '@testing-library/react-native';

import type { ShareLink } from './useShareLinks';

const LINK: ShareLink = {
  id: 'link-1',
  targetType: 'song',
  targetId: 'song-1',
  title: 'River Road',
  url: 'https://standlight.test/s/5e5e',
  createdAt: '2026-03-14T12:00:00Z',
};

async function shareSong({ isOnline = true, isFromSetlist = false } = {}) {
  const device = await createTestDevice({ isOnline });
  const links = addShareRoutes(device.server);
  const { songIds, entryIds } = await seedSetlist(device, {
    entries: [{ ...SONGS.riverRoad, keyOverride: 'F#' }],
  });
  await renderApp(device, `/songs/${songIds[0]}${isFromSetlist ? `?entryId=${entryIds[0]}` : ''}`);
  await pressButton('Share and export');
  await pressButton(/^Share a link/);
  return { links, sharing: device.services.sharing };
}

async function openLinkList(link: ShareLink, { isOnline = true } = {}) {
  const device = await createTestDevice({ isOnline });
  const links = addShareRoutes(device.server);
  links.push(link);
  await renderApp(device, '/settings/links');
  return { links, sharing: device.services.sharing };
}

it('creates a link and hands it to the share sheet', async () => {
  const { links, sharing } = await shareSong();

  await screen.findByText('Revoke link');

  expect(sharing.shareLink).toHaveBeenCalledWith({ url: links[0]?.url, title: 'River Road' });
});

it('adds the setlist key to the link of a song that was opened from a setlist', async () => {
  const { links, sharing } = await shareSong({ isFromSetlist: true });

  await pressButton('Copy link');

  expect(sharing.copyText).toHaveBeenCalledWith(`${links[0]?.url}?key=F%23`);
});

it('says that a new link needs a connection', async () => {
  await shareSong({ isOnline: false });

  expect(await screen.findByText(/Check your connection/)).toBeOnTheScreen();
});

it('revokes a link from the list after a confirmation', async () => {
  const { links } = await openLinkList(LINK);

  await pressButton(/^River Road/);
  await pressButton('Revoke link');
  await pressButton('Revoke');

  expect(await screen.findByText('No shared links')).toBeVisible();
  expect(links).toEqual([]);
});

it('only offers to revoke the link of a deleted song', async () => {
  await openLinkList({ ...LINK, title: null });

  await pressButton(/^Deleted or unshared song/);

  expect(await screen.findByText('Revoke link')).toBeOnTheScreen();
  expect(screen.queryByText('Copy link')).toBeNull();
});

it('says that the list needs a connection', async () => {
  await openLinkList(LINK, { isOnline: false });

  expect(await screen.findByText("Couldn't load your links")).toBeVisible();
});
