import GripVertical from 'lucide-react-native/icons/grip-vertical';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { size } from '@/theme';

/** Starts a drag on touch-down. Screen readers use the row's Move up and Move down instead. */
export function DragHandle({ onDragStart }: { onDragStart: () => void }): ReactNode {
  return (
    <View
      testID="drag-handle"
      aria-hidden
      onStartShouldSetResponder={() => true}
      onResponderGrant={() => onDragStart()}
      style={styles.handle}
    >
      <Icon icon={GripVertical} color="textTertiary" size={20} />
    </View>
  );
}

/** Without `touchAction`, a browser takes the touch for scrolling. */
const browserStyle: object = Platform.OS === 'web' ? { touchAction: 'none', cursor: 'grab' } : {};

const styles = StyleSheet.create({
  handle: {
    width: size.touchTarget,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    ...browserStyle,
  },
});
