import { drawSailboat, drawSwissFlag } from '../parts/boats';
import { drawArch, drawWalls, repeatInGrid } from '../parts/buildings';
import {
  composeScene,
  drawCloud,
  drawFarRidge,
  drawNearRidge,
  drawSun,
  drawWater,
} from '../parts/landscape';
import { drawFirs } from '../parts/vegetation';
import {
  applyTransform,
  drawAt,
  drawCircle,
  drawRect,
  fillPath,
  type Markup,
  repeatShapes,
  strokePath,
} from '../svg';

/** The railcar's compartments are stepped to stay level on the 48% gradient. */
function drawRailcar(): Markup {
  return applyTransform('translate(232 326) skewY(-25.6)', [
    drawRect('wall', -240, 0, 620, 30),
    repeatShapes(14, 44, 0, drawArch('forest', -232, 11, 30, 30)),
    strokePath('dark', 3, 'M-240 0H380'),
    repeatShapes(2, 84, 0, drawCircle('dark', 22, -6, 6)),
    strokePath('dark', 2, 'M66-56l-12-10 12-10m-9 0h18'),
    drawRect('accent', 0, -54, 128, 47, 5),
    drawRect('snow', -2, -58, 132, 6, 3),
    repeatShapes(5, 24, 0, drawRect('sky', 7, -46, 18, 19, 2)),
    drawSwissFlag(56, -25, 16),
  ]);
}

function drawSummitHotel(): Markup {
  return [
    drawRect('wall', 260, 122, 58, 6),
    drawWalls('snow', 268, 104, 42, 20),
    repeatInGrid(6, 2, 6.6, 7, drawRect('dark', 270.5, 108, 4, 4)),
    drawRect('accent', 265, 100, 48, 4, 2),
  ];
}

export function drawPilatus(): string {
  return composeScene([
    drawSun(110, 96, 38),
    drawFarRidge(
      '0,236 70,176 104,140 132,156 172,92 196,108 232,48 266,120 310,122 352,38 388,92 414,72 452,128 484,110 540,172 600,196',
      94,
    ),
    drawSummitHotel(),
    drawCloud(456, 66, 96),
    drawNearRidge('0,250 90,208 200,240 300,196 420,240 600,220'),
    drawWater(290),
    drawAt(70, 328, 0.3, drawSailboat()),
    fillPath('forest', 'M80 400L600 150V400Z'),
    drawFirs('470,218 504,200 540,184 578,166', 58),
    drawRailcar(),
    fillPath('meadow', 'M150 400L600 184V400Z'),
    drawFirs('400,384 446,350 494,396 530,316 574,364', 84),
  ]);
}
