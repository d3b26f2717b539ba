import { runInTransaction, type SqlConnection } from './connection';
import bundledScripts from './migrations/scripts.generated.json';

/** Applies each script from the database's `user_version` on, in a transaction of its own. */
export async function applyMigrations(
  connection: SqlConnection,
  scripts: string[] = bundledScripts,
): Promise<void> {
  const [versionRow] = await connection.executeStatement('PRAGMA user_version');
  const version = Number(versionRow?.[0]);
  if (version > scripts.length) {
    throw new Error(`Database version ${version} is newer than app version ${scripts.length}.`);
  }

  for (const [index, script] of scripts.entries()) {
    if (index < version) continue;
    await runInTransaction(connection, () =>
      connection.executeScript(`${script}\n;PRAGMA user_version = ${index + 1}`),
    );
  }
}
