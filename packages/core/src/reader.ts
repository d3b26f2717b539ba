/** What displaying a chart needs. Metro keeps all of a barrel, so the share page imports this one. */
export * from './chart';
export * from './chords';
export * from './layout';
export { formatSongCount } from './setlists/totals';
