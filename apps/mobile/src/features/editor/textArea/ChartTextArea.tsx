import {
  type ChartText,
  revertSmartPunctuation,
  splitChordSpans,
  type TextEdit,
} from '@standlight/core/editing';
import {
  type ReactNode,
  type Ref,
  useImperativeHandle,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import { ScrollView, View } from 'react-native';

import { createStyles, radius } from '@/theme';

import { ChartInput } from './ChartInput';
import type { ChartInputHandle } from './chartInputOptions';
import { useUnwrappedLines } from './useUnwrappedLines';

export interface ChartTextAreaHandle {
  /** Applies the result of `createEdit`. A caret that was never set is at the end of the text. */
  editAtCaret: (createEdit: (caretOffset: number) => TextEdit) => void;
}

interface ChartTextAreaProps extends ChartText {
  ref?: Ref<ChartTextAreaHandle>;
  label: string;
  placeholder: string;
  onChangeText: (text: string) => void;
}

/** Each keystroke rebuilds the native attributed string, so its span count must be bounded. */
const MAX_HIGHLIGHTED_LENGTH = 16_000;

/** A text area that grows with its chart and highlights the chords in it. */
export function ChartTextArea({
  ref,
  label,
  placeholder,
  text,
  format,
  onChangeText,
}: ChartTextAreaProps): ReactNode {
  const styles = useStyles();
  const inputRef = useRef<ChartInputHandle>(null);
  const caretOffsetRef = useRef(Infinity);
  const [lastEdit, setLastEdit] = useState<TextEdit | null>(null);
  const { scrollViewProps, revealCaret } = useUnwrappedLines({ text, format });
  const spans = useMemo(
    () => splitChordSpans({ text, format }, MAX_HIGHLIGHTED_LENGTH),
    [text, format],
  );

  function applyEdit(edit: TextEdit): void {
    caretOffsetRef.current = edit.caretOffset;
    onChangeText(edit.text);
    setLastEdit(edit);
  }

  function handleChangeText(newText: string): void {
    // iOS also emits a change when only the attributes of the text differ.
    if (newText === text) return;
    const edit = revertSmartPunctuation(text, caretOffsetRef.current, newText);
    if (edit) applyEdit(edit);
    else onChangeText(newText);
  }

  useImperativeHandle(ref, () => ({
    editAtCaret: (createEdit) =>
      applyEdit(createEdit(Math.min(caretOffsetRef.current, text.length))),
  }));

  useLayoutEffect(() => {
    if (lastEdit) inputRef.current?.moveCaret(lastEdit.caretOffset);
  }, [lastEdit]);

  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      style={styles.frame}
      {...scrollViewProps}
    >
      <View style={styles.content}>
        <ChartInput
          ref={inputRef}
          aria-label={label}
          placeholder={placeholder}
          spans={spans}
          onChangeText={handleChangeText}
          onSelectionChange={(selection) => {
            caretOffsetRef.current = selection.start;
            if (selection.start === selection.end) revealCaret(selection.start);
          }}
        />
      </View>
    </ScrollView>
  );
}

const useStyles = createStyles((colors) => ({
  frame: {
    flexGrow: 1,
    flexShrink: 0,
    minHeight: 132,
    borderRadius: radius.md,
    backgroundColor: colors.surface,
  },
  content: { flex: 1 },
}));
