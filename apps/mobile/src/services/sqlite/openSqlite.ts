import type { OpenSqlite } from '@standlight/core/import';
import { deserializeDatabaseAsync } from 'expo-sqlite';

export const openSqlite: OpenSqlite = async (bytes) => {
  const database = await deserializeDatabaseAsync(bytes, {
    useNewConnection: true,
    // That step also frees the statements of a full-text table, which SQLite then frees again.
    finalizeUnusedStatementsBeforeClosing: false,
  });
  return {
    queryRows: (sql) => database.getAllAsync<Record<string, unknown>>(sql),
    close: () => database.closeAsync(),
  };
};
