import {
  drawArch,
  drawClock,
  drawRoof,
  drawTower,
  drawWalls,
  repeatInGrid,
} from '../parts/buildings';
import { composeScene, drawFarRidge, drawReflection, drawSun, drawWater } from '../parts/landscape';
import { drawTrees } from '../parts/vegetation';
import { drawQuay } from '../parts/waterfront';
import { drawCircle, drawRect, fillPath, type Markup, repeatShapes, strokePath } from '../svg';

function drawChateau(): Markup {
  const slate = { roof: 'midShade', baseY: 212 } as const;
  return [
    repeatShapes(2, 84, 0, drawRect('accent', 244, 100, 7, 30)),
    drawRect('snow', 215, 150, 150, 62),
    drawRect('wall', 312, 150, 8, 62),
    drawRoof('midShade', 290, 150, 158, 36, 110),
    repeatShapes(2, 88, 0, repeatInGrid(2, 2, 16, 29, drawArch('dark', 235, 157, 8, 17))),
    drawRect('accent', 215, 179, 150, 2),
    drawWalls('snow', 268, 122, 44, 90),
    drawRoof('midShade', 290, 122, 52, 54, 14),
    strokePath('dark', 1.6, 'M283 68V56M297 68V56M283 64H297'),
    drawClock(286, 108, 7),
    repeatInGrid(2, 2, 14, 26, drawArch('dark', 274, 132, 8, 17)),
    drawArch('timber', 277, 188, 16, 24),
    repeatShapes(2, 84, 0, [drawArch('snow', 240, 130, 14, 21), drawArch('dark', 244, 135, 6, 12)]),
    drawTower({ ...slate, centerX: 214, width: 26, height: 72, roofHeight: 50 }),
    drawTower({ ...slate, centerX: 366, width: 26, height: 72, roofHeight: 50 }),
    repeatInGrid(2, 2, 152, 20, drawRect('dark', 208, 168, 6, 11)),
  ];
}

function drawChapel(): Markup {
  return [
    drawRoof('midShade', 426, 160, 13, 52),
    drawWalls('snow', 402, 178, 52, 36),
    drawRoof('midShade', 428, 178, 58, 26, 28),
    repeatShapes(3, 12, 0, drawArch('dark', 406, 184, 6, 20)),
  ];
}

/** The statue of Christ on the rock below the castle. */
function drawStatue(): Markup {
  return [
    fillPath('farLight', 'M96 324L104 296 128 286 152 298 166 324Z'),
    fillPath('farShade', 'M128 286L152 298 166 324H134L138 304Z'),
    fillPath('snow', 'M121 288L124 262H132L135 288Z'),
    strokePath('snow', 3.5, 'M113 258L128 265 143 258'),
    drawCircle('snow', 128, 256, 4),
  ];
}

export function drawMeggenhornCastle(): string {
  return composeScene([
    drawSun(120, 104),
    drawFarRidge('330,220 470,122 540,150 600,136'),
    drawFarRidge('0,200 70,176 200,230 340,250'),
    drawWater(),
    fillPath('forest', 'M70 300Q110 214 190 170Q300 130 420 166L600 190V300Z'),
    drawTrees('168,226 482,216 536,218 584,224', 86),
    drawChateau(),
    drawChapel(),
    fillPath('meadow', 'M130 300Q150 236 196 216H470L600 236V300Z'),
    drawRect('wall', 190, 210, 276, 9),
    Array.from({ length: 13 }, (_, index) =>
      repeatShapes(7, (index * 7 - 32) / 6, 9, drawCircle('forest', 212 + index * 20, 230, 5)),
    ),
    drawQuay(66, 296, 534),
    drawStatue(),
    drawReflection(300, 320, 150),
  ]);
}
