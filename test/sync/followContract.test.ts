/** The app's Follow Me client, against both the in-memory server and the real one. */
import { randomUUID } from 'node:crypto';

import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';

import { EMPTY_VIEW, FollowClient, type SessionReference } from '@/features/follow/followClient';

import { CONTRACT_SERVERS, type ContractServer, type ContractUser } from './contractServers';

const SOCKET_TIMEOUT = { timeout: 30_000 };

describe.each(CONTRACT_SERVERS)('%s', (_name, startServer) => {
  let server: ContractServer;
  let memberUser: ContractUser;
  let leader: FollowClient;
  let member: FollowClient;
  let session: SessionReference;

  const pollSession = (client: FollowClient) =>
    expect.poll(() => client.store.getState().sessionByBandId[session.bandId], SOCKET_TIMEOUT);
  const pollLedSession = (client: FollowClient) =>
    expect.poll(() => client.store.getState().ledSession, SOCKET_TIMEOUT);

  beforeAll(async () => {
    server = await startServer();
  });
  afterAll(() => server.stopServer?.());
  beforeEach(async ({ onTestFinished }) => {
    function connectClient({ realtimeClient }: ContractUser) {
      const client = new FollowClient(realtimeClient);
      onTestFinished(client.startListening());
      onTestFinished(() => realtimeClient.closeSocket());
      realtimeClient.openSocket();
      return client;
    }

    const leaderUser = await server.createUser();
    memberUser = await server.createUser();
    session = { bandId: await server.createBand(leaderUser, memberUser), sessionId: randomUUID() };
    leader = connectClient(leaderUser);
    leader.startSession(session);
    await pollSession(leader).toMatchObject({ state: 'live' });
    member = connectClient(memberUser);
    await pollSession(member).toMatchObject({ state: 'live' });
  });

  it("relays the leader's view", async () => {
    const view = { ...EMPTY_VIEW, songId: randomUUID(), keyOverride: 'F#m', position: 1 / 3 };

    leader.sendView(view);

    await pollSession(member).toMatchObject({ update: view });
  });

  it('tells the leader who follows', async () => {
    member.setFollowedBand(session.bandId);

    await pollSession(leader).toMatchObject({ followerIds: [memberUser.account.id] });
  });

  it("refuses a member's session", async () => {
    member.startSession({ ...session, sessionId: randomUUID() });

    await pollLedSession(member).toBeNull();
    await pollSession(member).toMatchObject({ state: 'live', update: session });
  });

  it('does not revive an ended session', async () => {
    leader.endSession(session);
    await pollSession(member).toMatchObject({ state: 'ended' });

    leader.startSession(session);

    await pollLedSession(leader).toBeNull();
  });
});
