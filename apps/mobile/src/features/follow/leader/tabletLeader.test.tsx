import { connectFollowClient, seedBandSetlist } from '@test/followMe';
import { pressButton, renderApp } from '@test/renderApp';
import { setWindowSize, TABLET_SIZE } from '@test/windowSize';
import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

/** Starts a session and opens Shenandoah beside the Library. */
async function leadFromLibrary() {
  setWindowSize(TABLET_SIZE);
  const { leader, member, bandId, songIds } = await seedBandSetlist();
  await renderApp(leader, '/band');
  const { store } = connectFollowClient(member);
  await pressButton('Start session');
  await pressButton(/Saturday market/);
  await screen.findByTestId('play-title');
  await act(async () => router.back());
  await act(async () => router.navigate('/'));
  await pressButton(/^Shenandoah/);
  const getFollowedSongId = () => store.getState().sessionByBandId[bandId]?.update.songId;
  return { songId: songIds[2], getFollowedSongId };
}

it('sends a song that is opened beside the Library', async () => {
  const { songId, getFollowedSongId } = await leadFromLibrary();

  await waitFor(() => expect(getFollowedSongId()).toBe(songId));
});

it('closes that song when the leader leaves the Library', async () => {
  await leadFromLibrary();

  await act(async () => router.navigate('/band'));
  await act(async () => router.navigate('/'));

  expect(await screen.findByText('Pick a song')).toBeVisible();
});
