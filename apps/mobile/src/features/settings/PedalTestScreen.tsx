import { formatCount, getTurnDirection } from '@standlight/core';
import { startCase } from 'es-toolkit';
import { useIsFocused } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { BackHeader } from '@/components/BackHeader';
import { Icon } from '@/components/Icon';
import { Screen } from '@/components/Screen';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { Text } from '@/components/Text';
import { usePedal } from '@/features/play/pedal/usePedal';
import { createStyles, radius, spacing } from '@/theme';

export function PedalTestScreen(): ReactNode {
  // The screen stays mounted in its tab, where it must not take the keys from Play Mode.
  const isFocused = useIsFocused();
  return (
    <Screen>
      <BackHeader title="Test your pedal" />
      {isFocused && <PedalTest />}
    </Screen>
  );
}

function describeKeyPress(keyCode: string | undefined): { title: string; message: string } {
  if (keyCode === undefined) {
    return {
      title: 'Press your pedal',
      message: "If nothing lights up, pair it in this device's Bluetooth settings as a keyboard.",
    };
  }
  const keyName = startCase(keyCode);
  if (getTurnDirection(keyCode))
    return { title: 'Your pedal works', message: `It sent ${keyName}.` };
  return {
    title: `${keyName} turns no page`,
    message: 'Switch the pedal to a mode that sends arrow keys, or Page Up and Page Down.',
  };
}

function PedalTest(): ReactNode {
  const styles = useStyles();
  const [keyCodes, setKeyCodes] = useState<string[]>([]);
  usePedal((keyCode) => setKeyCodes((previous) => [...previous, keyCode]));

  const directions = keyCodes.map(getTurnDirection);
  const { title, message } = describeKeyPress(keyCodes.at(-1));
  return (
    <ScreenScrollView>
      <View style={styles.tiles}>
        <DirectionTile
          icon={ArrowLeft}
          label="Previous page"
          pressCount={directions.filter((direction) => direction === -1).length}
          isLit={directions.at(-1) === -1}
        />
        <DirectionTile
          icon={ArrowRight}
          label="Next page"
          pressCount={directions.filter((direction) => direction === 1).length}
          isLit={directions.at(-1) === 1}
        />
      </View>
      <View aria-live="polite" style={styles.result}>
        <Text variant="subtitle">{title}</Text>
        <Text color="textSecondary">{message}</Text>
      </View>
      <Text variant="metadata" color="textTertiary">
        Right, Down, Page Down and Space go forward. Left, Up and Page Up go back. A held pedal
        turns one page.
      </Text>
    </ScreenScrollView>
  );
}

interface DirectionTileProps {
  icon: LucideIcon;
  label: string;
  pressCount: number;
  isLit: boolean;
}

function DirectionTile({ icon, label, pressCount, isLit }: DirectionTileProps): ReactNode {
  const styles = useStyles();
  const color = isLit ? 'accent' : 'textSecondary';
  const countText = formatCount(pressCount, 'press', 'presses');
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}, ${countText}`}
      style={[styles.tile, isLit && styles.litTile]}
    >
      <Icon icon={icon} color={color} size={40} />
      <Text variant="button" color={color} style={styles.tileLabel}>
        {label}
      </Text>
      <Text variant="mono" color={color}>
        {countText}
      </Text>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  tiles: { flexDirection: 'row', gap: spacing.sm },
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.xl,
    borderRadius: radius.lg,
    backgroundColor: colors.surface,
  },
  litTile: { backgroundColor: colors.accentSoft },
  tileLabel: { textAlign: 'center' },
  result: { gap: spacing.xs, paddingTop: spacing.xs },
}));
