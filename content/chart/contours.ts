import { type PointD, ramerDouglasPeuckerD } from 'clipper2-ts';
import { contours } from 'd3-contour';
import type { Feature } from 'geojson';

import { createFeature } from './features';
import { calculateEdgeFade, convertPixelToCoordinate, type Terrain } from './terrain';

const LEVELS_M = Array.from({ length: 12 }, (_, index) => 600 + index * 200);
const SIMPLIFICATION_TOLERANCE_PX = 0.15;
/** Shorter lines are noise in the elevation data. */
const MINIMUM_POINT_COUNT = 24;
/** About 1 m. */
const COORDINATE_DECIMAL_COUNT = 5;

/** Splits `ring` into the runs of points that satisfy `isKept`. */
function splitRing(ring: PointD[], isKept: (point: PointD) => boolean): PointD[][] {
  const runs: PointD[][] = [[]];
  for (const point of ring) {
    if (isKept(point)) {
      runs.at(-1)?.push(point);
    } else {
      runs.push([]);
    }
  }
  return runs.filter((run) => run.length >= MINIMUM_POINT_COUNT);
}

function toRoundedCoordinate({ x, y }: PointD): number[] {
  return convertPixelToCoordinate(x, y).map((degrees) =>
    Number(degrees.toFixed(COORDINATE_DECIMAL_COUNT)),
  );
}

export function createContours(terrain: Terrain): Feature[] {
  const generator = contours().size([terrain.width, terrain.height]);
  const elevationsM = Array.from(terrain.elevationsM);
  return LEVELS_M.flatMap((levelM, levelIndex) => {
    // The levels end at three distances from the edge, so that they thin out with the relief.
    const minimumFade = 0.3 + (levelIndex % 3) * 0.25;
    return generator
      .contour(elevationsM, levelM)
      .coordinates.flat()
      .map((ring) => ring.map(([x = 0, y = 0]) => ({ x, y })))
      .flatMap((ring) =>
        splitRing(ring, ({ x, y }) => calculateEdgeFade(terrain, x, y) > minimumFade),
      )
      .map((run) => ramerDouglasPeuckerD(run, SIMPLIFICATION_TOLERANCE_PX).map(toRoundedCoordinate))
      .map((coordinates) => createFeature('contour', { type: 'LineString', coordinates }));
  });
}
