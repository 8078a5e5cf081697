import {
  drawArch,
  drawClock,
  drawRoof,
  drawTower,
  drawTownHouses,
  drawWalls,
} from '../parts/buildings';
import { drawVisitor } from '../parts/figures';
import {
  composeScene,
  drawNearRidge,
  drawReflection,
  drawSun,
  drawWater,
} from '../parts/landscape';
import { drawTrees } from '../parts/vegetation';
import { drawQuay } from '../parts/waterfront';
import { applyTransform, drawRect, fillPath, type Markup, repeatShapes } from '../svg';

function drawMaennliTower(): Markup {
  return [
    drawWalls('wall', 84, 138, 42, 110),
    repeatShapes(3, 11, 0, drawRect('wall', 91, 131, 6, 8)),
    repeatShapes(2, 40, 0, [
      drawWalls('wall', 78, 124, 14, 28),
      drawRoof('accent', 85, 124, 18, 20),
    ]),
    drawVisitor('dark', 125, 106),
    repeatShapes(2, 0, 28, drawArch('dark', 97, 158, 6, 13)),
  ];
}

function drawClockTower(): Markup {
  return [
    drawWalls('snow', 280, 112, 76, 140),
    drawRoof('accent', 318, 112, 90, 44, 22),
    drawRect('dark', 314, 58, 8, 11),
    drawRoof('accent', 318, 59, 14, 14),
    repeatShapes(3, 16, 0, drawRect('dark', 289, 118, 7, 8)),
    drawClock(308, 158, 23),
    repeatShapes(2, 20, 0, fillPath('waterLight', 'M290 190h16v12l-8 8-8-8Z')),
  ];
}

export function drawMuseggWall(): string {
  const battlements = [
    drawRect('wall', 0, 0, 300, 60),
    repeatShapes(19, 16, 0, drawRect('wall', 0, -7, 10, 8)),
    repeatShapes(9, 32, 0, drawRect('timber', 19, 12, 3, 10)),
  ];
  return composeScene([
    drawSun(410, 88),
    drawNearRidge('0,176 50,150 150,126 250,104 330,96 420,118 500,128 600,170'),
    drawTrees('30,222 160,206 252,196 388,196 486,208 574,222', 62),
    applyTransform('translate(0 220) skewY(-6)', battlements),
    applyTransform('translate(300 188) skewY(6)', battlements),
    drawMaennliTower(),
    drawTower({ centerX: 206, baseY: 250, width: 36, height: 136, roofHeight: 70 }),
    drawClockTower(),
    drawTower({ centerX: 436, baseY: 250, width: 44, height: 98, roofHeight: 32 }),
    drawTower({ centerX: 532, baseY: 260, width: 36, height: 86, roofHeight: 26 }),
    fillPath('meadow', 'M0 258Q300 204 600 258V320H0Z'),
    drawTrees('62,272 176,262 410,262 500,270', 36),
    drawTownHouses(-4, 318, 16),
    drawWater(322),
    drawQuay(0, 316, 600),
    drawReflection(308, 340, 110),
  ]);
}
