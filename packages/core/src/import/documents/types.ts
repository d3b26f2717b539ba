/** A word, a part of one or several on one baseline, in any unit. */
export interface PositionedWord {
  text: string;
  x: number;
  /** The top edge. The baseline is at `y + height`. */
  y: number;
  width: number;
  /** The font size. */
  height: number;
  isMonospace?: boolean;
  /** Set where the file's structure marks the text as a top-level heading. */
  isHeading?: boolean;
}

/** A page with its origin at the top left. The order of `words` has no meaning. */
export interface PositionedPage {
  width: number;
  height: number;
  words: PositionedWord[];
}

export interface DocumentChart {
  /** Empty if the document shows none. */
  title: string;
  /** Chords over lyrics, starting with the title line. Empty if the document has no text. */
  text: string;
}
