import type { ChartFormat } from '@standlight/core';
import {
  type ChartText,
  convertChartText,
  insertChord,
  insertGrid,
  listUnknownChords,
} from '@standlight/core/editing';
import truncate from 'es-toolkit/compat/truncate';
import { type RefObject, useMemo, useRef, useState } from 'react';
import { useController } from 'react-hook-form';

import { useWrite } from '@/db/useWrite';

import { preferredFormat } from './editorSession';
import type { ChartTextAreaHandle } from './textArea/ChartTextArea';
import { useDebouncedValue } from './useDebouncedValue';
import type { SongForm } from './useSongForm';

interface ChartEditor extends ChartText {
  textAreaRef: RefObject<ChartTextAreaHandle | null>;
  debouncedBody: ChartText;
  /** The body's validation error, or else the warning about its unknown chords. */
  message: string | null;
  changeText: (text: string) => void;
  changeFormat: (format: ChartFormat) => void;
  insertChordAtCaret: (symbol: string) => void;
  insertGridAtCaret: () => void;
}

const MAX_LISTED_CHORDS_LENGTH = 32;

/** Presents the body of `form` in the selected format. Only typing changes the body itself. */
export function useChartEditor({ control }: SongForm, initialFormat: ChartFormat): ChartEditor {
  const runWrite = useWrite();
  const textAreaRef = useRef<ChartTextAreaHandle>(null);
  const [format, setFormat] = useState(initialFormat);
  const { field, fieldState } = useController({ control, name: 'body' });
  const text = useMemo(() => convertChartText(field.value, format), [field.value, format]);
  const debouncedBody = useDebouncedValue(field.value);
  const warning = useMemo(
    () => describeUnknownChords(listUnknownChords(debouncedBody)),
    [debouncedBody],
  );

  return {
    textAreaRef,
    text,
    format,
    debouncedBody,
    message: fieldState.error?.message ?? warning,
    changeText: (newText) => field.onChange({ text: newText, format }),
    changeFormat: (newFormat) => {
      setFormat(newFormat);
      void runWrite((transaction) => preferredFormat.writeValue(transaction, newFormat));
    },
    insertChordAtCaret: (symbol) =>
      textAreaRef.current?.editAtCaret((offset) => insertChord(text, offset, symbol, format)),
    insertGridAtCaret: () => textAreaRef.current?.editAtCaret((offset) => insertGrid(text, offset)),
  };
}

function describeUnknownChords(symbols: string[]): string | null {
  if (symbols.length === 0) return null;
  const list = truncate(symbols.join(', '), { length: MAX_LISTED_CHORDS_LENGTH, separator: ', ' });
  const predicate = symbols.length === 1 ? "isn't a chord" : "aren't chords";
  return `${list} ${predicate} we know. You can still save.`;
}
