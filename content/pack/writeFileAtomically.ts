import { mkdirSync, renameSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';

/** A reader of `path` sees the previous content or the new content, never a part of it. */
export function writeFileAtomically(path: string, data: string | Uint8Array): void {
  const temporaryPath = `${path}.${process.pid}.tmp`;
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(temporaryPath, data);
  renameSync(temporaryPath, path);
}
