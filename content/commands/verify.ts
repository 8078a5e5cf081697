import { parseArgs } from 'node:util';

import { verifyRelease } from '../pack/verifyRelease';
import { runCommand } from './runCommand';

runCommand(() => {
  const { values } = parseArgs({ options: { pack: { type: 'string', default: 'build/pack' } } });
  verifyRelease(values.pack, Date.now());
  console.log(`The pack in ${values.pack} can be released.`);
});
