import {
  findAdjacentPosition,
  findReturnPosition,
  isSameSong,
  type PageRange,
  type PlayPosition,
  type SongReference,
  type TurnDirection,
} from '@standlight/core';
import { create } from 'zustand';

import type { PlayItem } from './playItems';

/** What is needed to reopen Play Mode. */
export interface PlaySession {
  setlistId: string | null;
  position: PlayPosition;
  /** Where the set continues after a song from outside it. */
  returnPosition: PlayPosition | null;
  /** Set while Play Mode follows the leader of this band. */
  followedBandId?: string;
}

/** The set and its pages, as the mounted player lays them out. */
export interface PageSource {
  entries: readonly SongReference[];
  getItem: (song: SongReference) => PlayItem;
  getLineCount: (song: SongReference) => number;
  getPages: (song: SongReference) => readonly PageRange[];
  /** If true, the `lineIndex` of a position in `song` is the index of the attachment's page. */
  isAttachmentShown: (song: SongReference) => boolean;
}

/** Except for `off`, the song is shown as one continuous page. A leader scrolls `following`. */
export type ScrollStatus = 'off' | 'running' | 'stopped' | 'following';

interface PlayState extends Omit<PlaySession, 'position'> {
  /** `null` while Play Mode is closed. */
  position: PlayPosition | null;
  /** Forward turns less backward turns. It selects the carousel slot of the current page. */
  turnCount: number;
  scrollStatus: ScrollStatus;
  isMetronomeOn: boolean;
  areControlsVisible: boolean;
  openSheet: 'set' | 'request' | 'source' | 'viewOptions' | null;
  pageSource: PageSource | null;
  /** Set by the continuous page. Returns false if it is already at that end. */
  scrollByTurn: ((direction: TurnDirection) => boolean) | null;
}

const CLOSED_STATE: PlayState = {
  setlistId: null,
  position: null,
  returnPosition: null,
  followedBandId: undefined,
  turnCount: 0,
  scrollStatus: 'off',
  isMetronomeOn: false,
  areControlsVisible: false,
  openSheet: null,
  pageSource: null,
  scrollByTurn: null,
};

export const usePlayStore = create<PlayState>(() => CLOSED_STATE);
const { getState, setState } = usePlayStore;

export function openSession(session: PlaySession): void {
  setState(session);
}

export function closeSession(): void {
  setState(CLOSED_STATE);
}

/** Shows the page that has `position.lineIndex`. Without an `entryId`, the song is a request. */
export function goToPosition(position: PlayPosition): void {
  setState((state) => getPositionChange(state, position));
}

/** Shows a leader's position. If that is the next page, a turn reuses its mounted slot. */
export function followPosition(
  setlistId: string | null,
  position: PlayPosition,
  scrollStatus: ScrollStatus,
): void {
  setState((state) => {
    if (setlistId !== state.setlistId)
      return { setlistId, position, scrollStatus, returnPosition: null };
    const nextPage = state.pageSource && findAdjacentPage(state, state.pageSource, 1);
    const isTurn =
      scrollStatus === 'off' &&
      nextPage?.lineIndex === position.lineIndex &&
      isSameSong(nextPage, position);
    return {
      ...getPositionChange(state, position),
      scrollStatus,
      turnCount: state.turnCount + Number(isTurn),
    };
  });
}

export function returnToSet(): void {
  const { returnPosition, pageSource } = getState();
  const position = pageSource
    ? findReturnPosition({ entries: pageSource.entries, returnPosition })
    : returnPosition;
  if (position) goToPosition(position);
}

/** Handles a pedal press or a tap: scrolls a continuous page, or else shows the adjacent page. */
export function turnPage(direction: TurnDirection): void {
  hideControls();
  const { scrollStatus, scrollByTurn } = getState();
  if (scrollStatus !== 'off' && scrollByTurn?.(direction)) return takeOverScrolling();
  goToAdjacentPage(direction);
}

/** Returns false at either end of the set. */
export function goToAdjacentPage(direction: TurnDirection): boolean {
  const state = getState();
  const position = state.pageSource && findAdjacentPage(state, state.pageSource, direction);
  if (!position) return false;
  setState({ ...getPositionChange(state, position), turnCount: state.turnCount + direction });
  return true;
}

/** The pages adjacent to a continuous page are those of the adjacent songs. */
export function findAdjacentPage(
  state: Pick<PlayState, 'position' | 'returnPosition' | 'scrollStatus'>,
  { entries, getPages }: PageSource,
  direction: TurnDirection,
): PlayPosition | null {
  const { position, returnPosition, scrollStatus } = state;
  if (!position) return null;
  const songEnd = { ...position, pageIndex: 0, lineIndex: direction === 1 ? Infinity : 0 };
  const origin = scrollStatus === 'off' ? position : songEnd;
  return findAdjacentPosition({ entries, returnPosition }, origin, direction, getPages);
}

export function setScrollStatus(scrollStatus: ScrollStatus): void {
  setState({ scrollStatus });
}

// The UI thread calls the next three, and its calls can arrive after the song has changed.

/** Also hides the controls, which would cover the song's last lines. */
export function finishScrolling(): void {
  if (getState().scrollStatus === 'running')
    setState({ scrollStatus: 'stopped', areControlsVisible: false });
}

export function takeOverScrolling(): void {
  if (getState().scrollStatus === 'following') setScrollStatus('stopped');
}

export function setScrolledLine(lineIndex: number): void {
  const { position, scrollStatus } = getState();
  const isOwnScroll = scrollStatus === 'running' || scrollStatus === 'stopped';
  if (position && isOwnScroll) setState({ position: { ...position, lineIndex } });
}

export function toggleMetronome(): void {
  setState(({ isMetronomeOn }) => ({ isMetronomeOn: !isMetronomeOn }));
}

export function toggleControls(): void {
  setState(({ areControlsVisible }) => ({ areControlsVisible: !areControlsVisible }));
}

export function hideControls(): void {
  setState({ areControlsVisible: false, openSheet: null });
}

export function setOpenSheet(openSheet: PlayState['openSheet']): void {
  setState({ openSheet });
}

function getPositionChange(state: PlayState, position: PlayPosition): Partial<PlayState> {
  const positionInSet = state.position?.entryId ? state.position : state.returnPosition;
  return { position, returnPosition: position.entryId ? null : positionInSet, scrollStatus: 'off' };
}
