import './realAnimations';

import { screen, waitFor } from '@testing-library/react-native';

import { FollowClient } from '@/features/follow/followClient';
import { RealtimeClient } from '@/sync/realtimeClient';

import { getFakeToken } from '../dev/fakeAuth';
import { createBandWithSetlist } from './bands';
import { createFixedCredentials } from './fixedCredentials';
import { SONGS } from './fixtures';
import { LONG_SONG } from './playMode';
import type { TestDevice } from './testDevice';

const cleanups: (() => void)[] = [];

afterEach(() => cleanups.splice(0).forEach((cleanUp) => cleanUp()));

/** Creates a band whose setlist is Long Road (G, 30 lines), River Road (G) and Shenandoah (D). */
export function seedBandSetlist() {
  return createBandWithSetlist([LONG_SONG, SONGS.riverRoad, SONGS.shenandoah]);
}

/** Runs the Follow Me client of a device without its screens. Call it after `renderApp`. */
export function connectFollowClient({ account, services }: TestDevice) {
  const realtimeClient = new RealtimeClient({
    apiUrl: services.apiUrl,
    credentials: createFixedCredentials(getFakeToken(account)),
    WebSocket: services.network.WebSocket,
  });
  const client = new FollowClient(realtimeClient);
  cleanups.push(client.startListening(), () => realtimeClient.closeSocket());
  realtimeClient.openSocket();
  return client;
}

export function expectFollowStatus(text: string) {
  return waitFor(() => expect(screen.getByTestId('follow-status')).toHaveTextContent(text));
}
