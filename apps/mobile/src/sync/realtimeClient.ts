import './messageEventPolyfill';

import { attempt, noop, random } from 'es-toolkit';
import ReconnectingWebSocket from 'partysocket/ws';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Credentials } from '@/api/client';
import type { Schemas } from '@/api/types';
import type { SocketConstructor } from '@/services/networkTypes';

type MessageListener = (message: Schemas['ServerMessage']) => void;

interface RealtimeClientOptions {
  apiUrl: string;
  credentials: Credentials;
  WebSocket: SocketConstructor;
}

export const PING_INTERVAL_MS = 5000;
const MAX_UNANSWERED_PING_COUNT = 2;
const UNAUTHORIZED_CLOSE_CODE = 4401;

/** The device's one WebSocket. It authenticates, detects a dead connection and reconnects. */
export class RealtimeClient {
  /** `isConnected` turns true with the server's `ready` message. */
  readonly connectionStore: StoreApi<{ isConnected: boolean }> = createStore(() => ({
    isConnected: false,
  }));

  private readonly options: RealtimeClientOptions;
  private readonly listeners = new Set<MessageListener>();
  private socket: ReconnectingWebSocket | null = null;
  private pingTimer: ReturnType<typeof setInterval> | undefined;
  private unansweredPingCount = 0;

  constructor(options: RealtimeClientOptions) {
    this.options = options;
  }

  openSocket(): void {
    const { apiUrl, WebSocket } = this.options;
    this.socket = new ReconnectingWebSocket(`${apiUrl.replace(/^http/, 'ws')}/socket`, null, {
      WebSocket,
      // Randomized, so that not all devices return at once after a server restart.
      minReconnectionDelay: random(500, 1000),
      maxReconnectionDelay: 10_000,
      reconnectionDelayGrowFactor: 1.5,
      connectionTimeout: 10_000,
      maxEnqueuedMessages: 0,
    });
    this.socket.onopen = () => this.handleOpen();
    this.socket.onmessage = (event) => this.handleMessage(JSON.parse(event.data));
    this.socket.onclose = (event) => this.handleClose(event.code);
  }

  closeSocket(): void {
    if (!this.socket) return;
    this.socket.onclose = null;
    this.socket.close();
    this.socket = null;
    this.handleClose();
  }

  /** Skips the rest of the backoff, which partysocket's own `reconnect` would wait out. */
  replaceSocket(): void {
    if (!this.socket) return;
    this.closeSocket();
    this.openSocket();
  }

  reconnectIfClosed(): void {
    if (this.socket?.readyState === ReconnectingWebSocket.CLOSED) this.replaceSocket();
  }

  /** Drops `message` unless the socket is open. Send the current state again on `ready`. */
  sendMessage(message: Schemas['ClientMessage']): void {
    this.socket?.send(JSON.stringify(message));
  }

  /** Returns the unsubscribe function. */
  subscribeToMessages(listener: MessageListener): () => void {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  private handleOpen(): void {
    const [, accessToken] = attempt(this.options.credentials.getAccessToken);
    if (accessToken === null) return this.closeSocket();
    this.sendMessage({ type: 'authenticate', accessToken });
    this.unansweredPingCount = 0;
    this.pingTimer = setInterval(() => this.sendPing(), PING_INTERVAL_MS);
  }

  private sendPing(): void {
    if (this.unansweredPingCount >= MAX_UNANSWERED_PING_COUNT) return this.socket?.reconnect();
    this.unansweredPingCount += 1;
    this.sendMessage({ type: 'ping' });
  }

  private handleMessage(message: Schemas['ServerMessage']): void {
    this.unansweredPingCount = 0;
    if (message.type === 'ready') this.connectionStore.setState({ isConnected: true });
    this.listeners.forEach((notify) => notify(message));
  }

  private handleClose(code?: number): void {
    clearInterval(this.pingTimer);
    this.connectionStore.setState({ isConnected: false });
    // If the refresh fails, the next connection is closed with the same code.
    if (code === UNAUTHORIZED_CLOSE_CODE) this.options.credentials.refreshAccessToken().catch(noop);
  }
}
