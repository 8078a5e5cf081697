import {
  drawArch,
  drawHouse,
  drawRoof,
  drawSteppedGable,
  drawTower,
  drawWalls,
  repeatInGrid,
} from '../parts/buildings';
import {
  composeScene,
  drawFarRidge,
  drawNearRidge,
  drawReflection,
  drawSun,
  drawWater,
} from '../parts/landscape';
import { drawFirs, drawTrees } from '../parts/vegetation';
import { drawQuay } from '../parts/waterfront';
import { drawCircle, drawRect, fillPath, type Markup, repeatShapes, strokePath } from '../svg';

function drawRuin(): Markup {
  return [
    fillPath('farLight', 'M404 170V92H416V100H428V88H440L446 108H456V136H490V146H506V176Z'),
    fillPath('farShade', 'M440 88L446 108H456V172H440Z'),
    drawArch('dark', 416, 112, 9, 18),
  ];
}

function drawCastle(): Markup {
  return [
    drawRect('wall', 260, 194, 116, 62),
    drawRoof('accent', 310, 194, 140, 36, 100),
    repeatInGrid(2, 2, 16, 28, drawArch('dark', 279, 202, 8, 17)),
    drawWalls('snow', 226, 116, 46, 140),
    drawWalls('wall', 221, 106, 56, 16),
    repeatShapes(4, 15.3, 0, drawRect('wall', 221, 98, 10, 9)),
    drawTower({
      centerX: 274,
      baseY: 136,
      width: 15,
      height: 46,
      roofHeight: 34,
    }),
    strokePath('dark', 1.6, 'M238 100V62'),
    fillPath('accent', 'M239 62l24 7-24 7Z'),
    repeatInGrid(2, 4, 13, 29, drawArch('dark', 233, 132, 7, 17)),
    drawSteppedGable('snow', 310, 190, 60, 5),
    drawRect('snow', 310, 190, 60, 66),
    drawRect('wall', 370, 194, 8, 62),
    drawCircle('dark', 340, 170, 5),
    repeatInGrid(3, 2, 17, 30, drawArch('dark', 319, 194, 8, 20)),
    drawTower({ centerX: 386, baseY: 256, width: 20, height: 70 }),
  ];
}

export function drawNeuhabsburgCastle(): string {
  return composeScene([
    drawSun(128, 110),
    drawFarRidge('0,190 70,158 190,214 300,250'),
    drawNearRidge('120,240 210,96 270,70 420,120 600,150'),
    drawRuin(),
    fillPath('forest', 'M60 290Q130 200 214 124Q300 110 380 146Q500 150 600 200V290Z'),
    drawFirs('168,186 140,216 196,160 320,136 352,146 380,156 524,182 556,192 586,206', 54),
    drawWater(290),
    drawCastle(),
    fillPath('meadow', 'M20 296Q150 256 220 254H410Q520 256 600 274V296Z'),
    drawTrees('182,268 132,280 438,264 490,270 552,276', 66),
    drawQuay(14, 292, 586),
    drawHouse({ centerX: 420, baseY: 310, width: 46, height: 24, wall: 'timber' }),
    drawArch('dark', 404, 290, 22, 20),
    drawReflection(296, 316, 140),
  ]);
}
