import '@test/realAnimations';

import { seedAttachment } from '@test/attachments';
import { seedSong, SONGS } from '@test/fixtures';
import { connectFollowClient, expectFollowStatus, seedBandSetlist } from '@test/followMe';
import { pressKey } from '@test/hardwareKeys';
import { advanceTime, expectPage, queryPageText, tapPage } from '@test/playMode';
import { pressButton, renderApp, restartApp, setAppOnline } from '@test/renderApp';
import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import type { FollowClient, LeaderView } from '../followClient';

let band: Awaited<ReturnType<typeof seedBandSetlist>>;
let member: FollowClient;

function getSession() {
  return member.store.getState().sessionByBandId[band.bandId];
}

function expectView(update: Partial<LeaderView>) {
  return waitFor(() => expect(getSession()).toMatchObject({ state: 'live', update }));
}

async function openChooser() {
  await renderApp(band.leader, '/band');
  member = connectFollowClient(band.member);
  await pressButton('Start session');
}

async function startSetlist() {
  await openChooser();
  await pressButton(/Saturday market/);
  await expectView({ songId: band.songIds[0] });
}

beforeEach(async () => {
  band = await seedBandSetlist();
});

it('sends the top line over the line count after a page turn', async () => {
  await startSetlist();

  await pressKey('ArrowRight');

  expect(queryPageText(/Mile \d+ of/)).toHaveTextContent(/Mile 11 of/);
  await expectView({ setlistId: band.setlistId, entryId: band.entryIds[0], position: 10 / 30 });
});

it('sends the top line during auto-scroll', async () => {
  await startSetlist();
  await tapPage('center');

  await pressButton('Start auto-scroll');
  await advanceTime(4000);

  await expectView({ isScrolling: true, position: 1 / 30 });
});

it('sends the page of an attachment', async () => {
  const songId = await seedSong(band.leader, { title: 'Score', body: '', libraryId: band.bandId });
  await seedAttachment(band.leader, songId);
  await openChooser();
  await pressButton('Go song by song');
  await pressButton(/^Score/);
  await expectPage('Score', 'Page 1 of 3');

  await pressKey('ArrowRight');

  await expectView({ songId, page: 1 });
});

it('sends a song that is opened in Song View', async () => {
  await startSetlist();
  await act(async () => router.back());

  await act(async () => router.push(`/songs/${band.songIds[2]}`));

  await expectView({ songId: band.songIds[2], setlistId: null });
});

it('shows who is following', async () => {
  await startSetlist();

  await act(async () => member.setFollowedBand(band.bandId));
  await pressButton('Leading · 1 following');

  expect(await screen.findByText(band.member.account.displayName)).toBeOnTheScreen();
  expect(screen.getByText('Following')).toBeOnTheScreen();
});

it('withholds an unshared song until the leader shares it', async () => {
  const songId = await seedSong(band.leader, SONGS.amazingGrace);
  band.server.addRoute(/^post \/bands\/.+\/songs$/, () => {
    band.server.store.moveEntity(songId, band.bandId);
    return { status: 200, data: { songIds: [songId] } };
  });
  await openChooser();
  await pressButton('Go song by song');
  await pressButton(/^Amazing Grace/);
  await expectFollowStatus("The band can't see this song");
  await expectView({ songId: null });

  await pressButton('Share it');

  await expectView({ songId });
});

it('sends the current song on reconnecting', async () => {
  await startSetlist();
  await setAppOnline(band.leader, false);
  for (let count = 0; count < 3; count++) await pressKey('ArrowRight');
  await expectFollowStatus('Disconnected');

  await setAppOnline(band.leader, true);

  await expectView({ songId: band.songIds[1] });
});

it('restores a session that the server has lost', async () => {
  await startSetlist();

  await act(async () => band.server.followSessions.loseSessions());

  member = connectFollowClient(band.member);
  await expectView({ songId: band.songIds[0] });
});

it('delivers an End that was pressed offline', async () => {
  await startSetlist();
  await setAppOnline(band.leader, false);
  await pressButton('End');

  await setAppOnline(band.leader, true);

  await waitFor(() => expect(getSession()?.state).toBe('ended'));
  await expectFollowStatus('Session ended');
});

it('restarts an ended session on the same song', async () => {
  await startSetlist();
  await pressButton('End');

  await pressButton('Restart');

  await expectView({ songId: band.songIds[0] });
});

it('goes on leading after a crash', async () => {
  await startSetlist();
  await advanceTime(200);
  await restartApp(band.leader);
  await expectPage('Long Road', 'Page 1 of 3');

  await pressKey('ArrowRight');

  await expectView({ position: 10 / 30 });
});

it('stops leading when the role is handed over', async () => {
  await startSetlist();

  await act(async () => band.server.store.setRole(band.leader.account, band.bandId, 'member'));

  await expectFollowStatus('Session ended');
  await expectPage('Long Road', 'Page 1 of 3');
});
