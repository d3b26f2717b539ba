import { displaySong, type ReaderPreference } from '../../chart';
import type { ExportDocument, ExportSong } from '../types';

export const SWEDISH_LINE = '[G]Blå sjö och gröna [C]ängar där vi går på vä[D]gen hem';
export const UNSAFE_TITLE = '<script>alert("1")</script> & {key: C}\n\u0000\u000b\ud800';

const BODY = `{copyright: 2026 Harbor Songs}
{meta: ccli 1234567}
{start_of_verse: Verse 1}
${SWEDISH_LINE}
[Em]Down the river [D/F#]road we go
{end_of_verse}
{start_of_grid: Outro}
|: G . | C . :|
{end_of_grid}`;

type SongInput = Partial<ExportSong> & {
  body?: string;
  preference?: Partial<ReaderPreference>;
  keyOverride?: string;
};

export function createSong({
  body = BODY,
  preference,
  keyOverride,
  ...fields
}: SongInput = {}): ExportSong {
  return {
    title: 'Blå sjö',
    artist: 'Traditional',
    tempo: 96,
    timeSig: '3/4',
    durationSeconds: 210,
    tags: ['folk'],
    display: displaySong({ body, originalKey: 'G', notation: 'letter' }, preference, keyOverride),
    lyricsOnly: false,
    note: null,
    ...fields,
  };
}

export function createDocument(...songs: SongInput[]): ExportDocument {
  return { title: songs[0]?.title ?? 'Friday', subtitle: null, songs: songs.map(createSong) };
}
