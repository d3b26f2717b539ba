import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { size } from '@/theme';

import type { TransferStatus } from './useTransferStatus';

export function StatusLine({ label, icon, color }: TransferStatus): ReactNode {
  return (
    <View style={styles.line}>
      <Icon icon={icon} color={color} size={size.smallIcon} />
      <Text variant="metadata" color="textSecondary" style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  label: { flex: 1 },
});
