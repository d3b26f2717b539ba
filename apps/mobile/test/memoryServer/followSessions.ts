import { pick, uniq } from 'es-toolkit';

import type { Account, Schemas } from '@/api/types';

import type { MemoryConnection } from './memoryServer';
import type { SyncStore } from './syncStore';

type SessionWrite = Schemas['SessionUpdateMessage'] | Schemas['SessionEndMessage'];

/** The in-memory server's Follow Me. Its sessions do not age by themselves. */
export class FollowSessions {
  private readonly sessionByBandId = new Map<
    string,
    { update: Schemas['SessionUpdateMessage']; leader: Account }
  >();
  private readonly endedSessionIds = new Set<string>();

  constructor(
    private readonly store: SyncStore,
    private readonly connections: Set<MemoryConnection>,
  ) {}

  handleMessage(connection: MemoryConnection, message: Schemas['ClientMessage']) {
    if (message.type === 'session.update' || message.type === 'session.end')
      this.writeSession(connection, message);
    if (message.type === 'session.follow') this.setFollowedBand(connection, message.bandId);
    if (message.type === 'session.query') this.sendSnapshot(connection);
  }

  setFollowedBand(connection: MemoryConnection, followedBandId: string | null) {
    const bandId = followedBandId ?? connection.followedBandId;
    connection.followedBandId = followedBandId;
    if (!bandId) return;
    const message = {
      type: 'session.followers',
      bandId,
      followerIds: this.listFollowerIds(bandId),
    } as const;
    this.listConnections(bandId)
      .filter(({ account }) => this.isLeader(account, bandId))
      .forEach((leader) => leader.sendMessage(message));
  }

  expireSession(sessionId: string) {
    this.endedSessionIds.add(sessionId);
  }

  /** Does what a restart of Redis does to the real server. */
  loseSessions() {
    this.sessionByBandId.clear();
    this.connections.forEach((connection) => connection.sendMessage({ type: 'ready' }));
  }

  private writeSession({ account, sendMessage }: MemoryConnection, message: SessionWrite) {
    const { bandId, sessionId } = message;
    const ids = pick(message, ['bandId', 'sessionId']);
    if (!this.isLeader(account, bandId)) return sendMessage({ type: 'session.refused', ...ids });
    if (this.endedSessionIds.has(sessionId)) return sendMessage({ type: 'session.end', ...ids });

    if (message.type === 'session.end') {
      this.endedSessionIds.add(sessionId);
    } else {
      const previousId = this.sessionByBandId.get(bandId)?.update.sessionId;
      if (previousId && previousId !== sessionId) this.endedSessionIds.add(previousId);
      this.sessionByBandId.set(bandId, { update: message, leader: account });
    }
    this.listConnections(bandId).forEach((connection) => connection.sendMessage(message));
  }

  private sendSnapshot({ account, sendMessage }: MemoryConnection) {
    const sessions = [...this.sessionByBandId.values()]
      .filter(({ update }) => this.store.findRole(account, update.bandId))
      .map(({ update, leader }): Schemas['FollowSession'] => {
        const isLive =
          this.isLeader(leader, update.bandId) && !this.endedSessionIds.has(update.sessionId);
        return {
          state: isLive ? 'live' : 'ended',
          update,
          followerIds: this.listFollowerIds(update.bandId),
        };
      });
    sendMessage({ type: 'session.snapshot', sessions });
  }

  private listFollowerIds(bandId: string) {
    const followers = this.listConnections(bandId).filter(
      ({ followedBandId }) => followedBandId === bandId,
    );
    return uniq(followers.map(({ account }) => account.id));
  }

  private listConnections(bandId: string) {
    return [...this.connections].filter(({ account }) => this.store.findRole(account, bandId));
  }

  private isLeader(account: Account, bandId: string) {
    return this.store.findRole(account, bandId) === 'leader';
  }
}
