import { resolve } from 'node:path';

import { parseReplayFlags } from './parseReplayFlags';
import { readTrack } from './readTrack';
import { replayTrack } from './replayTrack';

async function runReplay(): Promise<void> {
  const { trackPath, ring } = parseReplayFlags(process.argv.slice(2));
  // npm runs a script in the project's root, and names the caller's directory in INIT_CWD.
  const fixes = readTrack(resolve(process.env.INIT_CWD ?? '.', trackPath));
  for (const alarm of await replayTrack(fixes, ring)) {
    console.log(JSON.stringify(alarm));
  }
}

runReplay().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
