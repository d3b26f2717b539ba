import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/IconButton';
import { navigateBack } from '@/components/navigateBack';
import { size, spacing } from '@/theme';

interface ImportFrameProps {
  /** The scrolling content. */
  children: ReactNode;
  actions: ReactNode;
  onClose?: () => void;
}

export function ImportFrame({
  children,
  actions,
  onClose = navigateBack,
}: ImportFrameProps): ReactNode {
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.md);
  return (
    <View style={styles.frame}>
      <View style={styles.header}>
        <IconButton icon={X} label="Close" onPress={onClose} />
      </View>
      {children}
      <View style={[styles.actions, { paddingBottom }]}>{actions}</View>
    </View>
  );
}

export const importStyles = StyleSheet.create({
  action: { flexGrow: 1 },
});

const styles = StyleSheet.create({
  frame: { flex: 1, width: '100%', maxWidth: size.maxFormWidth, alignSelf: 'center' },
  header: { flexDirection: 'row', paddingHorizontal: spacing.xxs, paddingTop: spacing.xs },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.sm,
  },
});
