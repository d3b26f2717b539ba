import initSqlJs from 'sql.js';

import type { OpenSqlite } from '../importResult';

/** Opens a database in Node, where expo-sqlite does not run. */
export const openSqlite: OpenSqlite = async (bytes) => {
  const { Database } = await initSqlJs();
  const database = new Database(bytes);
  return {
    queryRows: async (sql) =>
      database
        .exec(sql)
        .flatMap(({ columns, values }) =>
          values.map((row) => Object.fromEntries(columns.map((name, index) => [name, row[index]]))),
        ),
    close: async () => database.close(),
  };
};
