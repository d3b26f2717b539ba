import type { TurnDirection } from '@standlight/core';
import Flag from 'lucide-react-native/icons/flag';
import { memo, type ReactNode, useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRequiredContext } from '@/useRequiredContext';

import { findAdjacentPage } from '../playStore';
import { PageContent } from './PageContent';
import { PageMessage } from './PageMessage';
import { PagesContext, type PagesState } from './PagesContext';

export const SLOT_COUNT = 3;

interface PageSlotProps {
  /** A value of `turnCount` at which this slot has the current page. */
  turnIndex: number;
}

/** Returns the side of the current page that a slot is on, or `null` for the current page. */
function getSlotDirection(turnIndex: number, { turnCount }: PagesState): TurnDirection | null {
  if ((turnIndex - turnCount) % SLOT_COUNT === 0) return null;
  return (turnIndex - turnCount - 1) % SLOT_COUNT === 0 ? 1 : -1;
}

/** Holds the previous, the current or the next page. Pages off screen render after the paint. */
export const PageSlot = memo(function PageSlot({ turnIndex }: PageSlotProps): ReactNode {
  const latestState = useRequiredContext(PagesContext, 'Player');
  const deferredState = useDeferredValue<PagesState | null>(latestState, null);
  const isCurrent = getSlotDirection(turnIndex, latestState) === null;
  const state = isCurrent ? latestState : deferredState;
  if (!state) return null;

  const direction = getSlotDirection(turnIndex, state);
  const position = direction
    ? findAdjacentPage(state, state.pageSource, direction)
    : state.position;
  return (
    <View testID={isCurrent ? 'current-page' : 'adjacent-page'} style={styles.slot}>
      {position ? (
        <PageContent state={state} position={position} isCurrent={isCurrent} />
      ) : (
        <PageMessage icon={Flag} text={direction === 1 ? 'No more pages' : 'No earlier pages'} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  slot: { flex: 1 },
});
