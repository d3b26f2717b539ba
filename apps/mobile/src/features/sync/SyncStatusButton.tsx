import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Sheet } from '@/components/sheets/Sheet';
import { Text } from '@/components/Text';
import { useSyncEngine } from '@/sync/SyncClientsContext';
import { createStyles, radius, spacing } from '@/theme';

import { formatChangeCount, useSyncStatus } from './useSyncStatus';

const MAX_BADGE_COUNT = 99;

/** A header icon for the sync status, which opens the details. */
export function SyncStatusButton(): ReactNode {
  const styles = useStyles();
  const engine = useSyncEngine();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { title, description, icon, color, waitingCount, action } = useSyncStatus();
  const { label, onPress } = action ?? { label: 'Sync now', onPress: () => engine.retrySync() };
  const waitingLabel = waitingCount > 0 ? `, ${formatChangeCount(waitingCount)} waiting` : '';

  return (
    <View>
      <IconButton
        icon={icon}
        color={color}
        label={`Sync status: ${title}${waitingLabel}`}
        onPress={() => setIsSheetOpen(true)}
      />
      {waitingCount > 0 && (
        <View aria-hidden style={styles.badge}>
          <Text variant="caption" maxFontSizeMultiplier={1.2}>
            {waitingCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : waitingCount}
          </Text>
        </View>
      )}
      {isSheetOpen && (
        <Sheet title={title} onClose={() => setIsSheetOpen(false)}>
          <Text color="textSecondary">{description}</Text>
          <Button
            variant={action ? 'primary' : 'secondary'}
            label={label}
            onPress={() => {
              setIsSheetOpen(false);
              onPress();
            }}
          />
        </Sheet>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  badge: {
    position: 'absolute',
    top: 2,
    right: 0,
    minWidth: spacing.md,
    alignItems: 'center',
    paddingHorizontal: spacing.xxs,
    paddingVertical: 1,
    borderRadius: radius.pill,
    backgroundColor: colors.surfacePressed,
    pointerEvents: 'none',
  },
}));
