import type { TextSpan } from '@standlight/core/editing';
import type { Ref } from 'react';

import type { TextInputProps } from '@/components/TextInput';
import { createStyles, fontFamily, spacing } from '@/theme';

export interface ChartInputHandle {
  /** Focuses the input with the caret at `offset`. Call it after the new text has rendered. */
  moveCaret: (offset: number) => void;
}

export interface ChartInputProps extends Pick<
  TextInputProps,
  'aria-label' | 'placeholder' | 'onChangeText'
> {
  ref: Ref<ChartInputHandle>;
  spans: TextSpan[];
  onSelectionChange: (selection: { start: number; end: number }) => void;
}

export const CHART_FONT_SIZE = 14;
export const CHART_PADDING = spacing.sm;
export const MAX_FONT_SCALE = 2;

/** The input grows with its text, and the keyboard corrects nothing. */
export const CHART_INPUT_OPTIONS = {
  multiline: true,
  scrollEnabled: false,
  maxFontSizeMultiplier: MAX_FONT_SCALE,
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
  spellCheck: false,
  smartInsertDelete: false,
  textBreakStrategy: 'simple',
} satisfies TextInputProps;

export const useChartInputStyles = createStyles((colors) => ({
  text: {
    flexGrow: 1,
    padding: CHART_PADDING,
    fontFamily: fontFamily.mono,
    fontSize: CHART_FONT_SIZE,
    lineHeight: 22,
    verticalAlign: 'top',
    color: colors.textPrimary,
  },
  chord: { fontFamily: fontFamily.monoBold, color: colors.accent },
  // Android ignores textDecorationColor, so the text itself has the color.
  unknownChord: { color: colors.error, textDecorationLine: 'underline' },
}));
