import { type ReactNode, useImperativeHandle, useRef } from 'react';
import { Text, type TextInputInstance } from 'react-native';

import { TextInput } from '@/components/TextInput';

import {
  CHART_INPUT_OPTIONS,
  type ChartInputProps,
  useChartInputStyles,
} from './chartInputOptions';
import { ChartSpans } from './ChartSpans';

/** The text is given as children, which exclude `value`; `selection` would fight fast typing. */
export function ChartInput({
  ref,
  spans,
  onSelectionChange,
  ...props
}: ChartInputProps): ReactNode {
  const styles = useChartInputStyles();
  const inputRef = useRef<TextInputInstance>(null);

  useImperativeHandle(ref, () => ({
    moveCaret: (offset) => {
      inputRef.current?.focus();
      // A view command can run before the new text is mounted, and would be clamped to the old one.
      requestAnimationFrame(() => {
        inputRef.current?.setSelection(offset, offset);
        // iOS emits a selection event for the new text, but none for this command.
        onSelectionChange({ start: offset, end: offset });
      });
    },
  }));

  return (
    <TextInput
      ref={inputRef}
      style={styles.text}
      onSelectionChange={(event) => onSelectionChange(event.nativeEvent.selection)}
      {...CHART_INPUT_OPTIONS}
      {...props}
    >
      <Text>
        <ChartSpans spans={spans} />
      </Text>
    </TextInput>
  );
}
