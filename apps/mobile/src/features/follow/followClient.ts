import { SONG_START } from '@standlight/core';
import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';
import { isEqual, keyBy, pick } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Schemas } from '@/api/types';
import type { RealtimeClient } from '@/sync/realtimeClient';

export type FollowSession = Schemas['FollowSession'];
export type SessionUpdate = Schemas['SessionUpdateMessage'];
export type SessionReference = Pick<SessionUpdate, 'bandId' | 'sessionId'>;
export type LeaderView = Omit<SessionUpdate, 'type' | keyof SessionReference>;

export interface FollowState {
  /** The latest session of each band, as last heard from the server. */
  sessionByBandId: Record<string, FollowSession>;
  /** The session that this device leads. */
  ledSession: SessionReference | null;
}

/** The view of a leader who is on none of the band's songs. */
export const EMPTY_VIEW: LeaderView = {
  ...SONG_START,
  songId: null,
  setlistId: null,
  entryId: null,
  keyOverride: null,
};

export const HEARTBEAT_INTERVAL_MS = 10_000;
/** A view that left the screen longer ago than this is not sent again on reconnecting. */
const MAX_VIEW_AGE_MS = hoursToMilliseconds(1);

/** The device's side of the Follow Me protocol. It repeats its state after every reconnection. */
export class FollowClient {
  readonly store: StoreApi<FollowState> = createStore<FollowState>(() => ({
    sessionByBandId: {},
    ledSession: null,
  }));

  private readonly realtimeClient: RealtimeClient;
  /** Bands with a message since the last query, which can be newer than the query's answer. */
  private readonly updatedBandIds = new Set<string>();
  /** Bands with an update since the last heartbeat, whose sessions are known to be live. */
  private readonly liveBandIds = new Set<string>();
  private view = EMPTY_VIEW;
  private viewShownAt = -Infinity;
  private unconfirmedEnd: SessionReference | null = null;
  private followedBandId: string | null = null;

  constructor(realtimeClient: RealtimeClient) {
    this.realtimeClient = realtimeClient;
  }

  /** Returns the function that stops listening. */
  startListening(): () => void {
    const unsubscribe = this.realtimeClient.subscribeToMessages((message) =>
      this.handleMessage(message),
    );
    const timer = setInterval(() => this.sendHeartbeat(), HEARTBEAT_INTERVAL_MS);
    return () => {
      unsubscribe();
      clearInterval(timer);
    };
  }

  startSession(session: SessionReference): void {
    this.endSession(this.store.getState().ledSession);
    this.store.setState({ ledSession: session });
    this.sendView(EMPTY_VIEW);
  }

  /** Leads `session` again after the app has restarted, unless the server says that it is over. */
  resumeSession(session: SessionReference): void {
    if (this.store.getState().ledSession) return;
    this.store.setState({ ledSession: session });
    this.refreshOpenSessions();
  }

  endSession(session: SessionReference | null): void {
    if (!session) return;
    this.unconfirmedEnd = pick(session, ['bandId', 'sessionId']);
    this.realtimeClient.sendMessage({ type: 'session.end', ...this.unconfirmedEnd });
    this.markEnded(session);
  }

  sendView(view: LeaderView): void {
    this.view = view;
    this.viewShownAt = Date.now();
    this.sendUpdate();
  }

  sendViewIfChanged(view: LeaderView): void {
    if (!isEqual(view, this.view)) this.sendView(view);
  }

  setFollowedBand(bandId: string | null): void {
    this.followedBandId = bandId;
    this.sendFollowedBand();
  }

  private handleMessage(message: Schemas['ServerMessage']): void {
    switch (message.type) {
      case 'ready':
        return this.handleReady();
      // A change of leader or of members also arrives as this hint.
      case 'library.changed':
        return this.refreshOpenSessions();
      case 'session.snapshot':
        return this.handleSnapshot(message.sessions);
      case 'session.update':
        return this.handleUpdate(message);
      case 'session.followers':
        return this.mergeSession(message.bandId, { followerIds: message.followerIds });
      case 'session.end':
      case 'session.refused':
        if (this.unconfirmedEnd?.sessionId === message.sessionId) this.unconfirmedEnd = null;
        return this.markEnded(message);
    }
  }

  private handleReady(): void {
    if (this.unconfirmedEnd) this.endSession(this.unconfirmedEnd);
    if (this.hasRecentView()) this.sendUpdate();
    if (this.followedBandId) this.sendFollowedBand();
    this.querySessions();
  }

  private handleSnapshot(sessions: FollowSession[]): void {
    const { ledSession, sessionByBandId: knownSessions } = this.store.getState();
    const sessionByBandId = {
      ...keyBy(sessions, ({ update }) => update.bandId),
      ...pick(knownSessions, [...this.updatedBandIds]),
    };
    this.setSessions(sessionByBandId);
    if (!ledSession) return;

    const session = sessionByBandId[ledSession.bandId];
    const isListed = session?.update.sessionId === ledSession.sessionId;
    const isOver = isListed ? session.state === 'ended' : !this.hasRecentView();
    if (isOver) this.store.setState({ ledSession: null });
  }

  private handleUpdate(update: SessionUpdate): void {
    const { sessionByBandId } = this.store.getState();
    const followerIds = sessionByBandId[update.bandId]?.followerIds ?? [];
    this.updatedBandIds.add(update.bandId);
    this.liveBandIds.add(update.bandId);
    this.setSessions({
      ...sessionByBandId,
      [update.bandId]: { state: 'live', update, followerIds },
    });
  }

  private markEnded({ bandId, sessionId }: SessionReference): void {
    const { ledSession, sessionByBandId } = this.store.getState();
    if (ledSession?.sessionId === sessionId) this.store.setState({ ledSession: null });
    if (sessionByBandId[bandId]?.update.sessionId !== sessionId) return;
    this.updatedBandIds.add(bandId);
    this.mergeSession(bandId, { state: 'ended' });
  }

  private mergeSession(bandId: string, changes: Partial<FollowSession>): void {
    const { sessionByBandId } = this.store.getState();
    const session = sessionByBandId[bandId];
    if (session) this.setSessions({ ...sessionByBandId, [bandId]: { ...session, ...changes } });
  }

  /** Skips equal values, so that a heartbeat renders nothing. */
  private setSessions(sessionByBandId: FollowState['sessionByBandId']): void {
    if (!isEqual(sessionByBandId, this.store.getState().sessionByBandId))
      this.store.setState({ sessionByBandId });
  }

  /** Only a snapshot tells that a session is idle or has expired, or that a follower has timed out. */
  private sendHeartbeat(): void {
    const { ledSession, sessionByBandId } = this.store.getState();
    const hasSilentSession = Object.values(sessionByBandId).some(
      (session) => isSessionOpen(session) && !this.liveBandIds.has(session.update.bandId),
    );
    this.liveBandIds.clear();
    if (this.followedBandId) this.sendFollowedBand();
    if (ledSession || hasSilentSession) this.querySessions();
  }

  private refreshOpenSessions(): void {
    const { ledSession, sessionByBandId } = this.store.getState();
    if (ledSession || Object.values(sessionByBandId).some(isSessionOpen)) this.querySessions();
  }

  private querySessions(): void {
    this.updatedBandIds.clear();
    this.realtimeClient.sendMessage({ type: 'session.query' });
  }

  private sendUpdate(): void {
    const { ledSession } = this.store.getState();
    if (ledSession)
      this.realtimeClient.sendMessage({ type: 'session.update', ...this.view, ...ledSession });
  }

  private sendFollowedBand(): void {
    this.realtimeClient.sendMessage({ type: 'session.follow', bandId: this.followedBandId });
  }

  private hasRecentView(): boolean {
    return Date.now() - this.viewShownAt < MAX_VIEW_AGE_MS;
  }
}

export function isSessionOpen(session: FollowSession | undefined): boolean {
  return session !== undefined && session.state !== 'ended';
}
