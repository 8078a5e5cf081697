import { randomUUID } from 'node:crypto';

import { Client } from 'pg';

export interface TestDatabase {
  url: string;
  drop: () => Promise<void>;
}

export function requireDatabaseUrl(): string {
  if (!process.env.DATABASE_URL) {
    const error = new Error(
      'DATABASE_URL is not set. The server tests need PostgreSQL, such as postgres://postgres@localhost/postgres',
    );
    throw Object.assign(error, { stack: error.message });
  }
  return process.env.DATABASE_URL;
}

async function execute(sql: string): Promise<void> {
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
  await execute(`CREATE SCHEMA ${schemaName}`);
  const url = new URL(requireDatabaseUrl());
  url.searchParams.set('options', `--search_path=${schemaName}`);
  return { url: url.href, drop: () => execute(`DROP SCHEMA ${schemaName} CASCADE`) };
}
