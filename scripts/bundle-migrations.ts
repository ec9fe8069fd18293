/** Collects drizzle-kit's SQL files into one JSON module, which any bundler or runtime loads. */
import { writeFileSync } from 'node:fs';

import { readMigrationFiles } from 'drizzle-orm/migrator';

const migrationsFolder = 'lib/database/migrations';
const migrations = readMigrationFiles({ migrationsFolder }).map(({ sql }) => sql.join(''));
writeFileSync(`${migrationsFolder}/bundle.json`, `${JSON.stringify(migrations, null, 2)}\n`);
