import type { TFunction } from 'i18next';

import type { LatLon } from '../../../contracts/common';
import type { PlaceName } from '../../../contracts/lake';
import type { PackContent } from '../../../contracts/packContent';
import { calculateLakeArea, isInBounds } from '../../geo/bounds';
import { findNearest } from '../../geo/findNearest';
import { calculateBearingDeg, calculateDistanceM } from '../../geo/sphere';
import { formatDistance } from '../../i18n/formatDistance';
import { getLakeIndex, locatePosition } from '../zones/lakeIndex';

const COMPASS_POINTS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'] as const;
const MIN_DIRECTION_DISTANCE_M = 50;

export function formatDirection(bearingDeg: number, t: TFunction): string {
  const compassPoint = COMPASS_POINTS[Math.round(bearingDeg / 45) % COMPASS_POINTS.length] ?? 'n';
  return t(`emergency.directions.${compassPoint}`);
}

/** The nearest basin label can lie behind a headland, so one in line of sight is preferred. */
function findBasin(content: PackContent, position: LatLon): PlaceName | null {
  const index = getLakeIndex(content);
  if (locatePosition(index, position).surface === 'land') {
    return null;
  }
  const { basins } = content.lake;
  const visibleBasins = basins.filter(
    (basin) => index.water.findCrossings(position, basin).length === 0,
  );
  return findNearest(position, visibleBasins) ?? findNearest(position, basins);
}

/** Returns text such as "400 m north-east of Isleten, Urnersee", or null away from the lake. */
export function describePosition(content: PackContent, position: LatLon, t: TFunction) {
  const place = findNearest(position, [...content.stations, ...content.lake.towns]);
  if (place === null || !isInBounds(position, calculateLakeArea(content.lake.bounds))) {
    return null;
  }
  const distanceM = calculateDistanceM(place, position);
  const placeText =
    distanceM < MIN_DIRECTION_DISTANCE_M
      ? t('emergency.position.at', { place: place.name })
      : t('emergency.position.relative', {
          distance: formatDistance(distanceM),
          direction: formatDirection(calculateBearingDeg(place, position), t),
          place: place.name,
        });
  const basin = findBasin(content, position);
  return basin ? `${placeText}, ${basin.name}` : placeText;
}
