import type { DisplayedSong } from '../chart';

/** A song as its reader sees it. */
export interface ExportSong {
  title: string;
  artist: string | null;
  tempo: number | null;
  timeSig: string;
  durationSeconds: number | null;
  tags: string[];
  display: DisplayedSong;
  lyricsOnly: boolean;
  /** The note of a setlist entry. */
  note: string | null;
}

/** One song, or a setlist's songs in order. */
export interface ExportDocument {
  title: string;
  /** A setlist's date and length. */
  subtitle: string | null;
  songs: ExportSong[];
}
