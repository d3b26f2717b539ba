import { createMemoryDatabaseFiles } from '@test/memoryDatabaseFiles';

import { applyMigrations } from './migrate';

const CREATE_TABLE = "CREATE TABLE songs (title); INSERT INTO songs VALUES ('River Road')";
const ADD_COLUMN = 'ALTER TABLE songs ADD tempo DEFAULT 90';

async function openMigratedConnection(scripts: string[]) {
  const connection = await createMemoryDatabaseFiles().openConnection('library.db');
  await applyMigrations(connection, scripts);
  return connection;
}

it('applies only new scripts and keeps the stored rows', async () => {
  const connection = await openMigratedConnection([CREATE_TABLE]);

  await applyMigrations(connection, [CREATE_TABLE, ADD_COLUMN]);

  expect(await connection.executeStatement('SELECT * FROM songs')).toEqual([['River Road', 90]]);
});

it('rolls back a script that fails', async () => {
  const connection = await openMigratedConnection([CREATE_TABLE]);

  const migration = applyMigrations(connection, [CREATE_TABLE, 'DELETE FROM songs; INVALID']);

  await expect(migration).rejects.toMatchObject({
    message: expect.stringContaining('syntax error'),
  });
  expect(await connection.executeStatement('SELECT * FROM songs')).toEqual([['River Road']]);
});

it('refuses a database that a newer app has migrated', async () => {
  const connection = await openMigratedConnection([CREATE_TABLE, ADD_COLUMN]);

  await expect(applyMigrations(connection, [CREATE_TABLE])).rejects.toThrow('newer');
});
