import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { spacing } from '@/theme';

/** Fills a page that has no chart. Unlike EmptyState, it has no scroll view to take the swipes. */
export function PageMessage({ icon, text }: { icon: LucideIcon; text: string }): ReactNode {
  return (
    <View style={styles.message}>
      <Icon icon={icon} color="textTertiary" size={28} />
      <Text variant="lead" color="textSecondary" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  message: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  text: { paddingHorizontal: spacing.lg, textAlign: 'center' },
});
