import { type ReactNode, useImperativeHandle, useRef } from 'react';
import { StyleSheet, Text, type TextInputInstance } from 'react-native';

import { TextInput } from '@/components/TextInput';
import { useColors } from '@/theme';

import {
  CHART_INPUT_OPTIONS,
  type ChartInputProps,
  useChartInputStyles,
} from './chartInputOptions';
import { ChartSpans } from './ChartSpans';

/**
 * A textarea cannot style parts of its text. So its text is transparent, and a styled copy with the
 * same metrics lies under it and gives it its height.
 */
export function ChartInput({
  ref,
  spans,
  onSelectionChange,
  ...props
}: ChartInputProps): ReactNode {
  const styles = useChartInputStyles();
  const overlayStyle = {
    color: 'transparent',
    caretColor: useColors().accent,
    overflow: 'hidden',
  } as const;
  const inputRef = useRef<TextInputInstance & HTMLTextAreaElement>(null);

  useImperativeHandle(ref, () => ({
    moveCaret: (offset) => {
      inputRef.current?.setSelectionRange(offset, offset);
      inputRef.current?.focus();
    },
  }));

  return (
    <>
      <Text aria-hidden style={styles.text}>
        <ChartSpans spans={spans} />
        {'\n\n'}
      </Text>
      <TextInput
        ref={inputRef}
        value={spans.map((span) => span.text).join('')}
        style={[styles.text, StyleSheet.absoluteFill, overlayStyle]}
        onSelectionChange={(event) => onSelectionChange(event.nativeEvent.selection)}
        {...CHART_INPUT_OPTIONS}
        {...props}
      />
    </>
  );
}
