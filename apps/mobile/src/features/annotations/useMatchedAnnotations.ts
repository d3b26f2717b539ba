import {
  type Annotation,
  identifyLines,
  matchAnnotations,
  type MatchedAnnotations,
} from '@standlight/core';
import { useMemo } from 'react';

import { listAnnotations } from '@/db/repositories/annotations';
import { annotations, type Song } from '@/db/schema';
import { type LiveQuery, useLiveQuery } from '@/db/useLiveQuery';

const NO_ANNOTATIONS: MatchedAnnotations = { matched: [], orphaned: [] };

export function buildAnnotationsQuery(songId: string): LiveQuery<Annotation[]> {
  return {
    queryKey: ['annotations', songId],
    tables: [annotations],
    readData: (reader) => listAnnotations(reader, songId),
  };
}

/** Matching writes nothing, so an orphan returns to its line if the text is restored. */
export function useMatchedAnnotations({
  id,
  body,
  notation,
}: Pick<Song, 'id' | 'body' | 'notation'>): MatchedAnnotations {
  const { data } = useLiveQuery(buildAnnotationsQuery(id));
  return useMemo(
    () =>
      data?.length ? matchAnnotations(data, identifyLines({ body, notation })) : NO_ANNOTATIONS,
    [data, body, notation],
  );
}
