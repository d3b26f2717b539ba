import { createTestDevice } from '@test/testDevice';

import { getFakeToken } from '../../dev/fakeAuth';
import { PING_INTERVAL_MS, RealtimeClient } from './realtimeClient';

let client: RealtimeClient;

async function openClient({ isTokenExpired = false } = {}) {
  const { account, server, services } = await createTestDevice({ isOnline: true });
  let accessToken = isTokenExpired ? 'expired' : getFakeToken(account);
  const credentials = {
    getAccessToken: () => accessToken,
    refreshAccessToken: async () => (accessToken = getFakeToken(account)),
  };
  client = new RealtimeClient({ ...services, ...services.network, credentials });
  const messageTypes: string[] = [];
  client.subscribeToMessages(({ type }) => messageTypes.push(type));
  client.openSocket();
  await jest.advanceTimersByTimeAsync(0);
  return { server, messageTypes };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => client.closeSocket());

it('keeps a connection that answers its pings', async () => {
  const { messageTypes } = await openClient();

  await jest.advanceTimersByTimeAsync(3 * PING_INTERVAL_MS);

  expect(messageTypes).toEqual(['ready', 'pong', 'pong', 'pong']);
});

it('replaces a connection that stops answering', async () => {
  const { server, messageTypes } = await openClient();
  for (const connection of server.connections) connection.sendMessage = () => undefined;

  await jest.advanceTimersByTimeAsync(3.5 * PING_INTERVAL_MS);

  expect(messageTypes).toEqual(['ready', 'ready']);
});

it('replaces an open connection on request, without a backoff', async () => {
  const { messageTypes } = await openClient();

  client.replaceSocket();
  await jest.advanceTimersByTimeAsync(0);

  expect(messageTypes).toEqual(['ready', 'ready']);
});

it('reconnects with a refreshed token', async () => {
  await openClient({ isTokenExpired: true });

  await jest.advanceTimersByTimeAsync(1000);

  expect(client.connectionStore.getState().isConnected).toBe(true);
});

it('receives messages in a runtime without MessageEvent, such as React Native', async () => {
  Reflect.deleteProperty(globalThis, 'MessageEvent');
  jest.isolateModules(() => jest.requireActual('./messageEventPolyfill'));

  const { messageTypes } = await openClient();

  expect(messageTypes).toEqual(['ready']);
  expect(new MessageEvent('message', { data: 'text' }).data).toBe('text');
});
