import type { ApiClient } from '@/api/client';
import type { Database } from '@/db/database';
import { ENTITY_TABLES, type EntityType } from '@/db/schema';

export interface SyncContext {
  database: Database;
  api: ApiClient;
  signal?: AbortSignal;
}

/** A type comes after the types that it refers to. */
export const ENTITY_TYPES = Object.keys(ENTITY_TABLES) as EntityType[];

/** Allows for a full batch or page on a slow mobile connection. */
export const SYNC_REQUEST_TIMEOUT_MS = 60_000;
