import '@test/realAnimations';

import { seedAttachment } from '@test/attachments';
import { seedSong, SONGS } from '@test/fixtures';
import { connectFollowClient, expectFollowStatus, seedBandSetlist } from '@test/followMe';
import { pressKey } from '@test/hardwareKeys';
import { advanceTime, expectPage, queryPageText } from '@test/playMode';
import { pressButton, renderApp, restartApp, setAppOnline } from '@test/renderApp';
import { writeOnDevice } from '@test/syncedDevices';
import { syncDevice } from '@test/testDevice';
import { act, screen } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';

import { type PreferenceFields, updateSongPreference } from '@/db/repositories/preferences';
import { updateEntry } from '@/db/repositories/setlistEntries';

import {
  EMPTY_VIEW,
  type FollowClient,
  HEARTBEAT_INTERVAL_MS,
  type LeaderView,
} from '../followClient';

const LINE_COUNT = 30;

let band: Awaited<ReturnType<typeof seedBandSetlist>>;
let leader: FollowClient;

async function showEntry(index: number, overrides: Partial<LeaderView> = {}) {
  const { setlistId, songIds, entryIds } = band;
  const song = { setlistId, songId: songIds[index]!, entryId: entryIds[index]! };
  await act(async () => leader.sendView({ ...EMPTY_VIEW, ...song, ...overrides }));
  await advanceTime(50);
}

function showLines(firstLineIndex: number, lastLineIndex: number, isScrolling = false) {
  return showEntry(0, {
    position: firstLineIndex / LINE_COUNT,
    endPosition: lastLineIndex / LINE_COUNT,
    isScrolling,
  });
}

async function joinSession() {
  await renderApp(band.member);
  leader = connectFollowClient(band.leader);
  leader.startSession({ bandId: band.bandId, sessionId: 'first' });
  await showLines(0, 9);
  await pressButton('Join');
  await screen.findByTestId('play-title');
}

function setMemberPreference(index: number, fields: PreferenceFields) {
  return writeOnDevice(band.member, (transaction) =>
    updateSongPreference(transaction, band.songIds[index]!, fields),
  );
}

function getScrollOffset() {
  const { transform } = getAnimatedStyle(screen.getByTestId('scrolling-page'));
  return -(transform as [{ translateY: number }])[0].translateY;
}

beforeEach(async () => {
  band = await seedBandSetlist();
});

it("shows the leader's third song in the member's own key", async () => {
  await setMemberPreference(2, { transpose: 2, transposeBaseKey: 'D' });
  await joinSession();

  await showEntry(2);

  await expectPage('Shenandoah', 'Page 1 of 1');
  expect(screen.getByTestId('play-key')).toHaveTextContent('E');
  await expectFollowStatus('Following the leader');
});

it("applies the leader's key before it has synced, with the member's capo", async () => {
  await setMemberPreference(0, { capo: 2 });
  await joinSession();

  await showEntry(0, { keyOverride: 'B' });

  expect(screen.getByTestId('play-key')).toHaveTextContent('B · Capo 2 – play in A');
});

it('applies the key of a setlist that is not shared', async () => {
  await joinSession();

  await showEntry(1, { setlistId: null, entryId: null, keyOverride: 'A' });

  await expectPage('River Road', 'Page 1 of 1');
  expect(screen.getByTestId('play-key')).toHaveTextContent('A');
});

it("shows the entry's note on joining", async () => {
  await writeOnDevice(band.leader, (transaction) =>
    updateEntry(transaction, band.entryIds[0]!, { note: 'Count in' }),
  );
  await syncDevice(band.leader);
  await syncDevice(band.member);

  await joinSession();

  expect(queryPageText('Count in')).not.toBeNull();
});

it("starts the page with the leader's top line", async () => {
  await joinSession();

  await showLines(8, 17);

  expect(queryPageText(/Mile 8 of/)).toBeNull();
  expect(queryPageText(/Mile 9 of/)).not.toBeNull();
  expect(queryPageText(/Mile 18 of/)).not.toBeNull();
});

it("scrolls with the leader's auto-scroll", async () => {
  await joinSession();
  await showLines(2, 2, true);
  const firstOffset = getScrollOffset();

  await showLines(4, 4, true);
  await advanceTime(1000);

  expect(firstOffset).toBeGreaterThan(0);
  expect(getScrollOffset()).toBeCloseTo(2 * firstOffset);
  await expectFollowStatus('Following the leader');
});

it("shows the leader's page of an attachment", async () => {
  await setMemberPreference(1, {
    attachmentId: await seedAttachment(band.member, band.songIds[1]!),
  });
  await joinSession();

  await showEntry(1, { page: 2 });

  await expectPage('River Road', 'Page 3 of 3');
});

describe('after a page turn by the member', () => {
  beforeEach(async () => {
    await joinSession();
    await pressKey('ArrowRight');
    await expectFollowStatus('Looking ahead');
  });

  it('stays on that page until "Back to leader"', async () => {
    await showLines(26, 29);
    await expectPage('Long Road', 'Page 2 of 3');

    await pressButton('Back to leader');

    await expectPage('Long Road', 'Page 3 of 3');
  });

  it('follows again at the next song', async () => {
    await showEntry(1);

    await expectPage('River Road', 'Page 1 of 1');
    await expectFollowStatus('Following the leader');
  });

  it("follows the next turn if the member only read on through the leader's page", async () => {
    await showLines(0, 25);
    await expectPage('Long Road', 'Page 2 of 3');

    await showLines(26, 29);

    await expectPage('Long Road', 'Page 3 of 3');
  });
});

it('keeps the last song until a missing one is pulled', async () => {
  await joinSession();
  const songId = await seedSong(band.leader, { ...SONGS.amazingGrace, libraryId: band.bandId });
  await showEntry(0, { songId, entryId: null });
  await expectFollowStatus("Getting the leader's song…");
  await expectPage('Long Road', 'Page 1 of 3');

  await act(() => syncDevice(band.leader));

  await expectPage('Amazing Grace', 'Page 1 of 1');
});

it('goes on by hand while disconnected', async () => {
  await joinSession();
  await setAppOnline(band.member, false);

  await pressKey('ArrowRight');

  await expectPage('Long Road', 'Page 2 of 3');
  await expectFollowStatus('Disconnected');
});

it('catches up on reconnecting, without a dialog', async () => {
  await joinSession();
  await setAppOnline(band.member, false);
  await showEntry(1);
  await expectPage('Long Road', 'Page 1 of 3');

  await setAppOnline(band.member, true);

  await expectPage('River Road', 'Page 1 of 1');
  expect(screen.queryByRole('dialog')).toBeNull();
});

it('reopens on the last song after a crash, also offline', async () => {
  await joinSession();
  await showEntry(1);
  await advanceTime(200);
  await setAppOnline(band.member, false);

  await restartApp(band.member);

  await expectPage('River Road', 'Page 1 of 1');
  await expectFollowStatus('Disconnected');
});

it('keeps the song when the session ends, and follows the next session', async () => {
  await joinSession();
  await act(async () => leader.endSession(leader.store.getState().ledSession));
  await expectFollowStatus('Session ended');
  await expectPage('Long Road', 'Page 1 of 3');

  await act(async () => leader.startSession({ bandId: band.bandId, sessionId: 'second' }));
  await showEntry(1);

  await expectPage('River Road', 'Page 1 of 1');
});

it('asks for the state of a session whose leader has gone silent', async () => {
  await joinSession();
  await setAppOnline(band.leader, false);
  band.server.followSessions.expireSession('first');

  await advanceTime(2 * HEARTBEAT_INTERVAL_MS);

  await expectFollowStatus('Session ended');
});

it.each(['leader', 'member'] as const)('ends when the %s leaves the band', async (role) => {
  await joinSession();

  await act(async () => band.server.store.setRole(band[role].account, band.bandId, null));

  await expectFollowStatus('Session ended');
});
