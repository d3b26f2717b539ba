import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { size, spacing } from '@/theme';

import { Text } from './Text';

interface TitleHeaderProps {
  title: string;
  /** Aligns the header with a ScreenScrollView below it on a wide screen. */
  hasFormWidth?: boolean;
  /** Icon buttons at the trailing edge. */
  children?: ReactNode;
}

/** The header of a tab's first screen. */
export function TitleHeader({
  title,
  hasFormWidth = false,
  children,
}: TitleHeaderProps): ReactNode {
  return (
    <View style={[styles.header, hasFormWidth && styles.formWidth]}>
      <Text role="heading" variant="title" numberOfLines={1} style={styles.title}>
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: size.touchTarget + 2 * spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    paddingHorizontal: spacing.md,
  },
  formWidth: { width: '100%', maxWidth: size.maxFormWidth, alignSelf: 'center' },
  title: { flex: 1 },
});
