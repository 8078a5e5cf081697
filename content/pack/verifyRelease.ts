import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { toLakeTime } from '../../contracts/lakeTime';
import { readPack } from './readPack';

const FIX = 'Run "npm run content:download", then "npm run content:build".';

/** Throws unless the pack in `packDirectory` is fit for a store build at `nowMs`. */
export function verifyRelease(packDirectory: string, nowMs: number): void {
  if (!existsSync(join(packDirectory, 'pack.json'))) {
    throw new Error(`${packDirectory} holds no pack. ${FIX}`);
  }
  const { lake, timetable, utcOffsets } = readPack(packDirectory).content;
  if (lake.isSample || timetable.lastDate === null) {
    throw new Error(`${packDirectory} holds the sample pack, which must not be released. ${FIX}`);
  }
  if (toLakeTime(nowMs, utcOffsets).date > timetable.lastDate) {
    throw new Error(`The timetable in ${packDirectory} ended on ${timetable.lastDate}. ${FIX}`);
  }
}
