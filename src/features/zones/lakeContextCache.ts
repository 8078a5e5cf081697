import type { PackContent } from '../../../contracts/packContent';
import { calculateLakeArea } from '../../geo/bounds';
import { getLakeIndex } from './lakeIndex';
import { calculateLakeMoment } from './lakeMoment';
import type { MonitorContext } from './monitorRules';

const MINUTE_MS = 60_000;

type LakeContext = Omit<MonitorContext, 'craft'>;

/** Returns a getter that recalculates only when the pack or the minute has changed. */
export function createLakeContextCache() {
  let cache: { content: PackContent; minute: number; context: LakeContext } | null = null;

  return function getLakeContext(content: PackContent, wallTimeMs: number): LakeContext {
    const minute = Math.floor(wallTimeMs / MINUTE_MS);
    if (cache?.content !== content || cache.minute !== minute) {
      const context = {
        index: getLakeIndex(content),
        lakeArea: calculateLakeArea(content.lake.bounds),
        moment: calculateLakeMoment(wallTimeMs, content),
      };
      cache = { content, minute, context };
    }
    return cache.context;
  };
}
