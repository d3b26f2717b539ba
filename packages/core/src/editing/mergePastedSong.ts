import type { ParsedSong } from '../chart';
import { readTags } from '../chart/songFields';
import { EMPTY_SONG_FIELDS, type SongFields } from './songForm';

/** Takes the chart from `pastedSong`, and each detail that `song` does not have yet. */
export function mergePastedSong(song: SongFields, pastedSong: ParsedSong): SongFields {
  return {
    body: pastedSong.body,
    notation: pastedSong.notation,
    originalKey: pastedSong.originalKey ?? song.originalKey,
    title: song.title || pastedSong.title,
    artist: song.artist ?? pastedSong.artist,
    tempo: song.tempo ?? pastedSong.tempo,
    timeSig: song.timeSig === EMPTY_SONG_FIELDS.timeSig ? pastedSong.timeSig : song.timeSig,
    durationSeconds: song.durationSeconds ?? pastedSong.durationSeconds,
    scrollSecondsPerScreen: song.scrollSecondsPerScreen,
    folderId: song.folderId,
    tags: readTags([...song.tags, ...pastedSong.tags]),
  };
}
