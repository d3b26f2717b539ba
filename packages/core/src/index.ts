/** Loaded at the app's start and by the share page. Code with a large dependency has its own entry. */
export * from './annotations';
export * from './attachments';
export * from './bands';
export * from './chart';
export * from './chords';
export * from './follow';
export * from './layout';
export * from './library';
export * from './play';
export * from './setlists';
