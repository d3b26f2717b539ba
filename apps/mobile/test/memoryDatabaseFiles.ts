import { DatabaseSync } from 'node:sqlite';

import type { DatabaseFiles } from '@/db/connection';

/** Real SQLite in memory. A database outlives its connections, as a file does. */
export function createMemoryDatabaseFiles(): DatabaseFiles {
  const databaseByFileName = new Map<string, DatabaseSync>();
  return {
    openConnection: async (fileName) => {
      const database =
        databaseByFileName.get(fileName) ?? new DatabaseSync(':memory:', { returnArrays: true });
      databaseByFileName.set(fileName, database);
      return {
        executeStatement: async (sql, parameters = []) =>
          Array.from(database.prepare(sql).all(...parameters), (row) => Object.values(row)),
        executeScript: async (sql) => database.exec(sql),
        close: () => Promise.resolve(),
      };
    },
    deleteFile: async (fileName) => void databaseByFileName.delete(fileName),
  };
}
