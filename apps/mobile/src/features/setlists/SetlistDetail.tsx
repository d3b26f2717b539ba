import { router } from 'expo-router';
import ListX from 'lucide-react-native/icons/list-x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BackHeader } from '@/components/BackHeader';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { QueryBoundary } from '@/components/QueryBoundary';
import { ShareButton } from '@/features/share/ShareButton';
import { spacing } from '@/theme';

import { SetlistContent } from './SetlistContent';
import { SetlistMenuButton } from './SetlistMenuButton';
import { useSetlist } from './setlistQueries';
import { selectSetlist } from './setlistRoutes';

interface SetlistDetailProps {
  setlistId: string;
  /** True beside the list, where there is no screen to go back to. */
  isEmbedded?: boolean;
}

function returnToList(): void {
  router.dismissTo('/setlists');
}

export function SetlistDetail({ setlistId, isEmbedded = false }: SetlistDetailProps): ReactNode {
  const query = useSetlist(setlistId);
  const headerButtons = query.data && (
    <>
      {query.data.entries.length > 0 && (
        <ShareButton target={{ type: 'setlist', id: setlistId }} title={query.data.name} />
      )}
      <SetlistMenuButton
        setlist={query.data}
        onDuplicated={selectSetlist}
        onDeleted={isEmbedded ? undefined : returnToList}
      />
    </>
  );
  return (
    <>
      {isEmbedded ? (
        <View style={styles.paneHeader}>{headerButtons}</View>
      ) : (
        <BackHeader>{headerButtons}</BackHeader>
      )}
      <QueryBoundary query={query} errorTitle="Couldn't open this setlist">
        {(setlist) =>
          setlist ? (
            <SetlistContent key={setlist.id} setlist={setlist} />
          ) : (
            !isEmbedded && <MissingSetlist />
          )
        }
      </QueryBoundary>
    </>
  );
}

function MissingSetlist(): ReactNode {
  return (
    <EmptyState
      icon={ListX}
      title="This setlist isn't here"
      message="It may be in Trash, or it hasn't reached this device yet."
    >
      <Button label="Show all setlists" onPress={returnToList} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  paneHeader: { flexDirection: 'row', justifyContent: 'flex-end', padding: spacing.xs },
});
