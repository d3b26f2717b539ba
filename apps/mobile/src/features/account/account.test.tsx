import { fillField, pressButton, pressControl, renderApp, restartApp } from '@test/renderApp';
import { addAttachment, addSong, writeOnDevice } from '@test/syncedDevices';
import { createTestDevice, syncDevice, type TestDevice } from '@test/testDevice';
import { act, screen, waitFor } from '@testing-library/react-native';

import { ApiError } from '@/api/errors';
import { openDatabase } from '@/db/database';
import { saveAnnotations } from '@/db/repositories/annotations';
import { findSong } from '@/db/repositories/songs';
import { getAccountDirectory } from '@/services/files/filePaths';

import { FAKE_ACCOUNTS, FAKE_CODE, FAKE_PASSWORD } from '../../../dev/fakeAuth';

let device: TestDevice;
let songId: string;

const openAccountScreen = () => renderApp(device, '/settings/account');

async function findStoredSong() {
  return findSong(await openDatabase({ ...device.services, account: device.account }), songId);
}

async function signOut() {
  await pressButton('Sign out');
  await screen.findByText('Sign out?');
  await pressButton('Sign out');
}

async function chooseRemoval() {
  await pressButton('Sign out');
  await pressControl('switch', 'Remove my library from this device');
}

async function signIn(email: string) {
  await fillField('Email', email);
  await pressButton('Use a password');
  await fillField('Password', FAKE_PASSWORD);
  await pressButton('Sign in');
  await screen.findByRole('heading', { name: 'Library' });
}

async function deleteAccount() {
  await pressButton('Delete account');
  await pressButton('Delete my account');
  await pressButton('Delete for good');
}

function addAnnotation() {
  const line = { lineIndex: 0, lineHash: '', lineText: '', occurrenceIndex: 0, occurrenceCount: 1 };
  const mark = { id: 'mark', kind: 'pen', stampType: null, color: 'red' } as const;
  const geometry = { points: [], characterOffset: 0, lineBox: { x: 0, y: 0, width: 1, height: 1 } };
  return writeOnDevice(device, (transaction) =>
    saveAnnotations(transaction, songId, [{ ...line, ...mark, ...geometry }]),
  );
}

beforeEach(async () => {
  device = await createTestDevice();
  songId = await addSong(device);
});

describe('the display name', () => {
  async function submitName() {
    await openAccountScreen();
    await pressButton(/^Name/);
    await fillField('Name that bandmates see', 'Fiddler');
    await pressButton('Save');
  }

  it('is saved to the account', async () => {
    device.setOnline(true);
    device.server.addRoute(/^patch \/account$/, ({ account, config }) => ({
      status: 200,
      data: { ...account, ...JSON.parse(config.data) },
    }));

    await submitName();

    expect(await screen.findByRole('button', { name: 'Name Fiddler' })).toBeVisible();
  });

  it('is offered again after a failed save', async () => {
    await submitName();
    await screen.findByText(/Can't reach Standlight/);

    await pressButton(/^Name/);

    expect(await screen.findByDisplayValue('Fiddler')).toBeOnTheScreen();
  });
});

it('sets a password with a mailed code', async () => {
  await openAccountScreen();
  await pressButton('Set or change password');
  await pressButton('Email me a code');
  await fillField('Code', FAKE_CODE);
  await fillField('New password', 'open g tuning');
  await pressButton('Save password');

  expect(await screen.findByRole('heading', { name: 'Account' })).toBeVisible();
  const credentials = { email: device.account.email, password: 'open g tuning' };
  await expect(device.services.auth.signInWithPassword(credentials)).resolves.toBeDefined();
});

it('leads to Sign-in while the session is expired', async () => {
  const error = new ApiError(401, { code: 'unauthorized', message: 'The session has ended.' });
  jest.spyOn(device.services.auth, 'refreshSession').mockRejectedValueOnce(error);
  await openAccountScreen();
  await pressButton('Keep playing offline');

  await pressButton(/^Sign in again/);

  expect(await screen.findByRole('heading', { name: 'Sign in again' })).toBeVisible();
});

describe('signing out', () => {
  it('warns of unsent changes and files', async () => {
    await addAttachment(device, songId);
    await openAccountScreen();

    await pressButton('Sign out');

    expect(await screen.findByText(/^2 changes and 1 file won't sync/)).toBeOnTheScreen();
  });

  it('has no warning if everything has synced', async () => {
    await syncDevice(device);
    await openAccountScreen();

    await pressButton('Sign out');

    await screen.findByText('Sign out?');
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('keeps the library for the next sign-in', async () => {
    await openAccountScreen();
    await signOut();
    await restartApp(device);

    await signIn(device.account.email);

    expect(await screen.findByText('River Road')).toBeVisible();
  });

  it('shows the next account none of the library', async () => {
    await openAccountScreen();
    await signOut();

    await signIn(FAKE_ACCOUNTS.singer.email);

    await screen.findByRole('button', { name: 'Sync status: Offline' });
    expect(screen.queryByText('River Road')).toBeNull();
  });

  it('warns of annotations before a removal', async () => {
    await addAnnotation();
    await openAccountScreen();

    await chooseRemoval();

    expect(await screen.findByText(/^You will lose 1 mark/)).toBeOnTheScreen();
  });

  it("removes the account's database and files on request, and no others", async () => {
    const { fileStorage } = device.services;
    const otherPath = `${getAccountDirectory(FAKE_ACCOUNTS.singer.id)}/file`;
    await fileStorage.writeFile(`${getAccountDirectory(device.account.id)}/file`, Uint8Array.of(1));
    await fileStorage.writeFile(otherPath, Uint8Array.of(1));
    await openAccountScreen();

    await chooseRemoval();
    await pressButton('Sign out and remove');

    await waitFor(() => expect([...fileStorage.bytesByPath.keys()]).toEqual([otherPath]));
    expect(await findStoredSong()).toBeNull();
  });
});

describe('deleting the account', () => {
  it('signs out and removes the library from the device', async () => {
    device.setOnline(true);
    device.server.addRoute(/^delete \/account$/, () => ({ status: 204, data: undefined }));
    await openAccountScreen();

    await deleteAccount();

    await screen.findByRole('button', { name: 'Email me a sign-in link' });
    await waitFor(async () => expect(await findStoredSong()).toBeNull());
  });

  it('keeps the library if the request fails', async () => {
    await openAccountScreen();

    await deleteAccount();

    await screen.findByText(/Can't reach Standlight/);
    expect(await findStoredSong()).toMatchObject({ title: 'River Road' });
  });
});

it('opens the library once another instance releases the database', async () => {
  const { promise, resolve: releaseLock } = Promise.withResolvers<undefined>();
  device.services.databaseLock.acquireLock = (onBlocked) => {
    onBlocked();
    return promise;
  };
  await renderApp(device);
  await screen.findByText('Standlight is open in another tab');

  await act(async () => releaseLock(undefined));

  expect(await screen.findByText('River Road')).toBeVisible();
});
