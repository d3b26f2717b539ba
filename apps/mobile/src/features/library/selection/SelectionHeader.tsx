import { difference } from 'es-toolkit';
import { useIsFocused } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { useHasOpenSheet } from '@/components/sheets/SheetHost';
import { Text } from '@/components/Text';
import { useBackButton } from '@/components/useBackButton';
import type { SongSummary } from '@/db/repositories/songSummaries';
import { size, spacing } from '@/theme';

interface SelectionHeaderProps {
  selectedSongs: SongSummary[];
  /** The songs that pass the search and the filter. */
  listedSongs: SongSummary[];
  onChange: (songs: SongSummary[]) => void;
  onClose: () => void;
}

export function SelectionHeader({
  selectedSongs,
  listedSongs,
  onChange,
  onClose,
}: SelectionHeaderProps): ReactNode {
  const isFocused = useIsFocused();
  const hasOpenSheet = useHasOpenSheet();
  useBackButton(isFocused && !hasOpenSheet, onClose);
  const unselectedSongs = difference(listedSongs, selectedSongs);

  return (
    <View style={styles.header}>
      <IconButton icon={X} label="Stop selecting" onPress={onClose} />
      <Text
        role="heading"
        aria-live="polite"
        variant="heading"
        numberOfLines={1}
        style={styles.title}
      >
        {selectedSongs.length === 0 ? 'Select songs' : `${selectedSongs.length} selected`}
      </Text>
      {unselectedSongs.length > 0 ? (
        <Button
          variant="plain"
          label="Select all"
          onPress={() => onChange([...selectedSongs, ...unselectedSongs])}
        />
      ) : (
        <Button variant="plain" label="Select none" onPress={() => onChange([])} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    // As tall as TitleHeader, so that the rows stay under the finger when selection starts.
    minHeight: size.touchTarget + 2 * spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.xxs,
  },
  title: { flex: 1 },
});
