import { join } from 'node:path';

import Postgrator from 'postgrator';

import type { Query } from './Query';

/** Any number that is the same in every process. */
const MIGRATION_LOCK_ID = 9_179;

/** Must run in a transaction. The lock lets several servers and an import start at once. */
export async function applyMigrations(query: Query): Promise<void> {
  await query('SELECT pg_advisory_xact_lock($1)', [MIGRATION_LOCK_ID]);
  const [schema] = await query<{ name: string }>('SELECT current_schema() AS name');
  await new Postgrator({
    driver: 'pg',
    migrationPattern: join(__dirname, 'migrations', '*.sql').replaceAll('\\', '/'),
    // Postgrator would otherwise take a version table in any other schema for its own.
    currentSchema: schema?.name,
    newline: 'LF',
    execQuery: async (sql) => ({ rows: await query(sql) }),
  }).migrate();
}
