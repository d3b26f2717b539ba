import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection } from '@/db/connection';

export async function openConnection(fileName: string): Promise<SqlConnection> {
  // expo-sqlite otherwise shares one connection per file, which an earlier owner could close.
  const database = await openDatabaseAsync(fileName, { useNewConnection: true });
  return {
    executeStatement: async (sql, parameters = []) => {
      const statement = await database.prepareAsync(sql);
      try {
        const result = await statement.executeForRawResultAsync(parameters);
        return await result.getAllAsync();
      } finally {
        await statement.finalizeAsync();
      }
    },
    executeScript: (sql) => database.execAsync(sql),
    close: () => database.closeAsync(),
  };
}
