export * from './chordShapes';
export { type Barre, MUTED } from './voicing';
