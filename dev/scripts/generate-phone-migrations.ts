import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { readMigrationFiles } from 'drizzle-orm/migrator';

const MIGRATIONS_DIRECTORY = 'services/database/migrations';

execFileSync(
  'drizzle-kit',
  [
    'generate',
    '--dialect=sqlite',
    '--schema=services/database/*-tables.ts',
    `--out=${MIGRATIONS_DIRECTORY}`,
    ...process.argv.slice(2),
  ],
  { stdio: 'inherit' },
);

// Metro, Jest and Node all import JSON without a plugin, which is not true of SQL files.
const statements = readMigrationFiles({ migrationsFolder: MIGRATIONS_DIRECTORY }).map(({ sql }) =>
  sql.map((statement) => statement.trim()),
);
writeFileSync(
  `${MIGRATIONS_DIRECTORY}/statements.json`,
  `${JSON.stringify(statements, null, 2)}\n`,
);
