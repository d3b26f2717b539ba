import { compact } from 'es-toolkit';

import type { DisplayedSong } from '../chart';
import { formatKey } from '../chords';
import type { ExportSong } from './types';

export function formatSoundingKey({ soundingKey, chart }: DisplayedSong): string | null {
  return soundingKey && formatKey(soundingKey, chart.notation);
}

/** Returns the line under a printed title, in a form that Import reads back. */
export function formatSongDetails({ display, lyricsOnly, tempo, timeSig }: ExportSong): string {
  const keyName = formatSoundingKey(display);
  return compact([
    keyName && `Key: ${keyName}`,
    !lyricsOnly && display.capoLabel,
    tempo && `Tempo: ${tempo} bpm`,
    `Time: ${timeSig}`,
  ]).join(' | ');
}
