import { resolve } from 'node:path';

import { runCommand } from '../../cli/runCommand';
import { parseReplayFlags } from './parseReplayFlags';
import { readTrack } from './readTrack';
import { replayTrack } from './replayTrack';

runCommand(async () => {
  const { trackPath, ring } = parseReplayFlags(process.argv.slice(2));
  // npm runs a script in the project's root, and names the caller's directory in INIT_CWD.
  const fixes = readTrack(resolve(process.env.INIT_CWD ?? '.', trackPath));
  for (const alarm of await replayTrack(fixes, ring)) {
    console.log(JSON.stringify(alarm));
  }
});
