import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ListMusic from 'lucide-react-native/icons/list-music';
import Paperclip from 'lucide-react-native/icons/paperclip';
import Search from 'lucide-react-native/icons/search';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { memo, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { Chip } from '@/components/Chip';
import { IconButton } from '@/components/IconButton';
import { navigateBack } from '@/components/navigateBack';
import { PRESSED_OPACITY, spacing } from '@/theme';

import { BarText } from './BarText';
import { HEADER_HEIGHT } from './metrics';
import { setOpenSheet, toggleControls, usePlayStore } from './playStore';

interface PlayHeaderProps {
  title: string;
  /** The key and the capo. */
  subtitle: string;
  /** -1 for a song from outside the set. */
  entryIndex: number;
  entryCount: number;
  hasAttachments: boolean;
  margin: number;
}

export const PlayHeader = memo(function PlayHeader({
  title,
  subtitle,
  entryIndex,
  entryCount,
  hasAttachments,
  margin,
}: PlayHeaderProps): ReactNode {
  const areControlsVisible = usePlayStore((state) => state.areControlsVisible);
  const hasSet = entryCount > 0;
  // An icon button has its own padding, which would otherwise add to the margin.
  const paddingHorizontal = areControlsVisible ? margin - spacing.sm : margin;
  return (
    <View style={[styles.header, { paddingHorizontal }]}>
      {areControlsVisible && (
        <IconButton icon={ChevronDown} label="Close Play Mode" onPress={navigateBack} />
      )}
      <Pressable
        role="button"
        aria-label={`${[title, subtitle].filter(Boolean).join(', ')}. ${areControlsVisible ? 'Hide' : 'Show'} controls`}
        onPress={toggleControls}
        style={({ pressed }) => [styles.texts, pressed && styles.pressed]}
      >
        <BarText testID="play-title" variant="heading">
          {title}
        </BarText>
        {subtitle !== '' && (
          <BarText testID="play-key" variant="metadata" color="textSecondary">
            {subtitle}
          </BarText>
        )}
      </Pressable>
      {areControlsVisible ? (
        <>
          {hasAttachments && (
            <IconButton
              icon={Paperclip}
              label="Chart or attachment"
              onPress={() => setOpenSheet('source')}
            />
          )}
          <IconButton
            icon={hasSet ? ListMusic : Search}
            label={hasSet ? 'Songs in this set' : 'Play another song'}
            onPress={() => setOpenSheet(hasSet ? 'set' : 'request')}
          />
          <IconButton
            icon={SlidersHorizontal}
            label="View options"
            onPress={() => setOpenSheet('viewOptions')}
          />
        </>
      ) : (
        <PositionChip entryIndex={entryIndex} entryCount={entryCount} />
      )}
    </View>
  );
});

function PositionChip({
  entryIndex,
  entryCount,
}: Pick<PlayHeaderProps, 'entryIndex' | 'entryCount'>): ReactNode {
  if (entryCount === 0) return <Chip label="Controls" onPress={toggleControls} />;
  if (entryIndex === -1) return <Chip label="Request" onPress={() => setOpenSheet('set')} />;
  return (
    <Chip
      label={`${entryIndex + 1} / ${entryCount}`}
      accessibilityLabel={`Song ${entryIndex + 1} of ${entryCount}`}
      onPress={() => setOpenSheet('set')}
    />
  );
}

const styles = StyleSheet.create({
  header: {
    height: HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingBottom: spacing.xs,
  },
  texts: { flex: 1, height: '100%', justifyContent: 'center', paddingRight: spacing.xs },
  pressed: { opacity: PRESSED_OPACITY },
});
