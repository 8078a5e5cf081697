import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { resolve } from 'node:path';
import { text } from 'node:stream/consumers';

const PROJECT_DIRECTORY = resolve(__dirname, '../../..');

export type Environment = Record<string, string>;

/** Starts a TypeScript file with only `environment`, so a developer's settings cannot leak in. */
export function spawnCommand(scriptPath: string, args: string[], environment: Environment) {
  const inherited = Object.entries(process.env).filter(([name]) => /^(PG|TMPDIR$)/.test(name));
  return spawn(process.execPath, ['--import', 'tsx', scriptPath, ...args], {
    cwd: PROJECT_DIRECTORY,
    env: { ...Object.fromEntries(inherited), ...environment },
  });
}

export async function runToCompletion(
  scriptPath: string,
  args: string[],
  environment: Environment,
) {
  const child = spawnCommand(scriptPath, args, environment);
  const [stdout, stderr, [exitCode]] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, 'exit'),
  ]);
  return { stdout, stderr, exitCode: exitCode as number | null };
}
