import {
  drawArch,
  drawRoof,
  drawShutteredWindow,
  drawWalls,
  repeatInGrid,
} from '../parts/buildings';
import { drawSwan } from '../parts/figures';
import { composeScene, drawReflection, drawSun, drawWater } from '../parts/landscape';
import { drawPilatusSkyline } from '../parts/skylines';
import { drawFlowers, drawPoplars, drawTrees } from '../parts/vegetation';
import { drawQuay } from '../parts/waterfront';
import { drawAt, drawRect, fillPath, type Markup, repeatShapes, strokePath } from '../svg';

function drawVilla(): Markup {
  return [
    drawRect('snow', 232, 142, 112, 100),
    drawRect('wall', 344, 142, 36, 100),
    repeatShapes(2, 48, 0, drawWalls('snow', 276, 88, 9, 22)),
    drawRoof('timber', 306, 143, 166, 44, 52),
    repeatShapes(2, 36, 0, [
      drawRect('snow', 268, 120, 13, 14),
      drawRect('dark', 271, 124, 7, 10),
      drawRoof('accent', 274.5, 121, 19, 8),
    ]),
    repeatInGrid(4, 3, 27, 30, drawShutteredWindow('forest', 243, 153)),
    repeatShapes(3, 0, 30, drawShutteredWindow('forest', 357, 153)),
    drawRect('snow', 263, 210, 50, 22),
    drawArch('timber', 279, 211, 18, 31),
    strokePath('dark', 1.4, 'M262 196H314V204H262ZM275 196v8m13-8v8m13-8v8'),
  ];
}

export function drawWagnerMuseum(): string {
  return composeScene([
    drawSun(500, 96),
    drawPilatusSkyline(),
    drawWater(),
    drawTrees('396,250 214,250 486,274', 104),
    drawPoplars('176,262 140,270 436,262 108,282', 156),
    drawVilla(),
    fillPath('meadow', 'M24 304Q130 244 232 238H380Q490 244 584 304Z'),
    fillPath('wall', 'M280 238H296Q290 258 324 272T352 304H322Q326 286 300 274T280 238Z'),
    drawFlowers(236, 240, 4),
    drawFlowers(308, 240, 8),
    drawTrees('88,300 520,302', 42),
    drawQuay(20, 300, 568),
    drawReflection(300, 324, 130),
    drawAt(410, 364, 0.9, drawSwan()),
  ]);
}
