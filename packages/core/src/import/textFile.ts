import { trimEnd, upperFirst } from 'es-toolkit';

import {
  parseSong,
  type ParseSongOptions,
  SongTooLargeError,
  splitSongs,
} from '../chart/parseSongs';
import { decodeText } from './decodeText';
import { createImportResult, type ImportResult } from './importResult';

const BINARY_SAMPLE_LENGTH = 2000;
const MAX_CONTROL_RATIO = 0.05;
const SWAPPED_BYTE_ORDER_MARK = '\ufffe';
const OTHER_FORMAT_START =
  /^\s{0,20}(?:%PDF-|\{\\rtf|<\?xml|<!doctype|<html|\[?\s{0,20}\{\s{0,20}")/i;

/** Imports a ChordPro, OnSong or chords-over-lyrics file, whatever its extension. */
export function importTextFile(fileName: string, bytes: Uint8Array): ImportResult {
  const text = decodeText(bytes);
  const songs = splitSongs(text);
  const problem = songs.length === 0 ? 'This file is empty.' : findFormatProblem(text);
  if (problem) return createImportResult({ errors: [`${fileName}: ${problem}`] });

  const options: ParseSongOptions = {
    fallbackTitle: getFileTitle(fileName),
    hasSoundingChords: /\.onsong$/i.test(fileName),
  };
  const result = createImportResult();
  for (const { songText, firstLineIndex } of songs) {
    try {
      result.songs.push({ ...parseSong(songText, options), sourceId: String(firstLineIndex) });
    } catch (error) {
      if (!(error instanceof SongTooLargeError)) throw error;
      const location = songs.length > 1 ? `${fileName}, line ${firstLineIndex + 1}` : fileName;
      result.errors.push(`${location}: ${error.message}`);
    }
  }
  return result;
}

function findFormatProblem(text: string): string | null {
  if (text.startsWith(SWAPPED_BYTE_ORDER_MARK)) {
    return 'This file is in big-endian UTF-16. Save it as UTF-8 and import it again.';
  }
  const isOtherFormat = OTHER_FORMAT_START.test(text) || isBinary(text);
  return isOtherFormat ? 'This is not a chord chart. Save it as plain text or ChordPro.' : null;
}

/** A text file can end in NUL padding or have a stray control character, but not many. */
function isBinary(text: string): boolean {
  const sample = trimEnd(text, '\0').slice(0, BINARY_SAMPLE_LENGTH);
  const controlCount = sample.match(/[^\P{Cc}\s]/gu)?.length ?? 0;
  return controlCount > sample.length * MAX_CONTROL_RATIO;
}

/** Turns `songs/river-road.cho` into `River road`. */
export function getFileTitle(fileName: string): string {
  const baseName = (fileName.split(/[/\\]/).at(-1) ?? '').replace(/\.[a-z][a-z\d]{0,9}$/i, '');
  const title = baseName.replace(baseName.includes(' ') ? /_/g : /[-_]+/g, ' ').trim();
  return upperFirst(title.normalize('NFC')) || 'Untitled';
}
