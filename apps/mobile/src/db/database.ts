import { Mutex } from 'async-mutex';
import { DrizzleQueryError } from 'drizzle-orm';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import type { Account } from '@/api/types';

import { type DatabaseFiles, runInTransaction, type SqlConnection } from './connection';
import { applyMigrations } from './migrate';

type Owner = Pick<Account, 'id' | 'libraryId'>;
type ChangeListener = (changedTableNames: ReadonlySet<string>) => void;

/** The parameter of a repository function that reads: a Database or a Transaction. */
export interface Reader {
  orm: SqliteRemoteDatabase;
  account: Owner;
}

/** The parameter of a repository function that writes. */
export interface Transaction extends Reader {
  createId: () => string;
  getDeviceTime: () => number;
}

export interface Database extends Reader {
  getDeviceTime: () => number;
  /** Inside `runWrites`, use only its `transaction`; the database itself waits until it ends. */
  runTransaction: <Result>(
    runWrites: (transaction: Transaction) => Promise<Result>,
  ) => Promise<Result>;
  /** Calls `listener` after each commit that wrote a table. Returns the unsubscribe function. */
  subscribeToChanges: (listener: ChangeListener) => () => void;
  close: () => Promise<void>;
}

interface DatabaseOptions {
  databaseFiles: DatabaseFiles;
  account: Owner;
  createId: () => string;
  getDeviceTime?: () => number;
}

/** Matches the statements that Drizzle generates. */
const WRITTEN_TABLE_PATTERN = /^(?:insert into|update|delete from) "(\w+)"/;

export function getDatabaseFileName(accountId: string): string {
  return `library-${accountId}.db`;
}

export async function openDatabase({
  databaseFiles,
  account,
  createId,
  getDeviceTime = () => Date.now(),
}: DatabaseOptions): Promise<Database> {
  const connection = await openMigratedConnection(databaseFiles, account.id);
  // All work shares one connection. The mutex keeps reads from seeing an open transaction.
  const mutex = new Mutex();
  const listeners = new Set<ChangeListener>();
  let changedTableNames = new Set<string>();

  const transactionOrm = createOrm((sql, parameters) => {
    const tableName = WRITTEN_TABLE_PATTERN.exec(sql)?.[1];
    if (tableName) changedTableNames.add(tableName);
    return connection.executeStatement(sql, parameters);
  });
  const transaction = { orm: transactionOrm, account, createId, getDeviceTime };

  return {
    account,
    getDeviceTime,
    orm: createOrm((sql, parameters) =>
      mutex.runExclusive(() => connection.executeStatement(sql, parameters)),
    ),
    runTransaction: (runWrites) =>
      mutex.runExclusive(async () => {
        changedTableNames = new Set();
        const result = await runInTransaction(connection, () => runWrites(transaction)).catch(
          rethrowDriverError,
        );
        if (changedTableNames.size > 0) listeners.forEach((notify) => notify(changedTableNames));
        return result;
      }),
    subscribeToChanges: (listener) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    close: () => mutex.runExclusive(connection.close),
  };
}

/** Drizzle's error message lists the bound parameters, and charts must not reach a crash report. */
export function unwrapDriverError(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

export function rethrowDriverError(error: unknown): never {
  throw unwrapDriverError(error);
}

async function openMigratedConnection(
  databaseFiles: DatabaseFiles,
  accountId: string,
): Promise<SqlConnection> {
  const connection = await databaseFiles.openConnection(getDatabaseFileName(accountId));
  try {
    // A browser pays per page that it reads or writes. The size applies only to a new file.
    await connection.executeScript('PRAGMA page_size = 32768');
    // In KiB. With the default of 2 MB, a bulk edit evicts and rewrites the same pages many times.
    await connection.executeScript('PRAGMA cache_size = -32768');
    await connection.executeScript('PRAGMA journal_mode = WAL');
    await applyMigrations(connection);
    return connection;
  } catch (error) {
    await connection.close();
    throw error;
  }
}

function createOrm(executeStatement: SqlConnection['executeStatement']): SqliteRemoteDatabase {
  return drizzle(
    async (sql, parameters, method) => {
      const rows = await executeStatement(sql, parameters);
      // For `get`, Drizzle expects the row itself, or `undefined` despite its declared type.
      return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
    },
    // No batch callback. The driver reads `casing` only from its third argument.
    undefined,
    { casing: 'snake_case' },
  );
}
