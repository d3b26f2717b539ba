import { MAX_TITLE_LENGTH } from '@standlight/core';
import { pick } from 'es-toolkit';

import type { Transaction } from '@/db/database';
import { insertEntities } from '@/db/entityWrites';
import { deletePendingChanges, listPendingChanges } from '@/db/repositories/outbox';
import { createSong, findSong } from '@/db/repositories/songs';
import {
  deleteSyncedRows,
  listCopiesOfLostSongs,
  listLocalAttachments,
  moveAnnotations,
} from '@/db/repositories/syncedRows';
import { deleteSyncNotice, saveSyncNotice } from '@/db/repositories/syncNotices';
import type { Attachment, OutboxChange, Song } from '@/db/schema';

const COPY_TITLE_SUFFIX = ' (my copy)';
const COPIED_SONG_FIELDS = [
  'title',
  'artist',
  'body',
  'originalKey',
  'notation',
  'tempo',
  'timeSig',
  'durationSeconds',
  'scrollSecondsPerScreen',
  'tags',
  'deletedAt',
] as const;
const COPIED_ATTACHMENT_FIELDS = [
  'kind',
  'fileName',
  'sizeBytes',
  'createdAt',
  'localPath',
] as const;

/** Keeps the local state of a song that is about to be reverted, next to the original. */
export async function copyRevertedSong(transaction: Transaction, song: Song): Promise<void> {
  const title = song.title.slice(0, MAX_TITLE_LENGTH - COPY_TITLE_SUFFIX.length);
  await createPersonalCopy(transaction, { ...song, title: title + COPY_TITLE_SUFFIX });
}

/** Of songs that are about to be removed, copies those with an unsent edit or file. */
export async function copyUnsentSongs(transaction: Transaction, songIds: string[]): Promise<void> {
  const changes = await listPendingChanges(transaction, 'song', songIds);
  const attachments = await listLocalAttachments(transaction, songIds);
  const editedIds = changes.filter(isContentChange).map((change) => change.entityId);
  const idsWithUnsentFile = attachments
    .filter((attachment) => attachment.remotePath === null)
    .map((attachment) => attachment.songId);

  for (const songId of new Set([...editedIds, ...idsWithUnsentFile])) {
    const song = await findSong(transaction, songId);
    if (!song || (song.deletedAt !== null && !editedIds.includes(songId))) continue;
    const copyId = await createPersonalCopy(transaction, song);
    const songAttachments = attachments.filter((attachment) => attachment.songId === songId);
    await moveAttachmentFiles(transaction, songAttachments, copyId);
    await moveAnnotations(transaction, songId, copyId);
  }
}

/** Annotations never reach the server, so the device moves them to the server's copy of a song. */
export async function moveAnnotationsToCopies(transaction: Transaction): Promise<void> {
  for (const { songId, copyId } of await listCopiesOfLostSongs(transaction)) {
    await moveAnnotations(transaction, songId, copyId);
  }
}

/** Any change but filing or deleting the song. Restoring it counts. */
function isContentChange({ fields }: OutboxChange): boolean {
  const { folderId, deletedAt, ...contentFields } = fields;
  return deletedAt === null || Object.keys(contentFields).length > 0;
}

async function createPersonalCopy(transaction: Transaction, song: Song): Promise<string> {
  const entityId = await createSong(transaction, pick(song, COPIED_SONG_FIELDS));
  await saveSyncNotice(transaction, { kind: 'personal_copy', entityId, entityName: song.title });
  return entityId;
}

/** The server does not accept the old ids again, so new attachments take over the files. */
async function moveAttachmentFiles(
  transaction: Transaction,
  attachments: Attachment[],
  songId: string,
): Promise<void> {
  const copies = attachments.map((attachment) => ({
    ...pick(attachment, COPIED_ATTACHMENT_FIELDS),
    songId,
    uploadState: 'pending' as const,
  }));
  await insertEntities(transaction, 'attachment', copies);
  const oldIds = attachments.map((attachment) => attachment.id);
  await deletePendingChanges(transaction, 'attachment', oldIds);
  await deleteSyncedRows(transaction, 'attachment', oldIds);
  for (const id of oldIds) await deleteSyncNotice(transaction, id);
}
