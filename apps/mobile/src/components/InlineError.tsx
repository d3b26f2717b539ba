import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { size, spacing } from '@/theme';

import { Icon } from './Icon';
import { Text } from './Text';

/** Renders nothing without a `message`. */
export function InlineError({ message }: { message?: string | null }): ReactNode {
  if (!message) return null;
  return (
    <View accessible role="alert" aria-live="polite" style={styles.row}>
      <View style={styles.icon}>
        <Icon icon={CircleAlert} color="error" size={size.smallIcon} />
      </View>
      <Text variant="metadata" color="textSecondary" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs },
  icon: { paddingTop: 1 },
  message: { flex: 1 },
});
