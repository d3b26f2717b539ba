import { groupSetlists } from '@standlight/core';
import { useFocusEffect, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useCallback } from 'react';

import { getToday } from '@/components/calendarDate';
import { SplitView } from '@/components/SplitView';

import { SetlistDetail } from './SetlistDetail';
import { useSetlists } from './setlistQueries';
import { selectSetlist } from './setlistRoutes';
import { SetlistsPane } from './SetlistsPane';

/** The list beside the setlist that the `id` parameter names. It defaults to the list's first. */
export function SetlistSplitView(): ReactNode {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const { data: setlists, isFetching } = useSetlists();

  useFocusEffect(
    useCallback(() => {
      // During a read, `setlists` may still lack a setlist that was just created.
      if (!setlists || isFetching || setlists.some((setlist) => setlist.id === id)) return;
      const firstSetlist = groupSetlists(setlists, getToday())[0]?.setlists[0];
      if (firstSetlist) selectSetlist(firstSetlist.id);
    }, [setlists, isFetching, id]),
  );

  const list = <SetlistsPane selectedId={id} onOpen={selectSetlist} />;
  if (setlists?.length === 0) return list;
  return (
    <SplitView
      list={list}
      detail={id !== undefined && <SetlistDetail setlistId={id} isEmbedded />}
    />
  );
}
