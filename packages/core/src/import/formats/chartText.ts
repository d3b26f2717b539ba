import { decodeHTMLStrict } from 'entities';

import { parseSong, type ParseSongOptions, splitSongs } from '../../chart/parseSongs';
import { getFileTitle } from '../fileNames';
import { ImportError } from '../importError';
import type { ImportResult } from '../importResult';

/** Imports ChordPro, OnSong or chords-over-lyrics text, which can have several songs. */
export function importChartText(fileName: string, text: string): ImportResult {
  // A chart that was saved from a web page can have its `&nbsp;` and `&#39;`.
  const sections = splitSongs(decodeHTMLStrict(text));
  if (sections.length === 0) throw new ImportError('This file is empty.');

  const options: ParseSongOptions = {
    fallbackTitle: getFileTitle(fileName),
    hasSoundingChords: /\.onsong$/i.test(fileName),
  };
  return {
    tasks: sections.map(({ songText, firstLineIndex }) => ({
      name: sections.length > 1 ? `${fileName}, line ${firstLineIndex + 1}` : fileName,
      expectedCounts: { songs: 1 },
      readResult: () => ({ songs: [parseSong(songText, options)] }),
    })),
  };
}
