import type { Conditions } from '../../../contracts/conditions';
import type { Clock } from '../../../src/services/Clock';
import type { Connectivity } from '../../../src/services/DeviceStatus';
import type { ConditionsSource } from '../../../src/services/NetworkServices';
import { FakeEndpoint } from './FakeEndpoint';

const HOUR_MS = 3_600_000;
const HISTORY_HOUR_COUNT = 168;
const SAMPLE_SITE = { en: 'Sample data', de: 'Beispieldaten' };

/** Returns invented curves that end at the given values. The temperature has a gap. */
function createHistory(endMs: number, levelM: number, tempC: number): Conditions['history'] {
  return Array.from({ length: HISTORY_HOUR_COUNT }, (_, index) => {
    const ageH = HISTORY_HOUR_COUNT - 1 - index;
    const dailySwingC = 0.5 * Math.sin((ageH / 24) * 2 * Math.PI);
    return {
      t: new Date(endMs - ageH * HOUR_MS).toISOString(),
      levelM: levelM + 0.06 * Math.sin(ageH / 30) + ageH / 4_000,
      tempC: ageH > 90 && ageH < 104 ? null : tempC - ageH / 80 - dailySwingC,
    };
  });
}

export class FakeConditionsSource extends FakeEndpoint implements ConditionsSource {
  levelM = 433.62;
  tempC = 18.4;
  measurementAgeMs = 12 * 60_000;
  private readonly clock: Clock;

  constructor(connectivity: Connectivity, clock: Clock) {
    super(connectivity);
    this.clock = clock;
  }

  async fetchConditions(signal: AbortSignal): Promise<Conditions> {
    await this.receiveRequest(signal);
    const { levelM, tempC } = this;
    const measuredAtMs = this.clock.getWallTimeMs() - this.measurementAgeMs;
    const measuredAt = new Date(measuredAtMs).toISOString();
    return {
      levelM,
      tempC,
      measuredAt,
      levelMeasuredAt: measuredAt,
      tempMeasuredAt: measuredAt,
      levelSite: SAMPLE_SITE,
      tempSite: SAMPLE_SITE,
      history: createHistory(measuredAtMs, levelM, tempC),
    };
  }
}
