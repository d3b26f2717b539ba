import { compact, groupBy } from 'es-toolkit';

import {
  createDirective,
  detectSoundingKey,
  type DisplayedSong,
  formatChordPro,
  formatLyricsOnly,
  getCredits,
  type ReadingLine,
} from '../chart';
import { isDirective } from '../chart/directives';
import { formatKey } from '../chords';
import { removeInstrumentalLines } from '../layout/items';
import { formatDirectives, formatMetadataLines } from './metadataLines';
import { formatSoundingKey } from './songDetails';
import type { ExportDocument, ExportSong } from './types';

export function createChordProText({ songs }: ExportDocument): string {
  return `${songs.map(formatSong).join('\n\n{new_song}\n')}\n`;
}

function formatSong(song: ExportSong): string {
  const body = song.lyricsOnly ? formatLyricsOnlyBody(song) : formatBody(song.display);
  return [...formatMetadataLines(song), body].join('\n').trimEnd();
}

function formatBody({ chart, soundingKey }: DisplayedSong): string {
  // A `{new_song}` that was typed into the body would split the song on import.
  const lines = chart.lines.filter((line) => !isDirective(line, 'new_song'));
  // Under a capo, Import reads the leading `{key}` as whichever of the two keys fits the chords.
  if (soundingKey && detectSoundingKey(chart) !== soundingKey) {
    lines[0] = createDirective('key', formatKey(soundingKey, chart.notation));
  }
  return formatChordPro({ ...chart, lines });
}

function formatLyricsOnlyBody({ display }: ExportSong): string {
  const { copyright, ccliNumber } = getCredits(display.chart);
  const header = formatDirectives([
    ['key', formatSoundingKey(display)],
    ['copyright', copyright],
    ['ccli', ccliNumber],
  ]);
  const sections = groupBy(removeInstrumentalLines(display.lines), (line) => line.sectionIndex);
  return compact([header.join('\n'), ...Object.values(sections).map(formatSection)]).join('\n\n');
}

function formatSection(lines: ReadingLine[]): string {
  const [label, ...contentLines] = lines;
  if (label?.type !== 'label' || contentLines.length === 0) return lines.map(formatLine).join('\n');
  const { sectionKind } = label;
  const blockName = sectionKind === 'chorus' || sectionKind === 'bridge' ? sectionKind : 'verse';
  return [
    createDirective(`start_of_${blockName}`, label.text).text,
    ...contentLines.map(formatLine),
    createDirective(`end_of_${blockName}`).text,
  ].join('\n');
}

function formatLine(line: ReadingLine): string {
  if (line.type === 'lyric') return formatLyricsOnly(line.segments);
  const isText = line.type === 'label' || line.type === 'comment';
  return isText ? createDirective('comment', line.text).text : '';
}
