import { runCommand } from '../../cli/runCommand';
import { runHydrologyPoller } from '../conditions/hydrologyPoller';
import { readServerConfig, type ServerConfig } from '../config';
import { createServer } from '../createServer';
import { Database, DatabaseUnavailableError } from '../database/Database';
import { createDeparturesFinder } from '../timetable/createDeparturesFinder';

/** A pack download that is cut after this time resumes with a range request. */
const SHUTDOWN_GRACE_MS = 8_000;
const IDLE_CHECK_INTERVAL_MS = 100;

/** The listeners stay, because npm and the terminal can both deliver the same signal. */
function waitForTermination(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => {
    process.on('SIGTERM', resolve).on('SIGINT', resolve);
  });
}

async function startServing(config: ServerConfig, database: Database): Promise<void> {
  const termination = waitForTermination();
  const server = await createServer(config, database, createDeparturesFinder(database));

  await database.ensureMigrated().catch((error: Error) => {
    if (!(error instanceof DatabaseUnavailableError)) {
      throw new Error(`Cannot migrate the database at DATABASE_URL: ${error.message}`);
    }
    server.log.error(`${error.message}. Answering 503 until it is reachable`);
  });
  await server.listen({ host: config.HOST, port: config.PORT });

  const polling = new AbortController();
  const poller =
    config.HYDROLOGY_URL &&
    runHydrologyPoller({
      hydrologyUrl: config.HYDROLOGY_URL,
      database,
      logger: server.log,
      signal: polling.signal,
    });

  server.log.info({ signal: await termination }, 'Shutting down');
  polling.abort();
  // `close` ends only the connections that are idle now, not those whose response ends later.
  setInterval(() => server.server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS).unref();
  setTimeout(() => server.server.closeAllConnections(), SHUTDOWN_GRACE_MS).unref();
  await Promise.all([server.close(), poller]);
}

runCommand(async () => {
  const config = readServerConfig(process.env);
  const database = new Database(config.DATABASE_URL);
  await startServing(config, database).finally(() => database.close());
});
