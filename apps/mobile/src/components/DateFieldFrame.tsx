import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, radius, size, spacing } from '@/theme';

import { IconButton } from './IconButton';
import { Text } from './Text';

export interface DateFieldProps {
  label: string;
  /** `yyyy-MM-dd`, or `null` for no date. */
  value: string | null;
  onChange: (value: string | null) => void;
}

/** The label, box and clear button around each platform's date input. */
export function DateFieldFrame({
  label,
  value,
  onChange,
  children,
}: PropsWithChildren<DateFieldProps>): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <Text variant="metadata" color="textSecondary" aria-hidden>
        {label}
      </Text>
      <View style={styles.box}>
        {children}
        {value !== null && (
          <IconButton
            icon={X}
            label="Clear date"
            color="textSecondary"
            onPress={() => onChange(null)}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  field: { gap: spacing.xxs },
  box: {
    minHeight: size.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.md,
    backgroundColor: colors.surfaceRaised,
  },
}));
