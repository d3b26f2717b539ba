import { createBandDevices, seedBand, stubRoute } from '@test/bands';
import { createErrorResponse } from '@test/memoryServer/responses';
import { fillField, findHeading, pressButton, renderApp, restartApp } from '@test/renderApp';
import { createTestDevice } from '@test/testDevice';
import { act, screen } from '@testing-library/react-native';

async function submitNewBand() {
  await pressButton('Create a band');
  await fillField('Band name', ' Tuesday Trio ');
  await pressButton('Create');
}

it('creates a band from the empty state', async () => {
  const device = await createTestDevice({ isOnline: true });
  const { server, account } = device;
  const request = stubRoute(server, 'post /bands', () => {
    server.store.setRole(account, 'new-band', 'leader');
    return { status: 201, data: server.store.listBands(account)[0] };
  });
  await renderApp(device, '/band');

  await submitNewBand();

  expect(await findHeading('Tuesday Trio')).toBeOnTheScreen();
  expect(request).toHaveBeenCalledWith({ name: 'Tuesday Trio' });
});

it('keeps the typed name and explains the failure when offline', async () => {
  await renderApp(await createTestDevice(), '/band');

  await submitNewBand();

  expect(await screen.findByText(/Can't reach Standlight/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Band name')).toHaveDisplayValue('Tuesday Trio');
});

it('lists the members and the invite code offline', async () => {
  const { leader } = await createBandDevices();
  leader.setOnline(false);

  await renderApp(leader, '/band');

  expect(await screen.findByLabelText('Demo Leader (you), Leader')).toBeOnTheScreen();
  expect(screen.getByLabelText('Demo Singer, Member')).toBeOnTheScreen();
  expect(screen.getByText('K7QM 2XWD')).toBeOnTheScreen();
});

it('sends the invite link', async () => {
  const { leader } = await createBandDevices();
  await renderApp(leader, '/band');

  await pressButton('Send invite link');

  expect(leader.services.sharing.shareLink).toHaveBeenCalledWith({
    url: 'https://standlight.test/join/K7QM2XWD',
    title: 'Join Tuesday Trio on Standlight',
  });
});

it('shows a QR code', async () => {
  await renderApp((await createBandDevices()).leader, '/band');

  await pressButton('Show QR code');

  expect(await screen.findByRole('img', { name: 'QR code of the invite link' })).toBeOnTheScreen();
});

it('remembers the selected band after a restart', async () => {
  const { leader } = await createBandDevices();
  await seedBand([leader], 'Wedding Band');
  await renderApp(leader, '/band');
  await pressButton('Switch band');
  await pressButton('Wedding Band');
  await findHeading('Wedding Band');

  await restartApp(leader, '/band');

  expect(await findHeading('Wedding Band')).toBeOnTheScreen();
});

it('offers a member nothing but leaving', async () => {
  await renderApp((await createBandDevices()).member, '/band');
  await findHeading('Tuesday Trio');
  expect(screen.queryByRole('button', { name: /Demo Leader|invite|QR/ })).toBeNull();

  await pressButton('Band options');

  expect(await screen.findByRole('button', { name: 'Leave band' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Rename|Replace|Delete/ })).toBeNull();
});

it('hands the leader role over', async () => {
  const { leader, member, server, bandId } = await createBandDevices();
  const request = stubRoute(server, `put /bands/${bandId}/leader`, () => {
    server.store.setRole(leader.account, bandId, 'member');
    server.store.setRole(member.account, bandId, 'leader');
    return { status: 204 };
  });
  await renderApp(leader, '/band');

  await pressButton('Demo Singer, Member');
  await pressButton('Make leader');
  await pressButton('Hand over');

  expect(await screen.findByLabelText('Demo Leader (you), Member')).toBeOnTheScreen();
  expect(request).toHaveBeenCalledWith({ userId: member.account.id });
});

it('shows a refusal in the sheet', async () => {
  const { leader, server, bandId } = await createBandDevices();
  stubRoute(server, `delete /bands/${bandId}`, () => createErrorResponse(403, 'forbidden'));
  await renderApp(leader, '/band');

  await pressButton('Band options');
  await pressButton('Delete band');
  await pressButton('Delete for everyone');

  expect(await screen.findByText('Only the band leader can do this.')).toBeOnTheScreen();
});

it('sends no request if the user cancels during the sync before it', async () => {
  const { leader, server, bandId } = await createBandDevices();
  const request = stubRoute(server, `delete /bands/${bandId}`);
  await renderApp(leader, '/band');
  await pressButton('Band options');
  await pressButton('Delete band');
  const pullGate = Promise.withResolvers<null>();
  const removeRoute = server.addRoute(/^get \/sync$/, async ({ config }) => {
    removeRoute();
    await pullGate.promise;
    return server.handleRequest(config);
  });

  await pressButton('Delete for everyone');
  await pressButton('Cancel');
  pullGate.resolve(null);
  await act(() => jest.advanceTimersByTimeAsync(1000));

  expect(request).not.toHaveBeenCalled();
});

it('tells a removed member, and shows the empty state', async () => {
  const { member, server, bandId } = await createBandDevices();
  await renderApp(member, '/band');
  await findHeading('Tuesday Trio');

  await act(async () => server.store.setRole(member.account, bandId, null));

  expect(await screen.findByText(/no longer in “Tuesday Trio”/)).toBeOnTheScreen();
  expect(await findHeading('Play together')).toBeOnTheScreen();
});
