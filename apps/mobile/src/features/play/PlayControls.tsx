import ChevronsDown from 'lucide-react-native/icons/chevrons-down';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/Button';
import { SongDiagramStrip } from '@/features/song/SongDiagramStrip';
import { type SongReader, useSongReader } from '@/features/song/useSongReader';
import { createStyles, radius, spacing, useWidthClass } from '@/theme';

import { BeatDots } from './metronome/BeatDots';
import { EdgeFlash } from './metronome/EdgeFlash';
import { MetronomeModeControl } from './metronome/MetronomeModeControl';
import { type Metronome, useMetronome } from './metronome/useMetronome';
import type { PlayItem } from './playItems';
import { setScrollStatus, toggleMetronome, usePlayStore } from './playStore';
import { ScrollSpeedSlider } from './scroll/ScrollSpeedSlider';

const MIN_BUTTON_WIDTH = 116;

interface PlayControlsProps {
  item: PlayItem;
  /** False for an attachment, which has no chords and does not scroll. */
  isChartShown: boolean;
  margin: number;
}

/** The control panel, which lies over the page, and the metronome, which also runs without it. */
export function PlayControls(props: PlayControlsProps): ReactNode {
  const areControlsVisible = usePlayStore((state) => state.areControlsVisible);
  const metronome = useMetronome(props.item.song);
  const { meter, isFlashing, elapsedMs } = metronome;
  return (
    <>
      {areControlsVisible && <ControlPanel {...props} metronome={metronome} />}
      {meter && isFlashing && <EdgeFlash meter={meter} elapsedMs={elapsedMs} />}
    </>
  );
}

function ControlPanel({
  item,
  isChartShown,
  margin,
  metronome,
}: PlayControlsProps & { metronome: Metronome }): ReactNode {
  const styles = useStyles();
  const reader = useSongReader(item.song, item.readerState);
  const insets = useSafeAreaInsets();
  const isWide = useWidthClass() !== 'compact';
  const padding = {
    paddingLeft: insets.left + margin,
    paddingRight: insets.right + margin,
    paddingBottom: Math.max(insets.bottom, spacing.md),
  };
  return (
    <View style={[styles.panel, padding]}>
      {isChartShown && <SongDiagramStrip reading={reader} />}
      <View style={isWide ? styles.sideBySide : styles.stacked}>
        {isChartShown && (
          <View style={[styles.row, isWide && styles.fill]}>
            <ScrollControls reader={reader} />
          </View>
        )}
        <View style={[styles.row, isWide && styles.fill]}>
          <MetronomeControls {...metronome} />
        </View>
      </View>
    </View>
  );
}

function ScrollControls({ reader }: { reader: SongReader }): ReactNode {
  const styles = useStyles();
  const isRunning = usePlayStore((state) => state.scrollStatus === 'running');
  return (
    <>
      <Button
        label="Scroll"
        accessibilityLabel={isRunning ? 'Stop auto-scroll' : 'Start auto-scroll'}
        icon={isRunning ? Pause : ChevronsDown}
        variant={isRunning ? 'primary' : 'secondary'}
        onPress={() => setScrollStatus(isRunning ? 'stopped' : 'running')}
        style={styles.button}
      />
      <ScrollSpeedSlider
        key={reader.song.id}
        secondsPerScreen={reader.preference.scrollSecondsPerScreen}
        onCommit={(scrollSecondsPerScreen) => reader.updatePreference({ scrollSecondsPerScreen })}
      />
    </>
  );
}

function MetronomeControls({ meter, isRunning, elapsedMs }: Metronome): ReactNode {
  const styles = useStyles();
  const label = meter ? `${meter.tempo} bpm` : 'No tempo';
  return (
    <>
      <Button
        label={label}
        accessibilityLabel={`${isRunning ? 'Stop' : 'Start'} metronome, ${label}`}
        icon={isRunning ? Pause : Play}
        variant={isRunning ? 'primary' : 'secondary'}
        isDisabled={!meter}
        onPress={toggleMetronome}
        style={styles.button}
      />
      {meter ? <BeatDots meter={meter} elapsedMs={elapsedMs} /> : <View style={styles.fill} />}
      <MetronomeModeControl isDisabled={!meter} />
    </>
  );
}

const useStyles = createStyles((colors) => ({
  panel: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    gap: spacing.sm,
    paddingTop: spacing.sm,
    // Separates the panel from a chorus, which has the same background.
    borderTopWidth: 1,
    borderColor: colors.divider,
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    backgroundColor: colors.surface,
  },
  stacked: { gap: spacing.sm },
  sideBySide: { flexDirection: 'row', gap: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
  button: { minWidth: MIN_BUTTON_WIDTH, flexShrink: 1, paddingHorizontal: spacing.xs },
}));
