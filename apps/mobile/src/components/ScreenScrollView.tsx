import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { size, spacing } from '@/theme';

interface ScreenScrollViewProps {
  children: ReactNode;
  contentStyle?: StyleProp<ViewStyle>;
}

/** Space kept between the focused input and the keyboard, for its error and the next button. */
const KEYBOARD_OFFSET = 2 * size.control + spacing.md;

/** The scrolling body of a form or a page of sections. */
export function ScreenScrollView({ children, contentStyle }: ScreenScrollViewProps): ReactNode {
  const paddingBottom = useSafeAreaInsets().bottom + spacing.md;
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_OFFSET}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }, contentStyle]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: size.maxFormWidth,
    alignSelf: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
  },
});
