import type { Key } from '../chords';
import { normalizeSearchText } from '../library/searchText';
import { removeDuplicateSuffix } from './uniqueTitles';

export interface LibrarySong {
  id: string;
  title: string;
  artist: string | null;
  originalKey: Key | null;
  transpose: number | null;
}

/** A name made of symbols alone has no search text, so it is compared as written. */
function normalizeName(name: string): string {
  return normalizeSearchText(name.replaceAll('&', ' and ')).replace(/^the /, '') || name;
}

/** Finds the song that a setlist row names, ignoring case, accents and punctuation. */
export class SongIndex {
  private readonly songsByTitle = new Map<string, Map<string, LibrarySong>>();

  constructor(songs: LibrarySong[]) {
    for (const song of songs) this.addSong(song);
    for (const song of songs) {
      const baseTitle = removeDuplicateSuffix(song.title);
      if (baseTitle !== song.title) this.addSong({ ...song, title: baseTitle });
    }
  }

  /** Of two songs with one title and artist, the first that was added is found. */
  addSong(song: LibrarySong): void {
    const title = normalizeName(song.title);
    const artist = normalizeName(song.artist ?? '');
    const songByArtist = this.songsByTitle.get(title) ?? new Map<string, LibrarySong>();
    if (!songByArtist.has(artist)) songByArtist.set(artist, song);
    this.songsByTitle.set(title, songByArtist);
  }

  /** A missing artist, on either side, matches any artist. */
  findSong({ title, artist }: Pick<LibrarySong, 'title' | 'artist'>): LibrarySong | undefined {
    const songByArtist = this.songsByTitle.get(normalizeName(title));
    const song = songByArtist?.get(normalizeName(artist ?? '')) ?? songByArtist?.get('');
    return song ?? (artist ? undefined : songByArtist?.values().next().value);
  }
}
