export * from './chords';
export * from './library';
