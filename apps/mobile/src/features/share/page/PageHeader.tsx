import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Logo } from '@/components/Logo';
import { Text } from '@/components/Text';
import { size, spacing } from '@/theme';

import { PAGE_COLUMN } from './pageColumn';

/** Shows the app's name, unless `children` replace it with navigation. */
export function PageHeader({ children }: PropsWithChildren): ReactNode {
  return (
    <View style={styles.header}>
      {children ?? (
        <View style={styles.brand}>
          <Logo size={size.icon} />
          <Text variant="button" color="textSecondary">
            Standlight
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    ...PAGE_COLUMN,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: size.control + spacing.xs,
    paddingHorizontal: spacing.xxs,
  },
  brand: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingLeft: spacing.sm },
});
