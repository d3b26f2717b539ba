/**
 * Measures the chart engine on real charts. Each argument is a directory of chart files, or a TSV
 * file of chord symbols with the columns token, count, file_count and class.
 */
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

import {
  buildReadingLines,
  type Chart,
  detectSoundingKey,
  displaySong,
  formatChordPro,
  formatChordsOverLyrics,
  getKeyInterval,
  getPitchClass,
  isKnownChord,
  parseChord,
  parseChordPro,
  parseChordsOverLyrics,
  type ParsedSong,
  parseSongs,
  type ReadingLine,
} from '@standlight/core';
import { decodeText } from '@standlight/core/import';
import { isEqual, range, sumBy } from 'es-toolkit';

/** Returns whether a file's text passes, or null if the check does not apply to it. */
type Check = (text: string) => boolean | null;

const CHECKS: Record<string, Check> = {
  'ChordPro is written back unchanged': (text) =>
    formatChordPro(parseChordPro(text)) === text.replace(/\r\n?|[\u2028\f]/g, '\n'),
  'Import keeps every lyric line': (text) => {
    const body = formatChordPro(parseChordsOverLyrics(text));
    // A source line that has its chords to the right matches only with the chords included.
    const importedLetters = `${getLetters(body)} ${getLetters(body.replaceAll('[', ''))}`;
    const lyricLines = text.split(/[\r\n\u2028]/).filter((line) => isProse(line));
    return lyricLines.every((line) => importedLetters.includes(getLetters(line)));
  },
  'Round trip keeps every chord': (text) =>
    isKeptByRoundTrip(text, (chart) => listSymbols(buildReadingLines(chart))),
  'Round trip keeps every syllable': (text) => isKeptByRoundTrip(text, describeLyrics),
  'Every chord moves in all 11 transpositions': (text) => parseSongs(text).every(isTransposedFully),
  'Inferred key equals the declared key': (text) => {
    const chart = parseChordsOverLyrics(text);
    const lines = chart.lines.filter((line) => line.type !== 'directive' || line.name !== 'key');
    const [declaredKey, inferredKey] = [chart, { ...chart, lines }].map(detectSoundingKey);
    if (lines.length === chart.lines.length || !declaredKey || !inferredKey) return null;
    return getKeyInterval(declaredKey, inferredKey) === 0;
  },
};

function isProse(line: string): boolean {
  return /\p{L}{4} \p{L}+ \p{L}{3}/u.test(line) && !/[:[({©]|capo|ccli/i.test(line);
}

function getLetters(text: string): string {
  return text.normalize('NFC').replace(/\[[^[\]\n]*\]|\P{L}/gu, '');
}

function listSymbols(lines: ReadingLine[]): string[] {
  return lines.flatMap((line) => {
    if (line.type === 'lyric') return line.segments.flatMap((segment) => segment.chord ?? []);
    const cells = line.type === 'grid' ? line.bars.flatMap((bar) => bar.cells) : [];
    return cells.filter((cell) => cell.isChord).map((cell) => cell.text);
  });
}

function describeLyrics(chart: Chart): string {
  const lines = chart.lines.filter((line) => line.type === 'lyric');
  return formatChordPro({ ...chart, lines }).replace(/[^\S\n]/g, '');
}

function isKeptByRoundTrip(text: string, describeChart: (chart: Chart) => unknown): boolean {
  return parseSongs(text).every(({ body, notation }) => {
    const chart = parseChordPro(body, notation);
    const restoredChart = parseChordsOverLyrics(formatChordsOverLyrics(chart), { notation });
    return isEqual(describeChart(chart), describeChart(restoredChart));
  });
}

function isTransposedFully(song: ParsedSong): boolean {
  const listRoots = (transpose: number): number[] =>
    listSymbols(displaySong(song, { transpose }).lines)
      .flatMap((symbol) => parseChord(symbol, song.notation) ?? [])
      .map((chord) => (getPitchClass(chord.root) - transpose + 12) % 12);
  const writtenRoots = listRoots(0);
  return range(1, 12).every((transpose) => isEqual(listRoots(transpose), writtenRoots));
}

function printResult(
  name: string,
  passCount: number,
  totalCount: number,
  failures: string[],
): void {
  if (totalCount === 0) return;
  console.log(
    `  ${name}: ${passCount}/${totalCount} (${((100 * passCount) / totalCount).toFixed(2)}%)`,
  );
  if (failures.length > 0) console.log(`    ${failures.join(', ')}`);
}

function measureCharts(directory: string): void {
  const files = readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((path) => path.includes('.') && statSync(join(directory, path)).isFile())
    .map((path) => ({ path, text: decodeText(readFileSync(join(directory, path))) }));
  for (const [name, check] of Object.entries(CHECKS)) {
    const results = files.map(({ text }) => check(text));
    const failures = files.filter((_file, index) => results[index] === false);
    const passCount = results.filter(Boolean).length;
    printResult(
      name,
      passCount,
      passCount + failures.length,
      failures.map((file) => file.path),
    );
  }
}

function measureSymbols(path: string): void {
  const symbols = readFileSync(path, 'utf8')
    .split('\n')
    .map((row) => row.split('\t'))
    .filter((columns) => columns[3] === 'letter' || columns[3] === 'solfege')
    .map(([text = '', count]) => ({ text, count: Number(count) }));
  const totalCount = sumBy(symbols, (symbol) => symbol.count);
  const checks = { 'Parsed as one chord': parseChord, Transposable: isKnownChord };
  for (const [name, check] of Object.entries(checks)) {
    const failures = symbols.filter((symbol) => !check(symbol.text));
    const passCount = totalCount - sumBy(failures, (symbol) => symbol.count);
    printResult(
      name,
      passCount,
      totalCount,
      failures.map((symbol) => symbol.text),
    );
  }
}

const paths = process.argv.slice(2);
if (paths.length === 0) {
  console.error('Usage: npx tsx scripts/measureCorpus.ts <directory or symbols.tsv>...');
  process.exit(2);
}
for (const path of paths) {
  console.log(path);
  if (path.endsWith('.tsv')) measureSymbols(path);
  else measureCharts(path);
}
