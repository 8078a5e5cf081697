import { drawMotorboat } from '../parts/boats';
import { drawArch, drawWalls, repeatInGrid } from '../parts/buildings';
import {
  composeScene,
  drawNearRidge,
  drawReflection,
  drawSun,
  drawWater,
} from '../parts/landscape';
import { drawMythenSkyline } from '../parts/skylines';
import { drawFirs, drawFlowers, drawTrees } from '../parts/vegetation';
import { drawJetty, drawQuay } from '../parts/waterfront';
import { drawAt, drawRect, fillPath, type Markup, repeatShapes, strokePath } from '../svg';

/** A window whose shutters have chevrons in Uri's colours. */
function drawChevronWindow(x: number, y: number): Markup {
  return drawAt(x, y, 1, [
    drawRect('skyBand', 0, 0, 36, 18),
    repeatInGrid(2, 3, 27, 5.5, strokePath('dark', 1.4, 'M1 4.5l3.5-3 3.5 3')),
    drawRect('dark', 9, 0, 18, 18),
    strokePath('snow', 1.2, 'M18 1V17M10 7H26'),
  ]);
}

function drawInn(): Markup {
  return [
    drawRect('dark', 360, 200, 56, 64),
    drawWalls('snow', 220, 260, 196, 42),
    repeatShapes(3, 46, 0, drawArch('dark', 234, 272, 26, 30)),
    drawWalls('snow', 352, 84, 14, 34),
    fillPath('accent', 'M288 92L352 102 436 204H370Z'),
    fillPath('timber', 'M212 262V226H208V190L288 94 368 190V226H364V262Z'),
    strokePath('dark', 6, 'M198 202L288 92 378 202'),
    drawChevronWindow(270, 128),
    repeatShapes(2, 44, 0, drawChevronWindow(248, 162)),
    repeatInGrid(3, 2, 48, 36, drawChevronWindow(222, 198)),
    fillPath(
      'accent',
      'M244 151H332L338 158H238ZM214 186H362L368 194H208ZM208 222H368L374 230H202Z',
    ),
    repeatInGrid(2, 2, 22, 26, drawRect('skyBand', 380, 212, 11, 15)),
    drawFlowers(218, 256, 16),
  ];
}

export function drawTreibHouse(): string {
  return composeScene([
    drawSun(104, 96),
    drawAt(-320, 24, 1, drawMythenSkyline()),
    drawNearRidge('170,274 330,110 470,50 600,76'),
    drawWater(),
    fillPath('forest', 'M380 300V190L600 130V300Z'),
    drawFirs('440,190 476,176 512,168 548,156 584,146', 62),
    drawTrees('462,294 530,294 584,294', 84),
    drawQuay(410, 290, 190),
    drawInn(),
    drawJetty(96, 292, 124),
    drawReflection(312, 312, 170),
    drawAt(150, 340, 0.7, drawMotorboat('accent')),
  ]);
}
