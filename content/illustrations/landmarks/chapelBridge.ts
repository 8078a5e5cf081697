import { drawArch, drawHouse, drawTownHouses, drawWalls } from '../parts/buildings';
import { drawSwan } from '../parts/figures';
import {
  composeScene,
  drawNearRidge,
  drawReflection,
  drawSun,
  drawWater,
} from '../parts/landscape';
import { drawPilatusSkyline } from '../parts/skylines';
import { drawFlowers } from '../parts/vegetation';
import {
  applyTransform,
  drawAt,
  drawRect,
  fillPath,
  type Markup,
  repeatShapes,
  strokePath,
} from '../svg';

function drawWaterTower(): Markup {
  return [
    drawRect('snow', 278, 140, 24, 164),
    drawRect('wall', 302, 140, 42, 164),
    drawRect('timber', 344, 140, 24, 164),
    repeatShapes(2, 0, 38, drawArch('dark', 319, 164, 8, 15)),
    strokePath('wall', 3, 'M283 176h9m-4 22h9m-14 20h8'),
    drawWalls('timber', 273, 120, 100, 26),
    repeatShapes(3, 21, 0, drawRect('sky', 283, 128, 8, 10)),
    strokePath('dark', 2, 'M323 36V16'),
    fillPath('accent', 'M323 30L366 106 381 122H265L280 106Z'),
    fillPath('sun', 'M323 30L298 122H265L280 106Z'),
    fillPath('timber', 'M323 30L366 106 381 122H348Z'),
  ];
}

function drawCoveredBridge(): Markup {
  return applyTransform('translate(0 262) skewY(-3)', [
    repeatShapes(13, 48, 0, strokePath('dark', 4, 'M14 44L10 76M26 44L30 76M12 62H28')),
    drawRect('dark', 0, 14, 600, 16),
    repeatShapes(25, 24, 0, strokePath('timber', 3, 'M8 30V14M2 15L8 21 14 15')),
    drawRect('timber', 0, 29, 600, 19),
    drawFlowers(0, 34, 68),
    drawRect('accent', 0, -3, 600, 19),
    drawRect('sun', 0, -4, 600, 2.5),
  ]);
}

function drawJesuitTower(x: number): Markup {
  return [
    drawWalls('snow', x - 10, 196, 20, 70),
    drawArch('dark', x - 5, 202, 6, 12),
    fillPath('forest', `M${x - 10} 197c-12-16 7-20 10-38c3 18 22 22 10 38Z`),
  ];
}

export function drawChapelBridge(): string {
  return composeScene([
    drawSun(462, 104),
    drawPilatusSkyline(),
    drawNearRidge('0,232 80,206 260,244 520,200 600,214'),
    drawHouse({ centerX: 492, baseY: 262, width: 46, height: 42 }),
    drawJesuitTower(464),
    drawJesuitTower(520),
    drawTownHouses(0, 272, 5),
    drawWater(256),
    drawWaterTower(),
    drawCoveredBridge(),
    drawReflection(323, 334, 96, 'wall'),
    drawAt(216, 364, 1, drawSwan()),
  ]);
}
