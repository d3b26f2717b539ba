export * from './autoScroll';
export * from './clickTrack';
export * from './metronome';
export * from './navigation';
export * from './pedal';
