export {
  type Chord,
  type ChordQuality,
  getChordQuality,
  isNoChord,
  marksMinorByLowercase,
  parseChord,
} from './chord';
export * from './key';
export { inferKey } from './keyInference';
export * from './notationDetection';
export * from './note';
export { isKnownChord } from './tokens';
export * from './transposeChord';
