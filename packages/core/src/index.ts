export * from './chart';
export * from './chords';
export * from './library';
