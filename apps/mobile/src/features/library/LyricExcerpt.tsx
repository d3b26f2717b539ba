import { extractLyrics, findLyricExcerpt } from '@standlight/core';
import type { ReactNode } from 'react';

import { Text } from '@/components/Text';
import { findSong } from '@/db/repositories/songs';
import { songs } from '@/db/schema';
import { useLiveQuery } from '@/db/useLiveQuery';

const NO_BREAK_SPACE = '\u00a0';

/** The lyric line that a search matched. The catalog has only normalized text, so it reads the song. */
export function LyricExcerpt({ songId, query }: { songId: string; query: string }): ReactNode {
  const { data: lyrics = '' } = useLiveQuery({
    queryKey: ['songLyrics', songId],
    tables: [songs],
    readData: async (reader) => extractLyrics((await findSong(reader, songId))?.body ?? ''),
  });
  const excerpt = findLyricExcerpt(lyrics, query);
  return (
    <Text variant="metadata" color="textSecondary" numberOfLines={1}>
      {excerpt?.prefix}
      <Text variant="control" color="accent">
        {excerpt?.match ?? NO_BREAK_SPACE}
      </Text>
      {excerpt?.suffix}
    </Text>
  );
}
