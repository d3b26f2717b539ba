import { calculateSetlistTotals } from '@standlight/core';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import type { SetlistWithEntries } from '@/db/repositories/setlists';
import { OfflineReadiness } from '@/features/attachments/OfflineReadiness';
import { spacing } from '@/theme';

import { describeSetlist } from './describeSetlist';
import { playSetlist } from './setlistRoutes';

interface SetlistHeaderProps {
  setlist: SetlistWithEntries;
  /** Without it, the header has no button to add songs. */
  onAddSongs?: () => void;
}

export function SetlistHeader({ setlist, onAddSongs }: SetlistHeaderProps): ReactNode {
  const { id, name, date, entries } = setlist;
  const totals = calculateSetlistTotals(entries.map((entry) => entry.song.durationSeconds));
  return (
    <View style={styles.header}>
      <Text role="heading" variant="title" numberOfLines={3}>
        {name}
      </Text>
      <Text color="textSecondary">{describeSetlist(date, totals)}</Text>
      {entries.length > 0 && <OfflineReadiness songs={entries.map((entry) => entry.song)} />}
      {entries.length > 0 && (
        <View style={styles.buttons}>
          <Button
            variant="primary"
            icon={Play}
            label="Play"
            onPress={() => playSetlist(id)}
            style={styles.button}
          />
          {onAddSongs && (
            <Button icon={Plus} label="Add songs" onPress={onAddSongs} style={styles.button} />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.xxs, paddingHorizontal: spacing.md, paddingBottom: spacing.xs },
  buttons: { maxWidth: 480, flexDirection: 'row', gap: spacing.xs, paddingTop: spacing.sm },
  button: { flex: 1 },
});
