import { execFileSync } from 'node:child_process';

const MAX_OUTPUT_BYTES = 100_000_000;

/** Returns the standard output. A failure throws an error that includes the standard error. */
export function runTool(path: string, toolArguments: readonly string[]): string {
  return execFileSync(path, toolArguments, {
    encoding: 'utf8',
    stdio: 'pipe',
    maxBuffer: MAX_OUTPUT_BYTES,
  });
}

export function runReactNative(...cliArguments: string[]): string {
  return runTool(process.execPath, ['node_modules/react-native/cli.js', ...cliArguments]);
}
