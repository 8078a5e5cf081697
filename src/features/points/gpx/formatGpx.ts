import { escapeUTF8 as escapeXml } from 'entities/escape';

import type { PointCategory, UserPoint } from '../userPoint';

/** Garmin's symbol names, which most chart plotters know. */
const SYMBOLS: Record<PointCategory, string> = {
  anchorage: 'Anchor',
  hazard: 'Skull and Crossbones',
  favourite: 'Flag, Blue',
  other: 'Waypoint',
};

function formatWaypoint(point: UserPoint): string {
  return `  <wpt lat="${point.lat}" lon="${point.lon}">
    <time>${point.createdAt}</time>
    <name>${escapeXml(point.name)}</name>
    <desc>${escapeXml(point.note)}</desc>
    <sym>${SYMBOLS[point.category]}</sym>
    <type>${point.category}</type>
    <extensions>
      <lake:pointId>${point.id}</lake:pointId>
      <lake:updatedAt>${point.updatedAt}</lake:updatedAt>
    </extensions>
  </wpt>
`;
}

export function formatGpx(points: readonly UserPoint[]): string {
  return `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Lake Lucerne" xmlns="http://www.topografix.com/GPX/1/1" xmlns:lake="urn:lake-lucerne-navigation:gpx:1">
${points.map(formatWaypoint).join('')}</gpx>
`;
}
