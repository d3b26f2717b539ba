import { extractLyrics, findLyricExcerpt } from '@standlight/core';
import { memo, type ReactNode, useDeferredValue } from 'react';

import { Text } from '@/components/Text';
import { findSong } from '@/db/repositories/songs';
import { songs } from '@/db/schema';
import { useLiveQuery } from '@/db/useLiveQuery';

const NO_BREAK_SPACE = '\u00a0';

interface LyricExcerptProps {
  songId: string;
  query: string;
}

/** The lyric line that a search matched. It follows in a background render, after the titles. */
export function LyricExcerpt(props: LyricExcerptProps): ReactNode {
  const deferredProps = useDeferredValue<LyricExcerptProps | null>(props, null);
  return (
    <Text variant="metadata" color="textSecondary" numberOfLines={1}>
      {deferredProps?.songId === props.songId ? <MatchedLine {...deferredProps} /> : NO_BREAK_SPACE}
    </Text>
  );
}

/** The catalog has only normalized text, so it reads the song. */
const MatchedLine = memo(function MatchedLine({ songId, query }: LyricExcerptProps): ReactNode {
  const { data: lyrics = '' } = useLiveQuery({
    queryKey: ['songLyrics', songId],
    tables: [songs],
    readData: async (reader) => extractLyrics((await findSong(reader, songId))?.body ?? ''),
  });
  const excerpt = findLyricExcerpt(lyrics, query);
  return (
    <>
      {excerpt?.prefix}
      <Text variant="control" color="accent">
        {excerpt?.match ?? NO_BREAK_SPACE}
      </Text>
      {excerpt?.suffix}
    </>
  );
});
