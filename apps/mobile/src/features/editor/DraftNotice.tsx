import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { createStyles, radius, spacing } from '@/theme';

export function DraftNotice({ onDiscard }: { onDiscard: () => void }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.notice}>
      <Text variant="metadata" style={styles.message}>
        Your unsaved draft was restored.
      </Text>
      <Button variant="plain" label="Discard" onPress={onDiscard} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.sm,
    borderRadius: radius.md,
    backgroundColor: colors.accentSoft,
  },
  message: { flex: 1 },
}));
