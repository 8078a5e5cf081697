import type { Clock } from '../../services/Clock';

const REQUEST_TIMEOUT_MS = 8_000;

/** Aborts the request's signal after 8 s, upon which the request rejects. */
export async function runWithTimeout<Value>(
  clock: Clock,
  sendRequest: (signal: AbortSignal) => Promise<Value>,
): Promise<Value> {
  const controller = new AbortController();
  const cancelTimeout = clock.startTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  try {
    return await sendRequest(controller.signal);
  } finally {
    cancelTimeout();
  }
}
