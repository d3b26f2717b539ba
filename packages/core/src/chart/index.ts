export * from './chordDefinitions';
export { formatChordPro, parseChordPro } from './chordPro';
export * from './chordRanges';
export { listChords } from './chordSymbols';
export {
  type ClassifiedLine,
  classifyLines,
  type LineKind,
  type LineOverrides,
} from './classifyLines';
export { createDirective } from './directives';
export * from './displaySong';
export * from './formatChordsOverLyrics';
export * from './lyricsOnly';
export {
  type Credits,
  detectSoundingKey,
  formatCreditLines,
  getCredits,
  getSourceCapo,
} from './metadata';
export * from './model';
export * from './parseChordsOverLyrics';
export {
  type ParsedSong,
  parseSong,
  type ParseSongOptions,
  parseSongs,
  SongTooLargeError,
} from './parseSongs';
export * from './readingLines';
export { transposeChart } from './transposeChart';
