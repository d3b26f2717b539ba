import axios from 'axios';
import { cloneDeep } from 'es-toolkit';

import type { Schemas } from '@/api/types';
import type { Network } from '@/services/networkTypes';

import type { MemoryConnection, MemoryServer } from './memoryServer';

const READY_STATE = { connecting: 0, open: 1, closed: 3 };
const ABNORMAL_CLOSE_CODE = 1006;
const UNAUTHORIZED_CLOSE_CODE = 4401;

/** Both ends of a socket to a MemoryServer. */
class MemorySocket extends EventTarget {
  readyState = READY_STATE.connecting;
  private connection: MemoryConnection | undefined;

  constructor(private readonly server: MemoryServer) {
    super();
  }

  open() {
    this.readyState = READY_STATE.open;
    this.emitEvent('open');
  }

  send(json: string) {
    const message: Schemas['ClientMessage'] = JSON.parse(json);
    if (message.type === 'authenticate') this.authenticateClient(message.accessToken);
    if (message.type === 'ping') this.connection?.sendMessage({ type: 'pong' });
    if (this.connection) this.server.followSessions.handleMessage(this.connection, message);
  }

  close(code?: number) {
    this.readyState = READY_STATE.closed;
    if (this.connection) {
      this.server.connections.delete(this.connection);
      this.server.followSessions.setFollowedBand(this.connection, null);
    }
    this.emitEvent('close', { code });
  }

  private authenticateClient(accessToken: string) {
    const account = this.server.findAccount(accessToken);
    if (!account) return this.close(UNAUTHORIZED_CLOSE_CODE);
    this.connection = {
      account,
      sendMessage: (message) => this.emitEvent('message', { data: JSON.stringify(message) }),
    };
    this.server.connections.add(this.connection);
    this.connection.sendMessage({ type: 'ready' });
  }

  private emitEvent(type: string, properties = {}) {
    const event = Object.assign(new Event(type), properties);
    void Promise.resolve().then(() => this.dispatchEvent(event));
  }
}

/** One device's connection to `server`, which a test can cut and restore. */
export function createMemoryNetwork(server: MemoryServer, isInitiallyOnline: boolean) {
  const listeners = new Set<() => void>();
  const sockets: MemorySocket[] = [];
  let isOnline = isInitiallyOnline;

  const http = axios.create({
    adapter: async (config) => {
      if (!isOnline) throw new Error('Network Error');
      const { status, data } = await server.handleRequest(config);
      return { status, data: cloneDeep(data), statusText: '', headers: {}, config };
    },
  });
  const network: Network = {
    WebSocket: class extends MemorySocket {
      constructor() {
        super(server);
        sockets.push(this);
        if (isOnline) this.open();
        else this.close(ABNORMAL_CLOSE_CODE);
      }
    },
    subscribeToChanges: (listener) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };

  function setOnline(isNowOnline: boolean) {
    isOnline = isNowOnline;
    if (!isOnline) sockets.splice(0).forEach((socket) => socket.close(ABNORMAL_CLOSE_CODE));
    listeners.forEach((notify) => notify());
  }

  return { http, network, setOnline };
}
