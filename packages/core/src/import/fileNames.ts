import { upperFirst } from 'es-toolkit';

export function getBaseName(path: string): string {
  return (path.split(/[/\\]/).at(-1) ?? '').normalize('NFC');
}

/** Turns `songs/river-road.cho` into `River road`. */
export function getFileTitle(path: string): string {
  const stem = getBaseName(path).replace(/\.[a-z][a-z\d]{0,9}$/i, '');
  const title = stem.replace(stem.includes(' ') ? /_/g : /[-_]+/g, ' ').trim();
  return upperFirst(title) || 'Untitled';
}
