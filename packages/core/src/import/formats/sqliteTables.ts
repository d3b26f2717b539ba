import type { OpenSqlite, SqliteDatabase } from '../importResult';

type Row = Record<string, unknown>;

export interface SqliteTables {
  /** Rows in `rowid` order. Has only the requested tables that exist. */
  rowsByTable: Map<string, Row[]>;
  isDamaged: boolean;
}

const PAGE_ROW_COUNT = 100;
const MAX_CONSECUTIVE_FAILURES = 500;
/** The write and read versions in the file's header are 1 for a rollback journal and 2 for WAL. */
const JOURNAL_VERSION_OFFSET = 18;

/** Reads `tableNames`, which must be trusted, from a database file. Modifies `bytes`. */
export async function readSqliteTables(
  bytes: Uint8Array,
  tableNames: string[],
  openSqlite: OpenSqlite,
): Promise<SqliteTables> {
  // SQLite cannot open a WAL database from memory.
  bytes.fill(1, JOURNAL_VERSION_OFFSET, JOURNAL_VERSION_OFFSET + 2);
  const database = await openSqlite(bytes);
  try {
    // A view of the same name could run a query that never ends.
    const tables = await database.queryRows("SELECT name FROM sqlite_master WHERE type = 'table'");
    const result: SqliteTables = { rowsByTable: new Map(), isDamaged: false };
    for (const tableName of tableNames) {
      if (!tables.some(({ name }) => name === tableName)) continue;
      const { rows, isDamaged } = await readRows(database, tableName);
      result.rowsByTable.set(tableName, rows);
      result.isDamaged ||= isDamaged;
    }
    return result;
  } finally {
    await database.close();
  }
}

/** Reads in pages. After a failure it reads row by row, and steps over the rows that fail. */
async function readRows(
  database: SqliteDatabase,
  tableName: string,
): Promise<{ rows: Row[]; isDamaged: boolean }> {
  const rows: Row[] = [];
  let isDamaged = false;
  let lastRowId = 0;
  let failureCount = 0;
  while (failureCount < MAX_CONSECUTIVE_FAILURES) {
    // `rowid > lastRowId` would start on the page of that row, which can be the damaged one.
    const range = `rowid >= ${lastRowId + 1} ORDER BY rowid LIMIT ${isDamaged ? 1 : PAGE_ROW_COUNT}`;
    try {
      const page = await database.queryRows(
        `SELECT *, rowid AS row_id FROM "${tableName}" WHERE ${range}`,
      );
      const rowId = Number(page.at(-1)?.row_id ?? lastRowId);
      if (rowId <= lastRowId) break;
      rows.push(...page);
      lastRowId = rowId;
      failureCount = 0;
    } catch {
      if (isDamaged) lastRowId += 1;
      isDamaged = true;
      failureCount += 1;
    }
  }
  return { rows, isDamaged };
}
