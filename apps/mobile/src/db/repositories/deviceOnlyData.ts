import { and, isNotNull, isNull } from 'drizzle-orm';

import type { Reader } from '../database';
import { annotations, attachments, outbox } from '../schema';
import { countPendingChanges } from './outbox';

/** What the server has no copy of. */
export interface DeviceOnlyCounts {
  changeCount: number;
  fileCount: number;
  annotationCount: number;
}

export const DEVICE_ONLY_TABLES = [outbox, attachments, annotations];

export async function countDeviceOnlyData(reader: Reader): Promise<DeviceOnlyCounts> {
  const { localPath, remotePath, deletedAt } = attachments;
  const isUnsent = and(isNotNull(localPath), isNull(remotePath), isNull(deletedAt));
  return {
    changeCount: await countPendingChanges(reader),
    fileCount: await reader.orm.$count(attachments, isUnsent),
    annotationCount: await reader.orm.$count(annotations),
  };
}
