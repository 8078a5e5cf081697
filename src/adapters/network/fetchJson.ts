import type { z } from 'zod';

const MAX_RESPONSE_BYTES = 1_000_000;

function verifySize(url: string, sizeBytes: number): void {
  if (sizeBytes > MAX_RESPONSE_BYTES) {
    throw new Error(`${url} answered ${sizeBytes} bytes, above the limit ${MAX_RESPONSE_BYTES}`);
  }
}

export async function fetchJson<Value>(
  url: string,
  schema: z.ZodType<Value>,
  signal: AbortSignal,
): Promise<Value> {
  const response = await fetch(url, { signal, headers: { accept: 'application/json' } });
  if (!response.ok) {
    throw new Error(`${url} answered status ${response.status}, expected 200`);
  }
  verifySize(url, Number(response.headers.get('content-length')));
  // React Native cannot stream a body. A chunked or compressed one is measured before parsing.
  const text = await response.text();
  verifySize(url, text.length);
  return schema.parse(JSON.parse(text));
}
