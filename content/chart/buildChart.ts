import type { MultiPolygon } from '../../contracts/geometry';
import type { Lake } from '../../contracts/lake';
import type { Zone } from '../../contracts/zone';
import type { PackPart } from '../pack/PackPart';

interface ChartInput {
  lake: Lake;
  neighbouringLakes: MultiPolygon;
  zones: Zone[];
  /** The water farther from the shore than the inner zone, and than the outer zone. */
  waterBeyond: { innerZone: MultiPolygon; outerZone: MultiPolygon };
  /** Null for the sample pack, which has no relief. */
  terrainPath: string | null;
}

export async function buildChart(_input: ChartInput): Promise<PackPart<'chart'>> {
  return { content: { chart: {} }, files: {} };
}
