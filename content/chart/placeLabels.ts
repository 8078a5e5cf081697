import { join } from 'node:path';

import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import type { Feature } from 'geojson';
import { z } from 'zod';

import { type LatLon, latLonSchema } from '../../contracts/common';
import type { MultiPolygon } from '../../contracts/geometry';
import type { Lake } from '../../contracts/lake';
import { toCoordinate } from '../../src/geo/coordinates';
import { calculateDestination } from '../../src/geo/sphere';
import { readYaml } from '../pack/readYaml';
import { createLabel } from './features';

const peakSchema = latLonSchema.extend({ name: z.string(), elevationM: z.int(), minZoom: z.int() });

/** The towns by which people orient themselves when the whole lake is in view. */
const TOWN_MIN_ZOOMS: Record<string, number> = {
  Luzern: 7,
  Brunnen: 8,
  Flüelen: 8,
  'Küssnacht am Rigi': 8,
  Beckenried: 9,
  Gersau: 9,
  Stansstad: 9,
  Weggis: 9,
};
const DEFAULT_TOWN_MIN_ZOOM = 10;
/** The basins that hold their name one zoom earlier than the others. */
const WIDE_BASINS = ['Chrüztrichter', 'Gersauer Becken', 'Vitznauer Becken'];
const BASIN_MIN_ZOOMS = { wide: 10, narrow: 11 };

/** The side of a label that faces a lake in the north, north-east, east and so on. */
const ANCHORS = [
  'top',
  'top-right',
  'right',
  'bottom-right',
  'bottom',
  'bottom-left',
  'left',
  'top-left',
];
const WATER_PROBE_DISTANCE_M = 1_200;

/** Returns the `text-anchor` with which a town's name extends away from the water. */
function selectInlandAnchor(town: LatLon, shoreline: MultiPolygon): string {
  const waterProbeCounts = ANCHORS.map((_, index) => {
    const probes = [-45, -22, 0, 22, 45].map((offsetDeg) =>
      calculateDestination(town, index * 45 + offsetDeg, WATER_PROBE_DISTANCE_M),
    );
    return probes.filter((probe) => booleanPointInPolygon(toCoordinate(probe), shoreline)).length;
  });
  return ANCHORS[waterProbeCounts.indexOf(Math.max(...waterProbeCounts))]!;
}

export function createPlaceLabels(
  { towns, basins, shoreline }: Lake,
  stationNames: string[],
): Feature[] {
  const peaks = readYaml(join(__dirname, 'peaks.yaml'), z.array(peakSchema));
  return [
    ...towns.map(({ name, ...position }) => {
      const minZoom = TOWN_MIN_ZOOMS[name] ?? DEFAULT_TOWN_MIN_ZOOM;
      return createLabel('town', toCoordinate(position), minZoom, {
        name,
        anchor: selectInlandAnchor(position, shoreline),
        hasStation: stationNames.includes(name),
      });
    }),
    ...basins.map(({ name, ...position }) => {
      const minZoom = BASIN_MIN_ZOOMS[WIDE_BASINS.includes(name) ? 'wide' : 'narrow'];
      return createLabel('basin', toCoordinate(position), minZoom, { name });
    }),
    ...peaks.map(({ name, elevationM, minZoom, ...position }) =>
      createLabel('peak', toCoordinate(position), minZoom, { name: `${name}\n${elevationM} m` }),
    ),
  ];
}
