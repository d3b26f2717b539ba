import type { LineAnchor, Point, Rect } from '../layout';

export const INK_COLORS = ['red', 'amber', 'green', 'blue'] as const;
export const MARK_KINDS = ['pen', 'highlighter', 'stamp'] as const;
export const STAMP_TYPES = ['stop', 'rit', 'repeat', 'fermata'] as const;

export type InkColor = (typeof INK_COLORS)[number];
export type MarkKind = (typeof MARK_KINDS)[number];
export type StampType = (typeof STAMP_TYPES)[number];

/** One stroke or stamp, in page coordinates. */
export interface Mark {
  id: string;
  kind: MarkKind;
  /** Null unless `kind` is `stamp`. */
  stampType: StampType | null;
  color: InkColor;
  /** A stamp has one point, its center. */
  points: Point[];
}

/** What finds a reading line again after the chart was edited. */
export interface LineIdentity {
  lineIndex: number;
  lineHash: string;
  /** Shown for an orphan, whose line no longer exists. */
  lineText: string;
  /** The line's index among those with its hash, such as the repeats of a chorus. */
  occurrenceIndex: number;
  occurrenceCount: number;
}

/** A mark as it is stored, independent of any layout. */
export interface Annotation extends Mark, LineIdentity, LineAnchor {
  /** Normalized to `lineBox`: from 0 to 1 within it. */
  points: Point[];
  /** The box of the unwrapped line, in em and relative to the anchor character's center. */
  lineBox: Rect;
}
