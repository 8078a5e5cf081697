import { setTimeout as delay } from 'node:timers/promises';

import type { FastifyBaseLogger } from 'fastify';

import type { Database } from '../database/Database';
import { fetchSeries, type Series } from './foenClient';
import { saveMeasurements } from './saveMeasurements';
import { selectPlausible } from './selectPlausible';

/** FOEN publishes a value every 10 minutes. */
const POLL_INTERVAL_MS = 10 * 60_000;

/** The live values come last, so they replace a mean that has the same timestamp. */
const POLLED_SERIES: Series[] = ['data_1hour_mean', 'data_live'];

interface PollerOptions {
  hydrologyUrl: string;
  database: Database;
  logger: Pick<FastifyBaseLogger, 'info' | 'warn'>;
  signal: AbortSignal;
}

/** Never rejects. Each series has its own request, so a failure affects only that series. */
export async function pollHydrology({ hydrologyUrl, database, logger, signal }: PollerOptions) {
  for (const series of POLLED_SERIES) {
    try {
      const received = await fetchSeries(hydrologyUrl, series, signal);
      const plausible = selectPlausible(received, Date.now());
      await saveMeasurements(database, plausible);
      const rejectedCount = received.length - plausible.length;
      logger.info({ series, savedCount: plausible.length, rejectedCount }, 'Hydrology polled');
    } catch (error) {
      if (!signal.aborted) {
        logger.warn({ series, err: error }, 'Hydrology poll failed');
      }
    }
  }
}

/** Polls at once and then periodically. Resolves after `signal` aborts. */
export async function runHydrologyPoller(options: PollerOptions): Promise<void> {
  const { signal } = options;
  while (!signal.aborted) {
    await pollHydrology(options);
    await delay(POLL_INTERVAL_MS, undefined, { signal }).catch(() => {});
  }
}
