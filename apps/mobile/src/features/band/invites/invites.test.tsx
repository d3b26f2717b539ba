import { stubRoute } from '@test/bands';
import { createErrorResponse } from '@test/memoryServer/responses';
import { fillField, pressButton, renderApp, restartApp, setAppOnline } from '@test/renderApp';
import { createTestDevice } from '@test/testDevice';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import type { Schemas } from '@/api/types';

import { FAKE_ACCOUNTS, getFakeToken } from '../../../../dev/fakeAuth';

const LINK_PATH = '/join/K7QM2XWD';
const PROMPT = 'Join Tuesday Trio?';
const PREVIEW: Schemas['InvitePreview'] = {
  bandId: 'band',
  bandName: 'Tuesday Trio',
  leaderName: 'Demo Leader',
  memberCount: 1,
  isMember: false,
};

async function createInvitedDevice(options = {}) {
  const device = await createTestDevice({
    account: FAKE_ACCOUNTS.singer,
    isOnline: true,
    ...options,
  });
  const { server, account } = device;
  server.store.setRole(FAKE_ACCOUNTS.leader, PREVIEW.bandId, 'leader');
  const previewRequest = stubRoute(server, 'post /invites/preview', () => ({
    status: 200,
    data: PREVIEW,
  }));
  const acceptRequest = stubRoute(server, 'post /invites/accept', () => {
    server.store.setRole(account, PREVIEW.bandId, 'member');
    return { status: 200, data: server.store.listBands(account)[0] };
  });
  return { device, previewRequest, acceptRequest };
}

it('joins with a code that is typed in lower case with spaces', async () => {
  const { device, acceptRequest } = await createInvitedDevice();
  await renderApp(device, '/band');

  await pressButton('Join with a code');
  await fillField('Invite code', ' k7qm 2xwd');
  await pressButton('Continue');
  await pressButton('Join band');

  expect(await screen.findByLabelText('Demo Singer (you), Member')).toBeOnTheScreen();
  expect(acceptRequest).toHaveBeenCalledWith({ code: 'K7QM2XWD' });
});

it.each([
  ['K7QM', /has 8 letters and digits/],
  ['AAAA AAAA', /No band has this code/],
])('explains what is wrong with the code %s', async (text, expectedMessage) => {
  const { device, previewRequest } = await createInvitedDevice();
  previewRequest.mockReturnValue(createErrorResponse(404, 'invite_not_found'));
  await renderApp(device, '/band/join');

  await fillField('Invite code', text);
  await pressButton('Continue');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

it('does not join from a link if the user declines', async () => {
  const { device, acceptRequest } = await createInvitedDevice();
  await renderApp(device, LINK_PATH);

  await pressButton('Not now');

  expect(await screen.findByText('Play together')).toBeOnTheScreen();
  expect(acceptRequest).not.toHaveBeenCalled();
});

it('opens a link in the running app without opening the database again', async () => {
  const { device } = await createInvitedDevice();
  await renderApp(device, '/band');
  await screen.findByText('Play together');
  const openConnection = jest.spyOn(device.services.databaseFiles, 'openConnection');

  await act(async () => router.navigate(LINK_PATH));

  expect(await screen.findByText(PROMPT)).toBeOnTheScreen();
  expect(openConnection).not.toHaveBeenCalled();
});

it('continues a signed-out invite after a restart and a mailed sign-in link', async () => {
  const { device } = await createInvitedDevice({ isSignedIn: false });
  await renderApp(device, LINK_PATH);
  await pressButton('Sign in to join');

  await restartApp(device, `/sign-in/link#${getFakeToken(device.account)}`);
  await pressButton('Sign in on this device');

  expect(await screen.findByText(PROMPT)).toBeOnTheScreen();
});

it('retries a link that was opened offline', async () => {
  const { device } = await createInvitedDevice({ isOnline: false });
  await renderApp(device, LINK_PATH);
  await screen.findByText(/Can't reach Standlight/);

  await setAppOnline(device, true);
  await pressButton('Try again');

  expect(await screen.findByText(PROMPT)).toBeOnTheScreen();
});

it('leads from a replaced link to the code field', async () => {
  const { device, previewRequest } = await createInvitedDevice();
  previewRequest.mockReturnValue(createErrorResponse(404, 'invite_not_found'));
  await renderApp(device, LINK_PATH);

  await pressButton('Type a code');

  expect(await screen.findByLabelText('Invite code')).toBeOnTheScreen();
});
