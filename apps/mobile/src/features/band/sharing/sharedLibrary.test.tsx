import { createBandDevices, createBandWithSetlist, seedBand, stubRoute } from '@test/bands';
import { seedSetlist, seedSong, SONGS } from '@test/fixtures';
import { findButton, pressButton, pressControl, renderApp, setAppOnline } from '@test/renderApp';
import { writeOnDevice } from '@test/syncedDevices';
import { syncDevice } from '@test/testDevice';
import { screen } from '@testing-library/react-native';

import { deleteEntities } from '@/db/entityWrites';

const TOGGLE_NAME = 'Share with Tuesday Trio';

const queryButtons = (name: string | RegExp) => screen.queryAllByRole('button', { name });

/** The band has the leader's setlist Saturday market, with River Road and Amazing Grace. */
function seedSharedLibrary() {
  return createBandWithSetlist([SONGS.riverRoad, SONGS.amazingGrace]);
}

function stubSongSharing(
  { server, bandId }: Awaited<ReturnType<typeof createBandDevices>>,
  songId: string,
) {
  return stubRoute(server, `post /bands/${bandId}/songs`, () => {
    server.store.moveEntity(songId, bandId);
    return { status: 200, data: { songIds: [songId] } };
  });
}

describe('sharing', () => {
  it('shares a song with its toggle', async () => {
    const band = await createBandDevices();
    const songId = await seedSong(band.member);
    stubSongSharing(band, songId);
    await renderApp(band.member, `/songs/${songId}`);

    await pressButton('More');
    await pressButton('Share with band');
    await pressControl('switch', TOGGLE_NAME);

    expect(
      await screen.findByRole('switch', { name: TOGGLE_NAME, checked: true }),
    ).toBeOnTheScreen();
  });

  it('offers a second band a copy', async () => {
    const { leader, songIds } = await seedSharedLibrary();
    await seedBand([leader], 'Wedding Band');
    await renderApp(leader, `/songs/${songIds[0]}`);

    await pressButton('More');
    await pressButton('Share with band');

    expect(await findButton('Add a copy to Wedding Band')).toBeOnTheScreen();
  });

  it('says first that sharing a setlist shares its songs', async () => {
    const { leader, server, bandId } = await createBandDevices();
    const { setlistId } = await seedSetlist(leader);
    const request = stubRoute(server, `post /bands/${bandId}/setlists`);
    await renderApp(leader, `/setlists/${setlistId}`);

    await pressButton('Setlist options');
    await pressButton('Share with band');
    await pressControl('switch', TOGGLE_NAME);

    expect(
      await screen.findByText(/Its songs are shared with “Tuesday Trio” too/),
    ).toBeOnTheScreen();
    expect(request).not.toHaveBeenCalled();
  });

  it('offers to share a personal song that is added to a band setlist', async () => {
    const band = await seedSharedLibrary();
    const songId = await seedSong(band.leader, SONGS.shenandoah);
    const request = stubSongSharing(band, songId);
    await renderApp(band.leader, `/songs/${songId}`);

    await pressButton('More');
    await pressButton('Add to setlist');
    await pressButton(/^Saturday market/);
    await screen.findByText('Share 1 song with the band?');
    await pressButton('Share');

    expect(await screen.findByText('Added 1 song to “Saturday market”')).toBeOnTheScreen();
    expect(request).toHaveBeenCalledWith({ songIds: [songId] });
  });
});

describe('filters', () => {
  it('opens the Library with only the songs of the band', async () => {
    const { member } = await seedSharedLibrary();
    await seedSong(member, SONGS.shenandoah);
    await renderApp(member, '/band');

    await pressButton(/^Songs\s*2/);

    expect(await findButton(/^River Road.*band song/)).toBeOnTheScreen();
    expect(queryButtons(/^Shenandoah/)).toHaveLength(0);
  });

  it('opens Setlists with only those of the band', async () => {
    const { member } = await seedSharedLibrary();
    await seedSetlist(member, { name: 'Open mic', entries: [] });
    await renderApp(member, '/band');

    await pressButton(/^Setlists\s*1/);

    expect(await findButton(/^Saturday market.*band setlist$/)).toBeOnTheScreen();
    expect(queryButtons(/^Open mic/)).toHaveLength(0);
  });
});

describe('a member', () => {
  it('has no controls that edit the entries of a band setlist', async () => {
    const { member, setlistId } = await seedSharedLibrary();
    await renderApp(member, `/setlists/${setlistId}`);
    await findButton('Play');
    expect(queryButtons(/^(Add songs|Key for)/)).toHaveLength(0);

    await pressButton('Options for River Road');

    await findButton('Play from here');
    expect(queryButtons(/^(Set key|Add a note|Move|Remove)/)).toHaveLength(0);
  });

  it('can only duplicate a band setlist, into an editable copy', async () => {
    const { member, setlistId } = await seedSharedLibrary();
    await renderApp(member, `/setlists/${setlistId}`);
    await pressButton('Setlist options');
    await findButton('Duplicate');
    expect(queryButtons(/^(Edit name|Share with band|Delete)/)).toHaveLength(0);

    await pressButton('Duplicate');

    expect(await findButton('Add songs')).toBeOnTheScreen();
  });

  it('is not offered a band setlist to add a song to', async () => {
    const { member, songIds } = await seedSharedLibrary();
    await seedSetlist(member, { name: 'Open mic', entries: [] });
    await renderApp(member, `/songs/${songIds[0]}`);

    await pressButton('More');
    await pressButton('Add to setlist');

    await findButton(/^Open mic/);
    expect(queryButtons(/^Saturday market/)).toHaveLength(0);
  });

  it('can neither delete nor unshare the song of another member', async () => {
    const { member, songIds } = await seedSharedLibrary();
    await renderApp(member, `/songs/${songIds[0]}`);
    await pressButton('More');
    await findButton('Share with band');
    expect(queryButtons('Delete')).toHaveLength(0);

    await pressButton('Share with band');

    await screen.findByText('Shared');
    expect(screen.queryByRole('switch')).toBeNull();
  });

  it('can restore only their own band songs', async () => {
    const { leader, member, bandId, songIds } = await seedSharedLibrary();
    await seedSong(member, { ...SONGS.shenandoah, libraryId: bandId, deletedAt: Date.now() });
    await writeOnDevice(leader, (transaction) => deleteEntities(transaction, 'song', songIds));
    await syncDevice(leader);

    await renderApp(member, '/trash');

    await screen.findByText('River Road');
    await findButton('Restore Shenandoah');
    expect(queryButtons(/^Restore/)).toHaveLength(1);
  });

  it('sees an offline change reverted that they made while they were the leader', async () => {
    const { leader, server, bandId, setlistId } = await seedSharedLibrary();
    leader.setOnline(false);
    await renderApp(leader, `/setlists/${setlistId}`);
    await pressButton('Options for River Road');
    await pressButton('Move down');
    await findButton(/^2\. River Road/);
    server.store.setRole(leader.account, bandId, 'member');

    await setAppOnline(leader, true);

    expect(await screen.findByText(/“Saturday market” was undone/)).toBeOnTheScreen();
    expect(await findButton(/^1\. River Road/)).toBeOnTheScreen();
  });
});
