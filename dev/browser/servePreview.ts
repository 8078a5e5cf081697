import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import { resolve } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';

const PROJECT_DIRECTORY = resolve(__dirname, '../..');
const VITE_PATH = resolve(PROJECT_DIRECTORY, 'node_modules/.bin/vite');
const START_TIMEOUT_MS = 60_000;

interface PreviewBuild {
  packDirectory: string;
  outputDirectory: string;
}

export interface PreviewServer {
  url: string;
  stop(): void;
}

function getViteInvocation({ packDirectory, outputDirectory }: PreviewBuild) {
  return {
    commonArguments: ['--config', 'dev/vite.config.mts', '--outDir', resolve(outputDirectory)],
    options: {
      cwd: PROJECT_DIRECTORY,
      env: {
        ...process.env,
        NODE_ENV: 'production',
        PACK_DIRECTORY: resolve(packDirectory),
        // A developer's own backend must not answer the tests and screenshots.
        BACKEND_URL: '',
      },
    },
  };
}

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

async function waitUntilReachable(url: string): Promise<void> {
  const deadlineMs = Date.now() + START_TIMEOUT_MS;
  while (!(await fetch(url).catch(() => null))) {
    if (Date.now() > deadlineMs) {
      throw new Error(`${url} did not answer within ${START_TIMEOUT_MS} ms`);
    }
    await sleep(100);
  }
}

/** Builds the preview for production and serves it on a free loopback port. */
export async function servePreview(build: PreviewBuild): Promise<PreviewServer> {
  const { commonArguments, options } = getViteInvocation(build);
  await promisify(execFile)(VITE_PATH, ['build', ...commonArguments], options);

  const port = String(await findFreePort());
  const server = spawn(
    VITE_PATH,
    ['preview', ...commonArguments, '--host', '127.0.0.1', '--port', port, '--strictPort'],
    { ...options, stdio: 'ignore' },
  );
  const url = `http://127.0.0.1:${port}`;
  try {
    await waitUntilReachable(url);
  } catch (error) {
    server.kill();
    throw error;
  }
  return { url, stop: () => server.kill() };
}
