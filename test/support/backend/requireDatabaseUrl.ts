/** Also the server project's global setup, so that the run fails once and without a stack trace. */
export default function requireDatabaseUrl(): string {
  if (!process.env.DATABASE_URL) {
    const error = new Error(
      'DATABASE_URL is not set. The server tests need PostgreSQL, such as postgres://postgres@localhost/postgres',
    );
    throw Object.assign(error, { stack: `${error.message}\n` });
  }
  return process.env.DATABASE_URL;
}
