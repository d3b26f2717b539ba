import { formatKey, type Key, parseKey, transposeKey } from '../chords';
import { createDirective, getEndedBlock, getStartedBlock } from './directives';
import { getPlainLyric, readChordRow, readComment, readLyricLine } from './lineContent';
import { detectWrittenKey, hasChords, parseTransposition } from './metadata';
import type { Chart, ChartLine, LineContent, ReadingLine } from './model';
import { type Section, splitSections } from './sections';
import { createLineTransposer, type LineConverter } from './transposeChart';

/**
 * Returns the lines that a musician reads. A section has no blank line at its start or end, since
 * a change of `sectionIndex` separates it from the next.
 */
export function buildReadingLines(chart: Chart): ReadingLine[] {
  const applyKeyChanges = createKeyChangeConverter(chart);
  const readingLines: ReadingLine[] = [];
  let sectionIndex = 0;
  for (const section of splitSections(chart.lines)) {
    const contents = readSection({ ...section, lines: section.lines.map(applyKeyChanges) });
    for (const content of contents) {
      const lineIndex = readingLines.length;
      readingLines.push({ ...content, lineIndex, sectionIndex, sectionKind: section.kind });
    }
    if (contents.length > 0) sectionIndex += 1;
  }
  return readingLines;
}

/**
 * Creates a converter to call with each line in order. After the first chord, it applies each
 * `{transpose}` to the lines that follow, and turns each `{key}` into a comment.
 */
function createKeyChangeConverter(chart: Chart): LineConverter {
  const { notation } = chart;
  let writtenKey: Key | null = null;
  let semitones = 0;
  let transposeLine: LineConverter | null = null;
  let isInHeader = true;

  return (line) => {
    isInHeader &&= !hasChords(line);
    if (isInHeader) return line;
    if (line.type !== 'directive' || (line.name !== 'key' && line.name !== 'transpose')) {
      return transposeLine ? transposeLine(line) : line;
    }

    const newKey = line.name === 'key' ? parseKey(line.value, notation) : null;
    if (line.name === 'transpose') semitones += parseTransposition(line.value);
    writtenKey = newKey ?? writtenKey ?? detectWrittenKey(chart) ?? 'C';
    transposeLine = semitones % 12 ? createLineTransposer(writtenKey, semitones, notation) : null;
    if (!newKey) return line;
    return createDirective(
      'comment',
      `Key: ${formatKey(transposeKey(newKey, semitones), notation)}`,
    );
  };
}

function readSection({ label, lines }: Section): LineContent[] {
  const contents: LineContent[] = [];
  let isInGrid = false;
  for (let index = 0; index < lines.length; index += 1) {
    const line = lines[index];
    let content: LineContent | null = null;
    if (line?.type === 'chords') {
      const lyric = isInGrid ? null : getPlainLyric(lines[index + 1]);
      if (lyric !== null) index += 1;
      content = readChordRow(line.text, lyric, isInGrid);
    } else if (line?.type === 'directive' && (getStartedBlock(line) ?? getEndedBlock(line))) {
      isInGrid = getStartedBlock(line) === 'grid';
    } else if (line) {
      content = readLine(line);
    }
    const isRedundant = content?.type === 'blank' && (contents.at(-1)?.type ?? 'blank') === 'blank';
    if (content && !isRedundant) contents.push(content);
  }
  if (contents.at(-1)?.type === 'blank') contents.pop();
  return label ? [{ type: 'label', text: label }, ...contents] : contents;
}

function readLine(line: ChartLine): LineContent | null {
  switch (line.type) {
    case 'lyric':
      return readLyricLine(line.segments);
    case 'tab':
      return { type: 'tab', text: line.text.trimEnd() };
    case 'blank':
      return { type: 'blank' };
    case 'directive':
      return line.name === 'comment' ? readComment(line.value) : null;
    default:
      return null;
  }
}
