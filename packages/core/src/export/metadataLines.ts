import { createDirective } from '../chart';
import type { ExportSong } from './types';

type Field = [name: string, value: string | number | null];
type SongMetadata = Pick<
  ExportSong,
  'title' | 'artist' | 'tempo' | 'timeSig' | 'durationSeconds' | 'tags'
>;

/** Returns the ChordPro directives for a song's fields. Without `keyName`, the key is left out. */
export function formatMetadataLines(song: SongMetadata, keyName: string | null = null): string[] {
  return formatDirectives([
    ['title', song.title],
    ['artist', song.artist],
    ['key', keyName],
    ['tempo', song.tempo],
    ['time', song.timeSig],
    ['duration', song.durationSeconds],
    ...song.tags.map((tag): Field => ['tag', tag]),
  ]);
}

export function formatDirectives(fields: Field[]): string[] {
  return fields
    .filter(([, value]) => value)
    .map(
      ([name, value]) => createDirective(name, String(value).replace(/[\s\p{Cc}]+/gu, ' ')).text,
    );
}
