import {
  and,
  eq,
  getTableColumns,
  gte,
  inArray,
  isNotNull,
  isNull,
  min,
  notExists,
  or,
  sql,
} from 'drizzle-orm';

import type { Reader, Transaction } from '../database';
import { insertEntity } from '../entityWrites';
import { type Attachment, attachments, outbox, setlistEntries, setlists, songs } from '../schema';
import { findSong } from './songs';

export type LocalAttachment = Attachment & { localPath: string };
export type NewAttachment = Pick<
  LocalAttachment,
  'id' | 'songId' | 'kind' | 'fileName' | 'sizeBytes' | 'localPath'
>;

/** Sorts a setlist without a date after each upcoming one. */
const MAX_DATE = '9999-12-31';

export function isLocalAttachment(attachment: Attachment): attachment is LocalAttachment {
  return attachment.localPath !== null;
}

/** Returns the attachments of `songIds`, the oldest first. */
export function listAttachments({ orm }: Reader, songIds: string[]): Promise<Attachment[]> {
  return orm
    .select()
    .from(attachments)
    .where(and(inArray(attachments.songId, songIds), isNull(attachments.deletedAt)))
    .orderBy(attachments.createdAt, attachments.fileName, attachments.id);
}

/** Write the file at `localPath` first. */
export async function createAttachment(
  transaction: Transaction,
  attachment: NewAttachment,
): Promise<void> {
  const song = await findSong(transaction, attachment.songId);
  if (!song) throw new Error(`Song ${attachment.songId} does not exist.`);
  const lastCreatedAt = (await listAttachments(transaction, [song.id])).at(-1)?.createdAt ?? 0;
  await insertEntity(transaction, 'attachment', {
    ...attachment,
    libraryId: song.libraryId,
    // Photos are pages in this order, also if another device's clock is ahead.
    createdAt: Math.max(transaction.getDeviceTime(), lastCreatedAt + 1),
    uploadState: 'pending',
  });
}

/** These columns are never sent, so the write needs no outbox entry. */
export async function updateTransferState(
  { orm }: Transaction,
  id: string,
  state: Partial<Pick<Attachment, 'localPath' | 'remotePath' | 'uploadState'>>,
): Promise<void> {
  await orm.update(attachments).set(state).where(eq(attachments.id, id));
}

/** Includes deleted attachments, which can still be restored. */
export function listFileReferences({
  orm,
}: Reader): Promise<Pick<Attachment, 'id' | 'localPath' | 'remotePath'>[]> {
  const { id, localPath, remotePath } = attachments;
  return orm.select({ id, localPath, remotePath }).from(attachments).where(isNotNull(localPath));
}

/** Leaves out attachments whose row has not reached the server, which would refuse their file. */
export async function listPendingUploads({ orm }: Reader): Promise<LocalAttachment[]> {
  const { id, remotePath, deletedAt, createdAt } = attachments;
  const unsentChanges = orm.select().from(outbox).where(eq(outbox.entityId, id));
  const rows = await orm
    .select()
    .from(attachments)
    .where(and(isNull(remotePath), isNull(deletedAt), notExists(unsentChanges)))
    .orderBy(createdAt);
  return rows.filter(isLocalAttachment);
}

/** Orders by the song's next setlist from `today` on, and then by size. */
export function listPendingDownloads({ orm }: Reader, today: string): Promise<Attachment[]> {
  const nextSetlists = orm
    .select({
      songId: setlistEntries.songId,
      nextDate: min(sql`coalesce(${setlists.date}, ${MAX_DATE})`).as('next_date'),
    })
    .from(setlistEntries)
    .innerJoin(setlists, eq(setlists.id, setlistEntries.setlistId))
    .where(
      and(
        isNull(setlistEntries.deletedAt),
        isNull(setlists.deletedAt),
        or(isNull(setlists.date), gte(setlists.date, today)),
      ),
    )
    .groupBy(setlistEntries.songId)
    .as('next_setlists');
  const { songId, localPath, remotePath, deletedAt, sizeBytes } = attachments;
  return orm
    .select(getTableColumns(attachments))
    .from(attachments)
    .innerJoin(songs, and(eq(songs.id, songId), isNull(songs.deletedAt)))
    .leftJoin(nextSetlists, eq(nextSetlists.songId, songId))
    .where(and(isNull(localPath), isNotNull(remotePath), isNull(deletedAt)))
    .orderBy(sql`${nextSetlists.nextDate} nulls last`, sizeBytes);
}
