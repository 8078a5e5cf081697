import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';

import { type Environment, spawnCommand } from './spawnCommand';

/** Starts a server on a free loopback port and waits until its log names the address. */
export async function startServerProcess(scriptPath: string, environment: Environment) {
  const child = spawnCommand(scriptPath, [], { PORT: '0', ...environment });
  const exit = once(child, 'exit');
  const stderr = text(child.stderr);
  const logLines = createInterface({ input: child.stdout });

  /** Resolves with the next log line's match, and rejects if the server exits first. */
  function waitForLog(pattern: RegExp): Promise<RegExpExecArray> {
    return new Promise((resolve, reject) => {
      logLines.on('line', function handleLine(line) {
        const match = pattern.exec(line);
        if (match !== null) {
          logLines.off('line', handleLine);
          resolve(match);
        }
      });
      void stderr.then((message) => reject(new Error(`The server exited: ${message}`)));
    });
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
