import {
  displaySong,
  getChordDefinitions,
  listChords,
  marksMinorByLowercase,
  type ReadingLine,
} from '@standlight/core';
import { useMemo } from 'react';

import type { DiagramStripProps } from '@/components/chart/DiagramStrip';
import { useSettings } from '@/features/settings/SettingsProvider';

import type { SongReading } from './songReading';

export interface SongDiagrams extends DiagramStripProps {
  /** The displayed lines with chord names, also while the reader sees Nashville numbers. */
  letterLines: ReadingLine[];
}

/** Returns the shapes that the reader plays, for their instrument, capo and handedness. */
export function useSongDiagrams({ song, display, preference }: SongReading): SongDiagrams {
  const isLeftHanded = useSettings().leftHanded;
  const { instrument, nashville } = preference;
  return useMemo(() => {
    const { chart, lines } = nashville
      ? displaySong(song, { capo: display.capo }, display.soundingKey)
      : display;
    const chords = listChords(lines);
    return {
      letterLines: lines,
      chords,
      options: {
        instrument,
        isLeftHanded,
        definitions: getChordDefinitions(chart),
        notation: song.notation,
        isCaseSignificant: marksMinorByLowercase(chords),
      },
    };
  }, [song, display, instrument, nashville, isLeftHanded]);
}
