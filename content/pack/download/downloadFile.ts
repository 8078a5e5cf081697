import { createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';

export type ProgressListener = (status: string) => void;

function formatProgress(receivedBytes: number, totalBytes: number): string {
  const received = `${(receivedBytes / 1e6).toFixed(1)} MB`;
  // Content-Length is absent for a chunked response, and too small for a compressed one.
  return totalBytes >= receivedBytes
    ? `${received} (${Math.floor((100 * receivedBytes) / totalBytes)}%)`
    : received;
}

/** Streams `url` to `path`. Node's `fetch` follows redirects, and fails after 300 s without data. */
export async function downloadFile(
  url: string,
  path: string,
  onProgress?: ProgressListener,
): Promise<void> {
  try {
    const { body, headers, ok, status } = await fetch(url);
    if (!ok || body === null) {
      await body?.cancel();
      throw new Error(`HTTP status ${status}`);
    }
    const totalBytes = Number(headers.get('content-length'));
    let receivedBytes = 0;
    await pipeline(
      body,
      async function* countBytes(chunks: AsyncIterable<Uint8Array>) {
        for await (const chunk of chunks) {
          receivedBytes += chunk.length;
          onProgress?.(formatProgress(receivedBytes, totalBytes));
          yield chunk;
        }
      },
      createWriteStream(path),
    );
  } catch (error) {
    const { cause = error } = error as Error;
    throw new Error(`Cannot download ${url}: ${(cause as Error).message}`, { cause: error });
  }
}
