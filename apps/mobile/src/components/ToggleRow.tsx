import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { Text } from './Text';
import { Toggle } from './Toggle';

/** A Toggle with its label shown, for a sheet. */
export function ToggleRow(props: ComponentProps<typeof Toggle>): ReactNode {
  return (
    <View style={styles.row}>
      <Text aria-hidden style={styles.label}>
        {props.label}
      </Text>
      <Toggle {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
});
