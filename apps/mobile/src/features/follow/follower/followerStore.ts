import {
  findFollowerTarget,
  getStartPosition,
  isOnLeaderPage,
  isSameSong,
  type PlayPosition,
  resolvePageIndex,
} from '@standlight/core';
import { create } from 'zustand';

import { followPosition, type ScrollStatus, usePlayStore } from '@/features/play/playStore';

import { findLoadedSong } from '../findLoadedSong';
import type { LeaderView } from '../followClient';

export type LeaderSongView = LeaderView & { songId: string };

interface FollowerState {
  /** The leader's latest view of a song that this device has. */
  leaderView: LeaderSongView | null;
  /** The view that the pages are laid out for. It is frozen while the member looks ahead. */
  appliedView: LeaderSongView | null;
  isLookingAhead: boolean;
}

const INITIAL_STATE: FollowerState = { leaderView: null, appliedView: null, isLookingAhead: false };

export const useFollowerStore = create<FollowerState>(() => INITIAL_STATE);
const { getState, setState } = useFollowerStore;

/** Watches Play Mode for the member's own page turns. Returns the function that stops following. */
export function startFollowing(): () => void {
  const unsubscribe = usePlayStore.subscribe((state, previous) => {
    const { leaderView, isLookingAhead } = getState();
    if (!leaderView || !state.position) return;
    const hasMoved =
      state.position !== previous.position || state.scrollStatus !== previous.scrollStatus;
    if (hasMoved) setState({ isLookingAhead: !isViewShown(leaderView) });
    // The song's pages have loaded or changed since the view was applied.
    else if (state.pageSource && !isLookingAhead && !isViewShown(leaderView)) returnToLeader();
  });
  return () => {
    unsubscribe();
    setState(INITIAL_STATE);
  };
}

export function receiveLeaderView(view: LeaderSongView): void {
  const { leaderView: previousView, isLookingAhead } = getState();
  setState({ leaderView: view });
  if (!isLookingAhead || !previousView || shouldReattach(previousView, view)) returnToLeader();
}

export function returnToLeader(): void {
  const { leaderView } = getState();
  if (!leaderView) return;
  const { position, scrollStatus } = findTarget(leaderView);
  setState({ appliedView: leaderView, isLookingAhead: false });
  followPosition(leaderView.setlistId, position, scrollStatus);
}

/** True for the next song, and for a turn to the member's page or from the page that they are on. */
function shouldReattach(previousView: LeaderSongView, view: LeaderSongView): boolean {
  if (!isSameSong(previousView, view) || isViewShown(view)) return true;
  const { position } = usePlayStore.getState();
  const song = findLoadedSong(view);
  if (!position || !song || !isSameSong(position, view)) return false;
  return (
    view.position !== previousView.position &&
    isOnLeaderPage(previousView, song, position.lineIndex)
  );
}

function findTarget(view: LeaderSongView): { position: PlayPosition; scrollStatus: ScrollStatus } {
  const song = findLoadedSong(view);
  const target = song && findFollowerTarget(view, song);
  return {
    position: { ...getStartPosition(view), lineIndex: target?.lineIndex ?? 0 },
    scrollStatus: target?.isScrolling ? 'following' : 'off',
  };
}

function isViewShown(view: LeaderSongView): boolean {
  const { position, scrollStatus } = usePlayStore.getState();
  const target = findTarget(view);
  if (!position || !isSameSong(position, view) || scrollStatus !== target.scrollStatus)
    return false;
  const pages = findLoadedSong(view)?.pages ?? [];
  return resolvePageIndex(pages, position) === resolvePageIndex(pages, target.position);
}
