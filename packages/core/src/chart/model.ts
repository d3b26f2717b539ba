import type { Notation } from '../chords';

/** A run of lyric with the chord or annotation, at most one, that is shown above its start. */
export interface Segment {
  /** As written. It can also be `N.C.`, a Nashville number, several chords or an unknown chord. */
  chord: string | null;
  /** Text that is shown like a chord but is none, such as `rit.` */
  annotation: string | null;
  lyric: string;
}

export interface DirectiveLine {
  type: 'directive';
  /** The lowercase long name without a selector: `comment` for `{C-guitar: ...}`. */
  name: string;
  value: string;
  /** The whole line as written. */
  text: string;
}

/** One line of ChordPro source. */
export type ChartLine =
  | DirectiveLine
  | { type: 'lyric'; segments: Segment[] }
  /** Chords without brackets: a line of a grid, or a chord line typed into ChordPro. */
  | { type: 'chords'; text: string }
  | { type: 'tab'; text: string }
  /** A `#` comment, or a line of an embedded format such as ABC. */
  | { type: 'hidden'; text: string }
  | { type: 'blank'; text: string };

export interface Chart {
  lines: ChartLine[];
  notation: Notation;
}

export type SectionKind =
  'verse' | 'prechorus' | 'chorus' | 'bridge' | 'intro' | 'instrumental' | 'outro' | 'other';

export interface GridCell {
  /** A chord, or a beat mark, repeat sign or remark: `.`, `/`, `%`, `(stop)`. */
  text: string;
  isChord: boolean;
}

export interface GridBar {
  cells: GridCell[];
  startsRepeat: boolean;
  endsRepeat: boolean;
  /** The number of a first or second ending that starts at this bar. */
  volta: string | null;
}

export interface Grid {
  /** Text before the first bar; empty if there is none. */
  prefix: string;
  bars: GridBar[];
  /** Text after the last bar, such as `x2`; empty if there is none. */
  suffix: string;
}

export type LineContent =
  | { type: 'label'; text: string }
  | { type: 'lyric'; segments: Segment[] }
  | ({ type: 'grid' } & Grid)
  | { type: 'tab'; text: string }
  | { type: 'comment'; text: string }
  | { type: 'blank' };

/** One line as a musician reads it: `{chorus}` is expanded, and directives and markup are gone. */
export type ReadingLine = LineContent & {
  /** The index among the chart's reading lines. Key, capo and Nashville numbers do not change it. */
  lineIndex: number;
  /** Shared by the consecutive lines of one section or unlabeled paragraph; ascends from 0. */
  sectionIndex: number;
  sectionKind: SectionKind;
};

/** A fingering from a `{define}` directive. */
export interface ChordDefinition {
  name: string;
  /** The selector of `{define-ukulele}`; null if the definition names no instrument. */
  instrument: string | null;
  /** The fret that a value of 1 in `frets` stands for; at least 1. */
  baseFret: number;
  /** One value per string, lowest first: -1 is muted and 0 is open. */
  frets: number[];
  /** One value per string, 0 for no finger; empty if the definition gives none. */
  fingers: number[];
}
