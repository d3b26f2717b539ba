/** Collects the SQL files that drizzle-kit generated into one JSON file that Metro can import. */
import { writeFileSync } from 'node:fs';

import { readMigrationFiles } from 'drizzle-orm/migrator';

const MIGRATIONS_DIRECTORY = 'apps/mobile/src/db/migrations';

const scripts = readMigrationFiles({ migrationsFolder: MIGRATIONS_DIRECTORY }).map(({ sql }) =>
  sql.join(''),
);
writeFileSync(
  `${MIGRATIONS_DIRECTORY}/scripts.generated.json`,
  `${JSON.stringify(scripts, null, 2)}\n`,
);
