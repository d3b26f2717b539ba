import { measureText } from '@standlight/core';
import type { ChartText } from '@standlight/core/editing';
import { clamp } from 'es-toolkit';
import { type ComponentRef, type RefObject, useMemo, useRef, useState } from 'react';
import { type ScrollView, type ScrollViewProps, useWindowDimensions } from 'react-native';

import { CHART_FONT_SIZE, CHART_PADDING, MAX_FONT_SCALE } from './chartInputOptions';

interface UnwrappedLines {
  scrollViewProps: ScrollViewProps & { ref: RefObject<ComponentRef<typeof ScrollView> | null> };
  revealCaret: (offset: number) => void;
}

/** In em. The native text changes before its width does, so the next keystroke must already fit. */
const KEYSTROKE_WIDTH = 1.2;
/** Android rounds each glyph's advance to whole pixels. */
const ROUNDING_FACTOR = 1.03;
/** A longer line is no chart line, and wraps. */
const MAX_LINE_LENGTH = 250;

/** Sizes the content of a horizontal ScrollView so that no line of chords over lyrics wraps. */
export function useUnwrappedLines({ text, format }: ChartText): UnwrappedLines {
  const ref = useRef<ComponentRef<typeof ScrollView>>(null);
  const scrollOffsetRef = useRef(0);
  const [frameWidth, setFrameWidth] = useState(0);
  const fontSize = CHART_FONT_SIZE * Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const getPaddedWidth = (emWidth: number): number =>
    Math.ceil((emWidth * ROUNDING_FACTOR + KEYSTROKE_WIDTH) * fontSize) + 2 * CHART_PADDING;

  const longestLineWidth = useMemo(() => {
    const lines = format === 'chordpro' ? [] : text.split('\n');
    return lines.reduce((width, line) => Math.max(width, measureLine(line)), 0);
  }, [text, format]);
  const contentWidth = getPaddedWidth(longestLineWidth);

  function revealCaret(offset: number): void {
    const textBeforeCaret = text.slice(0, offset);
    const emWidth = measureLine(textBeforeCaret.slice(textBeforeCaret.lastIndexOf('\n') + 1));
    const minOffset = Math.min(getPaddedWidth(emWidth), contentWidth) - frameWidth;
    const x = clamp(scrollOffsetRef.current, minOffset, emWidth * fontSize);
    if (x !== scrollOffsetRef.current) ref.current?.scrollTo({ x, animated: false });
  }

  return {
    revealCaret,
    scrollViewProps: {
      ref,
      contentContainerStyle: { width: contentWidth, minWidth: '100%' },
      // On iOS, keyboard-controller takes an enabled ScrollView whose content fits for the page's.
      scrollEnabled: contentWidth > frameWidth,
      scrollEventThrottle: 16,
      onLayout: (event) => setFrameWidth(event.nativeEvent.layout.width),
      onScroll: (event) => {
        scrollOffsetRef.current = event.nativeEvent.contentOffset.x;
      },
    },
  };
}

/** Returns the width of `line` in em, counting a tab at its widest. */
function measureLine(line: string): number {
  return measureText(line.replaceAll('\t', ' '.repeat(8)).slice(0, MAX_LINE_LENGTH), 'monoRegular');
}
