import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, radius, size } from '@/theme';

import { Icon } from './Icon';

/** The indicator of a checkbox. The row around it carries the role and the state. */
export function CheckMark({ state }: { state: boolean | 'mixed' }): ReactNode {
  const styles = useStyles();
  if (state === false) return <View style={styles.circle} />;
  return (
    <View style={[styles.circle, styles.checked]}>
      <Icon icon={state === 'mixed' ? Minus : Check} color="onAccent" size={size.smallIcon} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  circle: {
    width: size.icon,
    height: size.icon,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1.5,
    borderColor: colors.textTertiary,
  },
  checked: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
