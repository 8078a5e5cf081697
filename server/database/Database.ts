import { DatabaseError, Pool, type QueryResultRow } from 'pg';

import { applyMigrations } from './applyMigrations';
import type { Query } from './Query';

/** Together they stay below the app's request timeout of 8 s. */
const CONNECTION_TIMEOUT_MS = 3_000;
const QUERY_TIMEOUT_MS = 4_000;

/** The SQLSTATE classes for connection failures, exhausted resources and shutdowns. */
const OUTAGE_SQL_STATE = /^(08|53|57)/;

export class DatabaseUnavailableError extends Error {
  override name = 'DatabaseUnavailableError';
}

/** An error without an SQLSTATE comes from the socket or from a timeout. */
function rethrowClassified(error: NodeJS.ErrnoException): never {
  if (error instanceof DatabaseError && !OUTAGE_SQL_STATE.test(error.code ?? '')) {
    throw error;
  }
  throw new DatabaseUnavailableError(`PostgreSQL is unavailable: ${error.message || error.code}`);
}

function ignoreError(): void {}

/** A connection pool that migrates before its first query, however late PostgreSQL comes up. */
export class Database {
  private readonly pool: Pool;
  private migration: Promise<void> | null = null;

  constructor(databaseUrl: string) {
    this.pool = new Pool({
      connectionString: databaseUrl,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      query_timeout: QUERY_TIMEOUT_MS,
    });
    // An unhandled `error` event would end the process. The pool discards the connection, and a
    // query in progress rejects with the same error.
    this.pool.on('error', ignoreError).on('connect', (client) => client.on('error', ignoreError));
  }

  ensureMigrated(): Promise<void> {
    this.migration ??= this.runTransaction(applyMigrations).catch((error: unknown) => {
      this.migration = null;
      throw error;
    });
    return this.migration;
  }

  async query<Row extends QueryResultRow>(sql: string, values?: unknown[]): Promise<Row[]> {
    await this.ensureMigrated();
    const { rows } = await this.pool.query<Row>(sql, values).catch(rethrowClassified);
    return rows;
  }

  async runTransaction(operation: (query: Query) => Promise<void>): Promise<void> {
    const client = await this.pool.connect().catch(rethrowClassified);
    const query: Query = async (sql, values) =>
      (await client.query(sql, values).catch(rethrowClassified)).rows;
    try {
      await query('BEGIN');
      await operation(query);
      await query('COMMIT');
      client.release();
    } catch (error) {
      // Closing the connection rolls back, also when it no longer responds.
      client.release(true);
      throw error;
    }
  }

  close(): Promise<void> {
    return this.pool.end();
  }
}
