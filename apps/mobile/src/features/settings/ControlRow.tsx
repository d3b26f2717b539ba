import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { size, spacing } from '@/theme';

interface ControlRowProps {
  icon: LucideIcon;
  label: string;
  children: ReactNode;
}

/** A list row with a wide control, which moves below the label where both do not fit. */
export function ControlRow({ icon, label, children }: ControlRowProps): ReactNode {
  return (
    <View style={styles.row}>
      <View style={styles.label}>
        <Icon icon={icon} size={20} />
        <Text>{label}</Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.xxs,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    paddingVertical: spacing.xxs,
  },
  label: {
    minHeight: size.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
});
