import { deleteDatabaseAsync } from 'expo-sqlite';

import type { DatabaseFiles } from '@/db/connection';

import { openConnection } from './sqliteConnection';

export const databaseFiles: DatabaseFiles = { openConnection, deleteFile: deleteDatabaseAsync };
