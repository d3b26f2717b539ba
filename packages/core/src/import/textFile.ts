import { upperFirst } from 'es-toolkit';

import {
  parseSong,
  type ParseSongOptions,
  SongTooLargeError,
  splitSongs,
} from '../chart/parseSongs';
import { decodeText } from './decodeText';
import { createImportResult, type ImportResult } from './importResult';

const OTHER_FORMAT_START =
  /^\s{0,20}(?:%PDF-|\{\\rtf|<\?xml|<!doctype|<html|\[?\s{0,20}\{\s{0,20}")/i;

/** Imports a ChordPro, OnSong or chords-over-lyrics file, whatever its extension. */
export function importTextFile(fileName: string, bytes: Uint8Array): ImportResult {
  const text = decodeText(bytes);
  if (OTHER_FORMAT_START.test(text) || /\0[^\0]/.test(text)) {
    const error = `${fileName}: This is not a chord chart. Save it as plain text or ChordPro.`;
    return createImportResult({ errors: [error] });
  }
  const songs = splitSongs(text);
  if (songs.length === 0)
    return createImportResult({ errors: [`${fileName}: This file is empty.`] });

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

/** Turns `songs/river-road.cho` into `River road`. */
export function getFileTitle(fileName: string): string {
  const baseName = (fileName.split(/[/\\]/).at(-1) ?? '').replace(/\.[a-z][a-z\d]{0,9}$/i, '');
  const title = baseName.replace(baseName.includes(' ') ? /_/g : /[-_]+/g, ' ').trim();
  return upperFirst(title.normalize('NFC')) || 'Untitled';
}
