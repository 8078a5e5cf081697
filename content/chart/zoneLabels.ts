import type { Feature } from 'geojson';
import polylabel from 'polylabel';

import {
  type ChartFeatureKind,
  getSportsKey,
  selectBans,
  SPORT_SELECTIONS,
} from '../../contracts/chart';
import type { LocalizedText } from '../../contracts/common';
import type { Coordinate } from '../../contracts/geometry';
import type { Sport, Zone } from '../../contracts/zone';
import { toCoordinate, toPoint, UNITS_PER_METRE } from '../lake/plane';
import { createLabel } from './features';

/** At the lake's latitude. */
const METRES_PER_DP_AT_ZOOM_0 = 53_400;
const POSITION_PRECISION_M = 5;
const LABEL_ZOOMS = { earliest: 11, latest: 16 };

/** A label appears once its area has room for a circle of this radius. */
const TEXT_RADIUS_DP = 22;
const ICON_RADIUS_DP = 13;

const CLOSED_TEXT: LocalizedText = { en: 'Closed', de: 'Gesperrt' };
const SPORT_NAMES: Record<Sport, LocalizedText> = {
  windsurf: { en: 'windsurfing', de: 'Windsurfen' },
  kitesurf: { en: 'kiting', de: 'Kiten' },
  wakeboard: { en: 'wakeboarding', de: 'Wakeboarden' },
};

function formatBan(sports: Sport[]): LocalizedText {
  return {
    en: `No ${sports.map((sport) => SPORT_NAMES[sport].en).join(' or ')}`,
    de: `Kein ${sports.map((sport) => SPORT_NAMES[sport].de).join(' und ')}`,
  };
}

function findLargestInnerCircle(polygon: Coordinate[][]) {
  const rings = polygon.map((ring) => ring.map(toPoint).map(({ x, y }) => [x, y]));
  const pole = polylabel(rings, POSITION_PRECISION_M * UNITS_PER_METRE);
  const [x = 0, y = 0] = pole;
  return { center: toCoordinate({ x, y }), radiusM: pole.distance / UNITS_PER_METRE };
}

function labelZone(kind: ChartFeatureKind, zone: Zone, radiusDp: number, properties?: object) {
  return zone.polygon.coordinates.map(findLargestInnerCircle).flatMap(({ center, radiusM }) => {
    const fittingZoom = Math.round(Math.log2((METRES_PER_DP_AT_ZOOM_0 * radiusDp) / radiusM));
    const minZoom = Math.min(Math.max(fittingZoom, LABEL_ZOOMS.earliest), LABEL_ZOOMS.latest);
    return radiusM > POSITION_PRECISION_M ? [createLabel(kind, center, minZoom, properties)] : [];
  });
}

/** Only an outright ban gets a label. "No kiting" would misstate a launching rule. */
function createBanLabels(zones: Zone[], sports: readonly Sport[]): Feature[] {
  return selectBans(zones, sports)
    .filter((zone) => zone.restriction === 'no_riding')
    .flatMap((zone) =>
      labelZone('sport_ban', zone, TEXT_RADIUS_DP, {
        sports: getSportsKey(sports),
        ...formatBan(sports.filter((sport) => zone.bannedSports.includes(sport))),
      }),
    );
}

export function createZoneLabels(zones: Zone[]): Feature[] {
  const banLabels = Object.values(SPORT_SELECTIONS).flatMap((sports) =>
    createBanLabels(zones, sports),
  );
  const otherLabels = zones.flatMap((zone) => {
    switch (zone.type) {
      case 'lock':
        return labelZone(zone.type, zone, TEXT_RADIUS_DP, CLOSED_TEXT);
      case 'nature':
      case 'water_protection':
        return labelZone(zone.type, zone, ICON_RADIUS_DP);
      default:
        return [];
    }
  });
  return [...banLabels, ...otherLabels];
}
