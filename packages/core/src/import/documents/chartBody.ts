import { parseChordPro } from '../../chart/chordPro';
import { classifyLines, type LineOverrides } from '../../chart/classifyLines';
import { formatChordsOverLyrics } from '../../chart/formatChordsOverLyrics';
import { isPair } from '../../chart/parseChordsOverLyrics';
import { isChordLike } from '../../chords/tokens';
import { anchorChords, spaceWords } from './chordAnchors';
import type { DocumentLine } from './readingOrder';

/** Writes `lines` as chords over lyrics, aligned by character column. */
export function formatChartBody(lines: DocumentLine[]): string {
  const spacedLines = lines.map((line) => spaceWords(line));
  const classifiedLines = classifyLines(
    spacedLines.map(({ text }) => text).join('\n'),
    findUnknownChordLines(lines),
  );
  const startsPair = (index: number): boolean =>
    isPair(classifiedLines[index], classifiedLines[index + 1]) &&
    !lines[index]?.isInstrumental &&
    !lines[index + 1]?.startsParagraph &&
    lines[index + 1]?.marginLabel === undefined;
  const tabLines = lines.filter((_line, index) => classifiedLines[index]?.kind === 'tab');
  const tabLeft = Math.min(...tabLines.map((line) => line.left));

  const formatLine = (line: DocumentLine, index: number): string => {
    const { kind, row } = classifiedLines[index] ?? {};
    const { text = '', positions = [] } = spacedLines[index] ?? {};
    const nextLine = lines[index + 1];
    if (row && nextLine && startsPair(index)) return anchorChords(row.tokens, positions, nextLine);
    if (kind === 'tab') return spaceWords(line, tabLeft).text;
    return kind === 'chords' ? text : line.text;
  };

  const rows = lines.flatMap((line, index) => {
    if (startsPair(index - 1)) return [];
    const startsSection = line.kind === 'label' || line.marginLabel !== undefined;
    const separator = index > 0 && (line.startsParagraph || startsSection) ? '\n' : '';
    return separator + formatMarginLabel(line) + formatLine(line, index);
  });
  return formatChordsOverLyrics(parseChordPro(rows.join('\n')));
}

/** With its label in the same line, an intro does not attach to a remark below it. */
function formatMarginLabel({ marginLabel, isInstrumental }: DocumentLine): string {
  if (marginLabel === undefined) return '';
  return isInstrumental ? `${marginLabel}: ` : `[${marginLabel}]\n`;
}

/** A symbol such as `E1`, which names a voicing, is not in the grammar but keeps its position. */
function findUnknownChordLines(lines: DocumentLine[]): LineOverrides {
  const overrides: LineOverrides = {};
  lines.forEach(({ kind, words }, index) => {
    if (kind === 'other' && words.every(({ text }) => isChordLike(text)))
      overrides[index] = 'chords';
  });
  return overrides;
}
