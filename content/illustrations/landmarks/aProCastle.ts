import {
  drawArch,
  drawCross,
  drawShutteredWindow,
  drawSteppedGable,
  drawTower,
  repeatInGrid,
} from '../parts/buildings';
import { drawSwan } from '../parts/figures';
import {
  composeScene,
  drawFarRidge,
  drawNearRidge,
  drawReflection,
  drawSun,
} from '../parts/landscape';
import { drawFlowers, drawReeds, drawTrees } from '../parts/vegetation';
import { drawAt, drawRect, fillPath, type Markup, repeatShapes, strokePath } from '../svg';

function drawManor(): Markup {
  return [
    drawRect('wall', 316, 170, 64, 110),
    fillPath('accent', 'M272 106H346L388 172H310Z'),
    drawSteppedGable('snow', 222, 172, 98, 6),
    drawRect('snow', 222, 172, 98, 108),
    drawShutteredWindow('accent', 266.5, 124),
    repeatShapes(2, 30, 0, drawShutteredWindow('accent', 251.5, 152)),
    repeatInGrid(3, 2, 30, 30, drawShutteredWindow('accent', 236.5, 184)),
    repeatShapes(2, 0, 30, drawShutteredWindow('accent', 331, 184)),
    drawTower({ centerX: 372, baseY: 280, width: 34, height: 142, roofHeight: 72 }),
    repeatShapes(2, 0, 34, drawRect('dark', 364, 184, 7, 12)),
    drawCross('dark', 372, 67, 12),
  ];
}

function drawCurtainWall(): Markup {
  return [
    drawRect('wall', 176, 262, 256, 36),
    repeatShapes(14, 18, 0, [
      drawRect('wall', 182, 253, 11, 10),
      drawRect('accent', 181, 251, 13, 3),
    ]),
    drawTower({ centerX: 176, baseY: 298, width: 26, height: 54, roofHeight: 28 }),
    drawTower({ centerX: 432, baseY: 298, width: 26, height: 54, roofHeight: 28 }),
    drawArch('dark', 258, 268, 26, 30),
    fillPath('timber', 'M258 296H284L296 352H240Z'),
    strokePath('wall', 2, 'M256 288L238 340V352M286 288L298 340V352'),
  ];
}

export function drawAProCastle(): string {
  return composeScene([
    drawSun(500, 92),
    drawFarRidge('0,170 80,116 130,46 166,70 210,120 400,150 470,120 600,190', 86),
    drawNearRidge('0,226 150,150 280,70 420,160 600,220'),
    drawRect('meadow', 0, 262, 600, 138),
    drawTrees('110,280 44,276 500,280 564,276', 88),
    drawRect('water', 70, 290, 470, 58, 29),
    drawReflection(364, 304, 100),
    fillPath('wall', 'M240 350H296L320 400H206Z'),
    drawManor(),
    drawCurtainWall(),
    drawAt(160, 328, 0.7, drawSwan()),
    drawReeds('84,346 520,346', 40),
    drawFlowers(330, 368, 9),
    drawFlowers(120, 368, 9),
  ]);
}
