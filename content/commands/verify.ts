import { parseArgs } from 'node:util';

import { runCommand } from '../../cli/runCommand';
import { verifyRelease } from '../pack/verifyRelease';

runCommand(() => {
  const { values } = parseArgs({ options: { pack: { type: 'string', default: 'build/pack' } } });
  verifyRelease(values.pack, Date.now());
  console.log(`The pack in ${values.pack} can be released.`);
});
