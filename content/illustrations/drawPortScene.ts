import { createHash } from 'node:crypto';

import type { Port } from '../../contracts/port';
import { composeScene, drawNearRidge, drawWater, SCENE_WIDTH } from './parts/landscape';
import { drawQuay } from './parts/waterfront';
import { BACKDROPS } from './ports/backdrops';
import { drawCraneBerth } from './ports/crane';
import { BOAT_COLORS, GUEST_JETTY_MOORINGS, HARBOUR_MOORINGS } from './ports/moorings';
import { GUEST_JETTY_SHORES, HARBOUR_SHORES } from './ports/shores';
import { drawAt, fillPath, type Markup, mirrorShapes } from './svg';

const VARIANTS_BY_TYPE = {
  harbour: { shores: HARBOUR_SHORES, moorings: HARBOUR_MOORINGS },
  guest_jetty: { shores: GUEST_JETTY_SHORES, moorings: GUEST_JETTY_MOORINGS },
};

const SIDES = [
  { shoreX: 196, ridgeCrest: '0,168 70,132 190,184 230,178 420,274', isMirrored: false },
  { shoreX: 196, ridgeCrest: '0,190 150,138 290,204 440,274', isMirrored: false },
  { shoreX: 404, ridgeCrest: '180,274 370,180 410,186 530,126 600,158', isMirrored: true },
  { shoreX: 404, ridgeCrest: '160,274 310,204 450,142 600,194', isMirrored: true },
];

/** Chosen so that no two of the lake's ports share both their shore and their moorings. */
const VARIANT_SEED = 1336943;

/** Picks a variant by hashing `portId` with `aspect`, so the aspects vary independently. */
function pickVariant<Variant>(variants: Variant[], portId: string, aspect: string): Variant {
  const hash = createHash('sha256')
    .update(`${VARIANT_SEED}/${portId}/${aspect}`)
    .digest()
    .readUInt32BE();
  return variants[hash % variants.length] as Variant;
}

/** Returns the SVG document of a generic port. It depicts no real layout or approach. */
export function drawPortScene(port: Pick<Port, 'id' | 'type' | 'facilities'>): string {
  const { shores, moorings } = VARIANTS_BY_TYPE[port.type];
  const side = pickVariant(SIDES, port.id, 'sides');
  const drawBackdrop = pickVariant(BACKDROPS, port.id, 'background');
  const drawShore = pickVariant(shores, port.id, 'shore');
  const hasCrane = port.facilities.includes('crane');
  const drawMoorings = hasCrane ? drawCraneBerth : pickVariant(moorings, port.id, 'moorings');
  // Ridges and buildings are never mirrored, because their shade must stay on the right.
  const orientShapes = (content: Markup) =>
    side.isMirrored ? mirrorShapes(content, SCENE_WIDTH / 2) : content;

  return composeScene([
    drawBackdrop(),
    drawNearRidge(side.ridgeCrest),
    drawWater(),
    orientShapes(fillPath('meadow', 'M0 220Q200 216 350 274H0Z')),
    drawAt(side.shoreX, 274, 1.25, drawShore()),
    orientShapes([
      drawQuay(0, 272, 354),
      drawMoorings(pickVariant(BOAT_COLORS, port.id, 'colors')),
    ]),
  ]);
}
