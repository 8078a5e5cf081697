import { on, once } from 'node:events';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';

import { type Environment, spawnCommand } from './spawnCommand';

/** Starts a server on a free loopback port and waits until its log names the address. */
export async function startServerProcess(scriptPath: string, environment: Environment) {
  const child = spawnCommand(scriptPath, [], { PORT: '0', ...environment });
  const exit = once(child, 'exit');
  const stderr = text(child.stderr);
  const logLines = on(createInterface({ input: child.stdout }), 'line', { close: ['close'] });

  /** Reads on from the previous match, so a line that was logged meanwhile is not missed. */
  async function waitForLog(pattern: RegExp): Promise<RegExpExecArray> {
    for (let next = await logLines.next(); !next.done; next = await logLines.next()) {
      const match = pattern.exec(next.value[0]);
      if (match !== null) {
        return match;
      }
    }
    throw new Error(`The server exited: ${await stderr}`);
  }

  const [url] = await waitForLog(/(?<=listening at )http:[^"]+/);
  return {
    url,
    waitForLog,
    /** Sends SIGTERM and resolves with the exit code. */
    async terminate(): Promise<number | null> {
      child.kill('SIGTERM');
      return (await exit)[0] as number | null;
    },
  };
}
