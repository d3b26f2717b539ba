import type { ReactNode } from 'react';

import { DiagramStrip } from '@/components/chart/DiagramStrip';

import type { SongReading } from './songReading';
import { useSongDiagrams } from './useSongDiagrams';

/** The song's chord diagrams, which lyrics-only hides. */
export function SongDiagramStrip({ reading }: { reading: SongReading }): ReactNode {
  const { chords, options } = useSongDiagrams(reading);
  return !reading.preference.lyricsOnly && <DiagramStrip chords={chords} options={options} />;
}
