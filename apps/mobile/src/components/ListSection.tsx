import { Children, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, radius, spacing } from '@/theme';

import { SectionLabel } from './SectionLabel';

interface ListSectionProps {
  label?: string;
  children: ReactNode;
}

/** A tonal group of rows, with a divider between each two. */
export function ListSection({ label, children }: ListSectionProps): ReactNode {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.section}>
      {label !== undefined && <SectionLabel>{label}</SectionLabel>}
      <View style={styles.group}>
        {rows.map((row, index) => (
          <View key={row.key} style={index > 0 && styles.divider}>
            {row}
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  section: { gap: spacing.sm, paddingBottom: spacing.xxs },
  group: { overflow: 'hidden', borderRadius: radius.lg, backgroundColor: colors.surface },
  divider: { borderTopWidth: 1, borderTopColor: colors.divider },
}));
