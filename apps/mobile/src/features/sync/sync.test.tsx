import { createErrorResponse } from '@test/memoryServer/memoryServer';
import { pressButton, pressControl, renderApp, restartApp, setAppOnline } from '@test/renderApp';
import { addSong, createDevicePair, editSong } from '@test/syncedDevices';
import { createTestDevice, syncDevice } from '@test/testDevice';
import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AppState } from 'react-native';

import { ApiError } from '@/api/errors';
import { getSettings } from '@/db/repositories/settings';
import { createSongs } from '@/db/repositories/songs';

const LOST_EDIT_MESSAGE = /A newer edit replaced yours in “River Road”/;

/** Returns an offline phone whose edit will lose to the tablet's later one. */
async function createLosingEdit() {
  const { phone, tablet, songId } = await createDevicePair();
  await editSong(phone, songId, { body: '[G]Phone verse' });
  jest.advanceTimersByTime(1000);
  await editSong(tablet, songId, { body: '[G]Tablet verse' });
  await syncDevice(tablet);
  return { phone, songId };
}

beforeEach(() => jest.useFakeTimers());

describe('status', () => {
  it('counts the waiting changes while offline', async () => {
    const phone = await createTestDevice();
    await addSong(phone);

    await renderApp(phone, '/settings');

    expect(await screen.findByText('1 change is saved here and will sync later.')).toBeVisible();
    expect(screen.getByText('Offline')).toBeVisible();
  });

  it('offers a retry after a failure', async () => {
    const phone = await createTestDevice({ isOnline: true });
    const removeRoute = phone.server.addRoute(/sync/, () => createErrorResponse(409, 'conflict'));
    await renderApp(phone);
    await pressButton("Sync status: Couldn't sync");
    removeRoute();

    await pressButton('Retry');

    expect(await screen.findByLabelText('Sync status: Up to date')).toBeVisible();
  });

  it('offers to sign in when the session has ended', async () => {
    const phone = await createTestDevice({ isOnline: true });
    const refusal = new ApiError(401, { code: 'unauthorized', message: 'Expired' });
    jest.spyOn(phone.services.auth, 'refreshSession').mockRejectedValue(refusal);
    await renderApp(phone);
    await pressButton('Keep playing offline');

    await pressButton('Sync status: Sync is paused');

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });

  it('shows the progress of a first sync', async () => {
    const tablet = await createTestDevice();
    const songs = Array.from({ length: 1000 }, (_, index) => ({ title: `Song ${index}` }));
    await tablet.database.runTransaction((transaction) => createSongs(transaction, songs));
    await syncDevice(tablet);
    const phone = await createTestDevice({ server: tablet.server, isOnline: true });
    // Only the first page gets a response.
    phone.services.http.interceptors.request.use((config) =>
      config.params?.since ? new Promise(() => undefined) : config,
    );

    await renderApp(phone);

    expect(await screen.findByRole('progressbar', { value: { now: 50 } })).toBeVisible();
  });
});

describe('triggers', () => {
  it('syncs on reconnecting', async () => {
    const phone = await createTestDevice();
    await addSong(phone);
    await renderApp(phone);
    await screen.findByLabelText('Sync status: Offline, 1 change waiting');

    await setAppOnline(phone, true);

    expect(await screen.findByLabelText('Sync status: Up to date')).toBeVisible();
  });

  it('sends a write without being asked', async () => {
    const { phone, tablet } = await createDevicePair();
    phone.setOnline(true);
    await renderApp(phone, '/settings');
    await screen.findByText('Up to date');

    await pressControl('radio', 'Flash');

    await waitFor(async () => {
      await syncDevice(tablet);
      expect((await getSettings(tablet.database)).metronomeMode).toBe('flash');
    });
  });

  it("shows another device's edit on the open screen", async () => {
    const { phone, tablet, songId } = await createDevicePair();
    phone.setOnline(true);
    await renderApp(phone);
    await screen.findByLabelText('Sync status: Up to date');

    await editSong(tablet, songId, { title: 'Harbor Road' });
    await act(() => syncDevice(tablet));

    expect(await screen.findByText('Harbor Road')).toBeVisible();
  });

  it('syncs on returning to the foreground', async () => {
    const addListener = jest.mocked(AppState.addEventListener).mockClear();
    const phone = await createTestDevice({ isOnline: true });
    await renderApp(phone);
    await screen.findByLabelText('Sync status: Up to date');
    const handleRequest = jest.spyOn(phone.server, 'handleRequest');

    await act(() => addListener.mock.calls.forEach(([, listener]) => listener('active')));

    expect(handleRequest).toHaveBeenCalledWith(expect.objectContaining({ url: '/sync' }));
  });
});

describe('the notice of a lost edit', () => {
  it('links to the version in History', async () => {
    const { phone } = await createLosingEdit();
    phone.setOnline(true);
    await renderApp(phone);

    await pressButton('View history');
    await pressButton(/Overlapped with another edit/);

    expect(await screen.findByText('Phone verse')).toBeOnTheScreen();
  });

  it('survives a restart until it is dismissed', async () => {
    const { phone } = await createLosingEdit();
    phone.setOnline(true);
    await renderApp(phone);
    await screen.findByText(LOST_EDIT_MESSAGE);
    await restartApp(phone);

    await pressButton('Dismiss');

    await waitFor(() => expect(screen.queryByText(LOST_EDIT_MESSAGE)).toBeNull());
  });

  it('waits until Play Mode is closed', async () => {
    const { phone, songId } = await createLosingEdit();
    await syncDevice(phone);
    await renderApp(phone, `/play?songId=${songId}`);
    await screen.findByText('Tablet verse');
    expect(screen.queryByText(LOST_EDIT_MESSAGE)).toBeNull();

    await act(() => router.replace(`/songs/${songId}`));

    expect(await screen.findByText(LOST_EDIT_MESSAGE)).toBeVisible();
  });
});
