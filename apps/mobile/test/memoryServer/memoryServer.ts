import type { InternalAxiosRequestConfig } from 'axios';
import { attempt, orderBy } from 'es-toolkit';

import type { Account, Schemas } from '@/api/types';

import { FAKE_ACCOUNTS, getFakeToken } from '../../dev/fakeAuth';
import { addFileRoutes } from './fileRoutes';
import { FollowSessions } from './followSessions';
import { pullChanges } from './pull';
import { PushHandler } from './push';
import { createErrorResponse, type MemoryResponse } from './responses';
import { SyncStore } from './syncStore';

interface MemoryRequest {
  account: Account;
  /** The groups that the route's pattern captured. */
  pathParameters: string[];
  config: InternalAxiosRequestConfig;
}

type RouteHandler = (request: MemoryRequest) => MemoryResponse | Promise<MemoryResponse>;

export interface MemoryConnection {
  account: Account;
  followedBandId?: string | null;
  sendMessage: (message: Schemas['ServerMessage']) => void;
}

const MAX_BATCH_CHANGES = 500;

export { createErrorResponse };

/** Stands in for the API in the app's tests. The contract suite keeps it equal to the real one. */
export class MemoryServer {
  readonly accounts: Account[] = Object.values(FAKE_ACCOUNTS);
  readonly connections = new Set<MemoryConnection>();
  readonly store = new SyncStore(() => this.announceChange());
  readonly followSessions = new FollowSessions(this.store, this.connections);
  private readonly routes: { pattern: RegExp; handleRequest: RouteHandler }[] = [];
  readonly fileByAttachmentId: Map<string, Uint8Array> = addFileRoutes(this);

  constructor() {
    this.addRoute(/^get \/sync$/, (request) => this.handlePull(request));
    this.addRoute(/^post \/sync$/, (request) => this.handlePush(request));
    this.addRoute(/^get \/songs\/(.+)\/revisions$/, (request) => this.handleRevisions(request));
  }

  /** `pattern` matches "method path", and overrides earlier routes until the result is called. */
  addRoute(pattern: RegExp, handleRequest: RouteHandler): () => void {
    const route = { pattern, handleRequest };
    this.routes.unshift(route);
    return () => void this.routes.splice(this.routes.indexOf(route), 1);
  }

  findAccount(accessToken: string): Account | undefined {
    return this.accounts.find((account) => getFakeToken(account) === accessToken);
  }

  async handleRequest(config: InternalAxiosRequestConfig): Promise<MemoryResponse> {
    const account = this.findAccount(String(config.headers.Authorization).replace('Bearer ', ''));
    if (!account) return createErrorResponse(401, 'unauthorized');
    for (const { pattern, handleRequest } of this.routes) {
      const match = pattern.exec(`${config.method} ${config.url}`);
      if (match) return handleRequest({ account, config, pathParameters: match.slice(1) });
    }
    return createErrorResponse(404, 'not_found');
  }

  private handlePull({ account, config }: MemoryRequest): MemoryResponse {
    const [error, versions] = attempt(() => JSON.parse(config.params?.since ?? '{}'));
    if (error) return createErrorResponse(400, 'invalid_cursor');
    return { status: 200, data: pullChanges(this.store, account, versions) };
  }

  private handlePush({ account, config }: MemoryRequest): MemoryResponse {
    const { changes } = JSON.parse(config.data);
    if (changes.length > MAX_BATCH_CHANGES) return createErrorResponse(422, 'invalid_request');
    return { status: 200, data: new PushHandler(this.store, account).pushChanges(changes) };
  }

  private handleRevisions({ account, pathParameters }: MemoryRequest): MemoryResponse {
    const song = this.store.findReadableEntity(account, 'song', String(pathParameters[0]));
    if (!song) return createErrorResponse(404, 'not_found');
    return { status: 200, data: orderBy(song.revisions, ['editedAt', 'id'], ['desc']) };
  }

  private announceChange(): void {
    this.connections.forEach((connection) => connection.sendMessage({ type: 'library.changed' }));
  }
}
