import { createTestDatabase } from './createTestDatabase';
import { type Environment, runToCompletion } from './spawnCommand';
import { startServerProcess } from './startServerProcess';

export const SERVE_SCRIPT = 'server/commands/serve.ts';
export const IMPORT_SCRIPT = 'server/commands/importTimetable.ts';

/** Starts the real server on an empty database. `environment` adds settings such as PACK_DIRECTORY. */
export async function startTestBackend(environment: Environment = {}) {
  const database = await createTestDatabase();
  const databaseEnvironment = { DATABASE_URL: database.url };
  const server = await startServerProcess(SERVE_SCRIPT, {
    ...databaseEnvironment,
    ...environment,
  }).catch(async (error: unknown) => {
    await database.drop();
    throw error;
  });
  return {
    url: server.url,
    databaseUrl: database.url,
    /** Runs the real import command. `writeGtfsFeed` creates a small feed for it. */
    importFeed: (feedPath: string) =>
      runToCompletion(IMPORT_SCRIPT, [feedPath], databaseEnvironment),
    async stop(): Promise<void> {
      await server.terminate();
      await database.drop();
    },
  };
}
