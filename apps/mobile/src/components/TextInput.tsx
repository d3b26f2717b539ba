import type { ReactNode, Ref } from 'react';
import {
  TextInput as NativeTextInput,
  type TextInputInstance,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';

import { createStyles, fontFamily, useColors, useScheme } from '@/theme';

export interface TextInputProps extends NativeTextInputProps {
  ref?: Ref<TextInputInstance>;
}

/** A text input in the theme's font and colors, without a frame. */
export function TextInput({ style, ...props }: TextInputProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  return (
    <NativeTextInput
      placeholderTextColor={colors.textTertiary}
      cursorColor={colors.accent}
      keyboardAppearance={useScheme()}
      maxFontSizeMultiplier={2}
      disableFullscreenUI
      style={[styles.input, style]}
      {...props}
    />
  );
}

const useStyles = createStyles((colors) => ({
  input: {
    fontFamily: fontFamily.regular,
    // Safari on iOS zooms the page when an input under 16 px gets focus.
    fontSize: 16,
    color: colors.textPrimary,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
