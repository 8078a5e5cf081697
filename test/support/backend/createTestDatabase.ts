import { randomUUID } from 'node:crypto';

import { Client } from 'pg';

import requireDatabaseUrl from './requireDatabaseUrl';

interface TestDatabase {
  url: string;
  drop: () => Promise<void>;
}

async function executeStatement(sql: string): Promise<void> {
  const client = new Client(requireDatabaseUrl());
  await client.connect();
  try {
    await client.query(sql);
  } finally {
    await client.end();
  }
}

/** Creates an empty schema at DATABASE_URL. Connections to the returned URL see only that schema. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const schemaName = `test_${randomUUID().replaceAll('-', '')}`;
  await executeStatement(`CREATE SCHEMA ${schemaName}`);
  const url = new URL(requireDatabaseUrl());
  url.searchParams.set('options', `--search_path=${schemaName}`);
  return { url: url.href, drop: () => executeStatement(`DROP SCHEMA ${schemaName} CASCADE`) };
}
