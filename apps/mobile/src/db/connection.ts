type SqlValue = string | number | null | Uint8Array;

export interface SqlConnection {
  /** Runs one statement and returns its rows as arrays of column values. */
  executeStatement: (sql: string, parameters?: SqlValue[]) => Promise<unknown[][]>;
  /** Runs statements that have no parameters and no result. */
  executeScript: (sql: string) => Promise<void>;
  close: () => Promise<void>;
}

export interface DatabaseFiles {
  openConnection: (fileName: string) => Promise<SqlConnection>;
  /** The file's connection must be closed. */
  deleteFile: (fileName: string) => Promise<void>;
}

export async function runInTransaction<Result>(
  connection: SqlConnection,
  runStatements: () => Promise<Result>,
): Promise<Result> {
  await connection.executeScript('BEGIN IMMEDIATE');
  try {
    const result = await runStatements();
    await connection.executeScript('COMMIT');
    return result;
  } catch (error) {
    // SQLite rolls back by itself on a full disk. ROLLBACK then fails and must not mask `error`.
    await connection.executeScript('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
