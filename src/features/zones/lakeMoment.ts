import { getTimes } from 'suncalc';

import { type LakeTime, toLakeTime } from '../../../contracts/lakeTime';
import type { PackContent } from '../../../contracts/packContent';
import { getBoundsCenter } from '../../geo/bounds';

/** Times are `HH:mm` at the lake, so they compare as text. */
export interface LakeMoment extends LakeTime {
  sunrise: string;
  sunset: string;
}

/** Takes the sun's times at the lake's centre. They differ by about a minute at its ends. */
export function calculateLakeMoment(
  wallTimeMs: number,
  { lake, utcOffsets }: Pick<PackContent, 'lake' | 'utcOffsets'>,
): LakeMoment {
  const lakeTime = toLakeTime(wallTimeMs, utcOffsets);
  const { lat, lon } = getBoundsCenter(lake.bounds);
  const { sunrise, sunset } = getTimes(new Date(`${lakeTime.date}T12:00:00Z`), lat, lon);
  if (sunrise === null || sunset === null) {
    throw new RangeError(`lake.bounds has no sunrise or sunset on ${lakeTime.date}`);
  }
  return {
    ...lakeTime,
    sunrise: toLakeTime(sunrise.getTime(), utcOffsets).time,
    sunset: toLakeTime(sunset.getTime(), utcOffsets).time,
  };
}
