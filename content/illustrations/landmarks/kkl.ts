import { drawMotorboat } from '../parts/boats';
import { repeatInGrid } from '../parts/buildings';
import {
  composeScene,
  drawNearRidge,
  drawReflection,
  drawSun,
  drawWater,
} from '../parts/landscape';
import { drawPilatusSkyline } from '../parts/skylines';
import { drawTrees } from '../parts/vegetation';
import { drawQuay } from '../parts/waterfront';
import {
  drawAt,
  drawRect,
  fillPath,
  type Markup,
  mirrorShapes,
  repeatShapes,
  strokePath,
} from '../svg';

function drawHalls(): Markup {
  return [
    drawRect('dark', 112, 166, 416, 112),
    drawRect('water', 124, 184, 104, 94),
    repeatShapes(3, 0, 26, drawRect('skyBand', 136, 200, 52, 7)),
    drawRect('sun', 200, 214, 18, 34),
    fillPath('accent', 'M240 184H344V246H240Z'),
    drawRect('timber', 322, 184, 22, 62),
    drawRect('skyBand', 252, 204, 58, 9),
    repeatShapes(6, 17, 0, drawRect('skyBand', 243, 252, 14, 26)),
    drawRect('farShade', 358, 184, 162, 94),
    repeatInGrid(10, 6, 16, 15, drawRect('midShade', 361, 188, 12.5, 11)),
    repeatShapes(4, 16, 0, drawRect('skyBand', 393, 233, 12.5, 11)),
  ];
}

function drawCantileveredRoof(): Markup {
  return [
    fillPath('dark', 'M22 146L430 126 584 170 528 186H112Z'),
    fillPath('midShade', 'M34 148L428 131 356 180H116Z'),
    strokePath('waterLight', 1.6, 'M110 155l90-3m30 9l110-3m-70-13l90-4M150 169h70'),
    strokePath('dark', 3, 'M22 146L430 126 584 170'),
  ];
}

function drawFountain(): Markup {
  const jets = strokePath('snow', 2.5, 'M0 0Q6-88 22 0M0 0Q16-52 34 0');
  return drawAt(178, 278, 1, [jets, mirrorShapes(jets), strokePath('snow', 4, 'M0 0V-66')]);
}

export function drawKkl(): string {
  return composeScene([
    drawSun(196, 82),
    drawAt(230, -30, 1, drawPilatusSkyline()),
    drawNearRidge('0,214 60,196 300,250 600,200'),
    drawHalls(),
    drawCantileveredRoof(),
    drawTrees('30,280 72,280 566,280', 54),
    drawWater(284),
    drawFountain(),
    drawQuay(0, 276, 600),
    drawReflection(292, 298, 104, 'accent'),
    drawReflection(176, 298, 70),
    drawReflection(436, 298, 120, 'farShade'),
    drawAt(300, 368, 0.8, drawMotorboat('snow')),
  ]);
}
