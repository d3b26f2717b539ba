import { randomUUID } from 'node:crypto';

import axios, { type AxiosInstance } from 'axios';

import type { ApiClient } from '@/api/client';
import type { Session } from '@/api/types';
import type { SocketConstructor } from '@/services/networkTypes';
import { RealtimeClient } from '@/sync/realtimeClient';

import { createFakeSession } from '../../apps/mobile/dev/fakeAuth';
import { createFixedCredentials } from '../../apps/mobile/test/fixedCredentials';
import { createMemoryNetwork } from '../../apps/mobile/test/memoryServer/memoryNetwork';
import { MemoryServer } from '../../apps/mobile/test/memoryServer/memoryServer';
import { createSessionClient } from '../server/apiClient';
import { startRealServer } from '../server/realServer';
import { seedBand } from '../server/seedBand';
import { createSession, generateEmail } from '../server/sessions';

export interface ContractUser extends Session {
  http: AxiosInstance;
  api: ApiClient;
  realtimeClient: RealtimeClient;
}

export interface ContractServer {
  createUser: () => Promise<ContractUser>;
  /** Returns the band's id. */
  createBand: (leader: ContractUser, member: ContractUser) => Promise<string>;
  stopServer?: () => Promise<void>;
}

function createRealtimeClient(apiUrl: string, session: Session, WebSocket: SocketConstructor) {
  const credentials = createFixedCredentials(session.accessToken);
  return new RealtimeClient({ apiUrl, credentials, WebSocket });
}

async function startRealContractServer(): Promise<ContractServer> {
  const server = await startRealServer();
  return {
    createUser: async () => {
      const session = await createSession(server);
      return {
        ...session,
        http: axios.create({ baseURL: server.url }),
        api: createSessionClient(server.url, session),
        realtimeClient: createRealtimeClient(server.url, session, WebSocket),
      };
    },
    createBand: async (leader, member) => (await seedBand(server, [leader, member])).id,
    stopServer: server.stopServer,
  };
}

async function startMemoryContractServer(): Promise<ContractServer> {
  const server = new MemoryServer();
  const { http, network } = createMemoryNetwork(server, true);
  return {
    createBand: async (leader, member) => {
      const bandId = randomUUID();
      server.store.setRole(leader.account, bandId, 'leader');
      server.store.setRole(member.account, bandId, 'member');
      return bandId;
    },
    createUser: async () => {
      const email = generateEmail();
      const account = { id: randomUUID(), libraryId: randomUUID(), email, displayName: email };
      server.accounts.push(account);
      const session = createFakeSession(account);
      return {
        ...session,
        http,
        api: createSessionClient(http, session),
        realtimeClient: createRealtimeClient('https://standlight.test', session, network.WebSocket),
      };
    },
  };
}

export const CONTRACT_SERVERS = [
  ['the in-memory server', startMemoryContractServer],
  ['the real server', startRealContractServer],
] as const;
