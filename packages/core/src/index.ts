export * from './annotations';
export * from './chart';
export * from './chords';
export * from './editing';
export * from './layout';
export * from './library';
export * from './play';
export * from './setlists';
