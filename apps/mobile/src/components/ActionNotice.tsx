import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, radius, spacing } from '@/theme';

import { Button } from './Button';
import { Text } from './Text';

interface ActionNoticeProps {
  message: string;
  actionLabel: string;
  onPress: () => void;
}

export function ActionNotice({ message, actionLabel, onPress }: ActionNoticeProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.notice}>
      <Text variant="metadata" numberOfLines={2} style={styles.message}>
        {message}
      </Text>
      <Button variant="plain" label={actionLabel} onPress={onPress} />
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
