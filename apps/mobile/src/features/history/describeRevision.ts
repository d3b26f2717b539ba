import { formatCount } from '@standlight/core';
import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';
import { compact, difference } from 'es-toolkit';

import type { Song } from '@/db/schema';

import type { Revision } from './useRevisions';

export function formatEditTime(time: number): string {
  const clockTime = format(time, 'p');
  if (isToday(time)) return `Today, ${clockTime}`;
  if (isYesterday(time)) return `Yesterday, ${clockTime}`;
  return `${format(time, isThisYear(time) ? 'MMM d' : 'MMM d, yyyy')}, ${clockTime}`;
}

/** Names the author, and says how `revision` relates to the song's current chart. */
export function describeRevision(revision: Revision, song: Song): string {
  const conflictNote = revision.reason === 'conflict' && 'Overlapped with another edit';
  return compact([revision.authorName, describeDifference(revision, song), conflictNote]).join(
    ' · ',
  );
}

function describeDifference(revision: Revision, song: Song): string {
  if (revision.body === song.body) return 'Same text as now';
  const revisionLines = revision.body.split('\n');
  const currentLines = song.body.split('\n');
  const lineCount = Math.max(
    difference(revisionLines, currentLines).length,
    difference(currentLines, revisionLines).length,
  );
  if (lineCount === 0) return 'Lines rearranged';
  return formatCount(lineCount, 'line differs', 'lines differ');
}
