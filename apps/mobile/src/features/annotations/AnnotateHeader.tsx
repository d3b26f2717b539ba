import Lock from 'lucide-react-native/icons/lock';
import Redo2 from 'lucide-react-native/icons/redo-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { navigateBack } from '@/components/navigateBack';
import { Text } from '@/components/Text';
import { size, spacing } from '@/theme';

import type { AnnotationHistory } from './useAnnotationHistory';

export function AnnotateHeader({ history }: { history: AnnotationHistory }): ReactNode {
  const { canUndo, canRedo, undoChange, redoChange } = history;
  return (
    <View style={styles.header}>
      <IconButton icon={Undo2} label="Undo" isDisabled={!canUndo} onPress={undoChange} />
      <IconButton icon={Redo2} label="Redo" isDisabled={!canRedo} onPress={redoChange} />
      <View style={styles.notice}>
        <Icon icon={Lock} size={14} />
        <Text
          variant="metadata"
          color="textSecondary"
          maxFontSizeMultiplier={1.3}
          style={styles.noticeText}
        >
          Only you see these
        </Text>
      </View>
      <Button label="Done" variant="primary" onPress={navigateBack} style={styles.done} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.xxs,
    paddingRight: spacing.md,
    paddingVertical: spacing.xs,
  },
  notice: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
  },
  noticeText: { flexShrink: 1 },
  done: { minHeight: size.touchTarget },
});
