import { sum, sumBy } from 'es-toolkit';

import { listGlyphWidths } from '../../import/documents/glyphWidths';
import { type LayoutSegment, type LyricRow, measureText } from '../../layout';
import { type ParagraphOptions, renderParagraph } from './paragraph';
import { convertToTwips } from './units';

type RowOptions = ParagraphOptions & { fontSize: number };

const NO_BREAK_SPACE = '\u00a0';
const LEFT_TO_RIGHT_MARK = '\u200e';
const CHORD_ONLY_SEPARATOR = '   ';
/** In points. These absorb a viewer's rounding, which would wrap a cell's text. */
const MID_WORD_TOLERANCE = 0.3;
const WORD_END_TOLERANCE = 1.5;
const FALLBACK_WIDTH_SCALE = 1.05;

const CELL_MARGINS =
  '<w:tblCellMar><w:left w:w="0" w:type="dxa"/><w:right w:w="0" w:type="dxa"/></w:tblCellMar>';

/**
 * A row with chords and words is a borderless table, with a chord and its syllable in one cell.
 * Spaces or tab stops would align them only in the font that they were measured for.
 */
export function renderLyricRow(row: LyricRow, options: RowOptions): string {
  const { segments } = row;
  if (row.chordHeight === 0) {
    return renderParagraph('Lyric', segments.map(({ text }) => text).join(''), options);
  }
  if (row.lyricHeight === 0) {
    const symbols = segments.flatMap(({ symbol }) => symbol?.text ?? []);
    return renderParagraph('Chord', symbols.join(CHORD_ONLY_SEPARATOR), options);
  }
  return renderTable(row, options) + renderTableSeparator(options);
}

function renderTable(row: LyricRow, { indent = 0, ...options }: RowOptions): string {
  const properties = [
    options.isRightToLeft ? '<w:bidiVisual/>' : '',
    '<w:tblW w:w="0" w:type="auto"/>',
    `<w:tblInd w:w="${convertToTwips(indent)}" w:type="dxa"/>`,
    CELL_MARGINS,
  ];
  const columns = getColumnWidths(row, options.fontSize).map(
    (width) => `<w:gridCol w:w="${convertToTwips(width)}"/>`,
  );
  const cells = row.segments.map((segment) => renderCell(segment, options));
  return (
    `<w:tbl><w:tblPr>${properties.join('')}</w:tblPr><w:tblGrid>${columns.join('')}</w:tblGrid>` +
    `<w:tr><w:trPr><w:cantSplit/></w:trPr>${cells.join('')}</w:tr></w:tbl>`
  );
}

/** Trailing spaces are no-break spaces, because Word leaves others out of a cell's width. */
function renderCell({ symbol, text }: LayoutSegment, options: RowOptions): string {
  // Without the mark, `F#` reads `#F` in a right-to-left paragraph.
  const symbolEnd = (options.isRightToLeft ? LEFT_TO_RIGHT_MARK : '') + NO_BREAK_SPACE;
  const lyric = text.trimEnd().padEnd(text.length, NO_BREAK_SPACE);
  return [
    '<w:tc><w:tcPr><w:tcW w:w="0" w:type="auto"/><w:noWrap/></w:tcPr>',
    renderParagraph(
      symbol?.isChord ? 'Chord' : 'Cue',
      symbol ? symbol.text + symbolEnd : '',
      options,
    ),
    renderParagraph('Lyric', lyric, options),
    '</w:tc>',
  ].join('');
}

/** A hidden paragraph, without which adjacent tables merge and share their columns. */
function renderTableSeparator({ isKeptWithNext }: RowOptions): string {
  const spacing = '<w:spacing w:after="0" w:line="20" w:lineRule="exact"/>';
  return `<w:p><w:pPr>${isKeptWithNext ? '<w:keepNext/>' : ''}${spacing}<w:rPr><w:vanish/></w:rPr></w:pPr></w:p>`;
}

/** Word fits each column to its content, and other programs use these widths in points. */
function getColumnWidths({ segments, width: rowWidth }: LyricRow, fontSize: number): number[] {
  const widths = segments.map((segment) => {
    const tolerance = segment.text.endsWith(' ') ? WORD_END_TOLERANCE : MID_WORD_TOLERANCE;
    return measureSegment(segment) * fontSize + tolerance;
  });
  const unusedWidth = Math.max(0, rowWidth - sum(widths));
  return widths.map((width, index) => (index === widths.length - 1 ? width + unusedWidth : width));
}

function measureSegment({ symbol, text }: LayoutSegment): number {
  return Math.max(
    measureArialText(text, false),
    symbol ? measureArialText(`${symbol.text} `, true) : 0,
  );
}

/** Returns em. Beyond ASCII letters and their accented forms, it errs on the wide side. */
function measureArialText(text: string, isBold: boolean): number {
  return sumBy([...text], (character) => {
    const arialWidth = sum(listGlyphWidths(character, 'arial', isBold));
    // An accented i is wider than a plain one.
    const isExact = /^(?!i.)[ -~]/.test(character.normalize('NFD'));
    return isExact ? arialWidth : FALLBACK_WIDTH_SCALE * measureText(character, 'semiBold');
  });
}
