/**
 * Measures how many chords of converted sheets are on the right word. The argument is a directory
 * of PDFs and images, each with its ChordPro source beside it under the same name.
 *
 *   --ocr              recognize PDFs with the server's OCR code, ignoring their text layer
 *   --cache <dir>      reuse OCR results from this directory
 *   --output <dir>     write each converted chart, followed by its missed chords
 */
import { execFileSync } from 'node:child_process';
import { existsSync, globSync, readFileSync, writeFileSync } from 'node:fs';
import { basename, join, resolve } from 'node:path';
import { parseArgs } from 'node:util';

import { findChordRanges, parseChordPro, parseSongs, type Segment } from '@standlight/core';
import {
  convertOcrPagesToChart,
  convertPagesToChart,
  type DocumentChart,
  type PositionedPage,
} from '@standlight/core/import';
import { diffArrays } from 'diff';
import { sumBy } from 'es-toolkit';
import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';

import { readPdfWords } from '@/services/pdf/readPdfWords';

/** A chord, and the index in the song's letters of the first letter at or after it. */
interface Anchor {
  symbol: string;
  letterIndex: number;
  /** Whether no letter follows the chord in its line. */
  isTrailing: boolean;
}

interface AnchoredLyrics {
  letters: string[];
  /** The index of the word that each letter is in. */
  wordIndexes: number[];
  anchors: Anchor[];
}

interface Comparison {
  chordCount: number;
  missedChords: string[];
  extraChords: string[];
}

const CONTEXT_LENGTH = 4;

const { values: options, positionals } = parseArgs({
  allowPositionals: true,
  options: { ocr: { type: 'boolean' }, cache: { type: 'string' }, output: { type: 'string' } },
});

async function convertSheet(path: string): Promise<DocumentChart> {
  if (options.ocr || !path.endsWith('.pdf')) return convertOcrPagesToChart(recognizeSheet(path));
  const task = getDocument({ data: new Uint8Array(readFileSync(path)), verbosity: 0 });
  const pages = await readPdfWords(await task.promise);
  await task.destroy();
  return convertPagesToChart(pages);
}

function recognizeSheet(path: string): PositionedPage[] {
  const cachePath = options.cache && join(options.cache, `${basename(path)}.json`);
  const command = ['-C', 'server', 'run', 'python', '-m', 'standlight.ocr.recognition'];
  const json =
    cachePath && existsSync(cachePath)
      ? readFileSync(cachePath, 'utf8')
      : execFileSync('poetry', [...command, resolve(path)], { encoding: 'utf8' });
  if (cachePath) writeFileSync(cachePath, json);
  return (JSON.parse(json) as { pages: PositionedPage[] }).pages;
}

function listSegmentLines(chordPro: string): Segment[][] {
  return parseChordPro(chordPro).lines.map((line) => {
    if (line.type === 'lyric') return line.segments;
    const ranges = line.type === 'chords' ? findChordRanges(line.text, 'chordsOverLyrics') : [];
    return ranges.map(({ symbol }) => ({ chord: symbol, annotation: null, lyric: '' }));
  });
}

function anchorLyrics(chordPro: string): AnchoredLyrics {
  const result: AnchoredLyrics = { letters: [], wordIndexes: [], anchors: [] };
  let wordIndex = 0;
  for (const segments of listSegmentLines(chordPro)) {
    const anchors = segments.flatMap(({ chord, lyric }) => {
      const letterIndex = result.letters.length;
      for (const character of lyric.toLowerCase().match(/\p{L}|\s/gu) ?? []) {
        if (character.trim() === '') wordIndex += 1;
        else result.wordIndexes[result.letters.push(character) - 1] = wordIndex;
      }
      const symbols = chord?.match(/[^\s|]*\p{L}[^\s|]*/gu) ?? [];
      return symbols.map((symbol) => ({ symbol, letterIndex }));
    });
    for (const anchor of anchors) {
      result.anchors.push({ ...anchor, isTrailing: anchor.letterIndex === result.letters.length });
    }
    wordIndex += 1;
  }
  return result;
}

/** Maps each letter of `actual` to the index of the same letter in `expected`. */
function alignLetters(expected: string[], actual: string[]): number[] {
  // With the letters that follow it, a letter cannot match one in a printed remark by chance.
  const addContext = (letters: string[]): string[] =>
    letters.map((_letter, index) => letters.slice(index, index + CONTEXT_LENGTH).join(''));
  const indexes: number[] = [];
  let expectedIndex = 0;
  let removedCount = 0;
  for (const { added, removed, count } of diffArrays(addContext(expected), addContext(actual))) {
    for (let offset = 0; offset < count && !removed; offset += 1) {
      indexes.push(expectedIndex + (added ? Math.min(0, offset - removedCount) : offset));
    }
    removedCount = removed ? count : 0;
    if (!added) expectedIndex += count;
  }
  return [...indexes, expected.length];
}

/** Compares the two songs as sequences of chord symbols with the source's word index. */
function compareChords(source: string, converted: string): Comparison {
  const [expected, actual] = [anchorLyrics(source), anchorLyrics(converted)];
  const expectedIndexes = alignLetters(expected.letters, actual.letters);
  const formatAnchor = ({ symbol, letterIndex, isTrailing }: Anchor): string => {
    const wordIndex = expected.wordIndexes[letterIndex] ?? -1;
    const word = expected.letters.filter((_, index) => expected.wordIndexes[index] === wordIndex);
    return `${symbol} ${isTrailing ? 'before' : 'on'} word ${wordIndex} (${word.join('')})`;
  };
  const changes = diffArrays(
    expected.anchors.map(formatAnchor),
    actual.anchors.map((anchor) =>
      formatAnchor({ ...anchor, letterIndex: expectedIndexes[anchor.letterIndex] ?? -1 }),
    ),
  );
  return {
    chordCount: expected.anchors.length,
    missedChords: changes.flatMap((change) => (change.removed ? change.value : [])),
    extraChords: changes.flatMap((change) => (change.added ? change.value : [])),
  };
}

function formatScore(name: string, results: Comparison[]): string {
  const chordCount = sumBy(results, (result) => result.chordCount);
  const correctCount = chordCount - sumBy(results, (result) => result.missedChords.length);
  const extraCount = sumBy(results, (result) => result.extraChords.length);
  const percentage = ((100 * correctCount) / chordCount).toFixed(1).padStart(5);
  return `${percentage}%  ${correctCount}/${chordCount}, ${extraCount} wrong or extra  ${name}`;
}

async function measureDirectory(directory: string): Promise<void> {
  const results = [];
  for (const path of globSync(join(directory, '**/*.{pdf,png,jpg}')).sort()) {
    const [sourcePath] = globSync(path.replace(/\.\w+$/, '.{cho,chordpro}'));
    if (!sourcePath) continue;
    const { title, text } = await convertSheet(path);
    const songs = parseSongs(text, { fallbackTitle: title });
    const body = songs.map((song) => song.body).join('\n');
    const result = compareChords(readFileSync(sourcePath, 'utf8'), body);
    results.push(result);
    console.log(
      formatScore(`${basename(path)}: ${songs.map((song) => song.title).join(', ')}`, [result]),
    );
    if (options.output) {
      const report = `Missed: ${result.missedChords.join(', ')}\nExtra: ${result.extraChords.join(', ')}`;
      writeFileSync(join(options.output, `${basename(path)}.txt`), `${text}\n\n${report}\n`);
    }
  }
  console.log(formatScore(`all of ${directory}`, results));
}

if (!positionals[0]) throw new Error('Usage: measureDocuments.ts [options] <directory>');
void measureDirectory(positionals[0]);
