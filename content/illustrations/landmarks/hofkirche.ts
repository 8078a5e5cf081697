import {
  drawArch,
  drawClock,
  drawCross,
  drawRoof,
  drawTownHouses,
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
import { drawTrees } from '../parts/vegetation';
import { drawQuay } from '../parts/waterfront';
import { drawRect, fillPath, type Markup, repeatShapes, strokePath } from '../svg';

function drawGothicTower(x: number): Markup {
  return [
    drawWalls('farLight', x - 22, 144, 44, 134),
    repeatShapes(4, 0, 31, drawRect('snow', x - 23, 168, 46, 2.5)),
    repeatInGrid(2, 3, 12, 31, drawArch('dark', x - 15, 148, 7, 16)),
    drawRoof('midShade', x, 140, 32, 118),
    fillPath('midShade', `M${x - 25} 145l11-14H${x + 14}l11 14Z`),
    fillPath('farLight', `M${x - 17} 146l12-24 12 24Z`),
    drawCross('dark', x, 24, 12),
  ];
}

function drawFacade(): Markup {
  return [
    fillPath('snow', 'M272 278V172Q286 170 287 152Q300 132 313 152Q314 170 328 172V278Z'),
    strokePath('timber', 2.5, 'M273 172Q286 170 287 152Q300 132 313 152Q314 170 327 172'),
    drawCross('dark', 300, 141, 13),
    drawClock(300, 180, 13),
    repeatShapes(3, 15, 0, drawArch('dark', 281, 204, 8, 22)),
    drawArch('wall', 282, 235, 36, 43),
    drawArch('timber', 289, 244, 22, 34),
  ];
}

export function drawHofkirche(): string {
  return composeScene([
    drawSun(438, 112),
    drawFarRidge('330,240 450,170 520,136 600,176'),
    drawNearRidge('0,190 90,164 300,214 470,204 600,226'),
    drawTrees('194,268 408,268 30,250 570,256', 78),
    drawGothicTower(250),
    drawGothicTower(350),
    drawFacade(),
    drawRect('meadow', 0, 276, 600, 30),
    drawTownHouses(30, 298, 4),
    drawTownHouses(424, 298, 4),
    fillPath('snow', 'M274 276H326L350 304H250Z'),
    strokePath('wall', 2, 'M271 282H329M265 289H335M259 296H341'),
    drawTrees('214,302 388,302', 44),
    drawWater(308),
    drawQuay(0, 302, 600),
    drawReflection(250, 324, 52, 'farLight'),
    drawReflection(350, 324, 52, 'farLight'),
  ]);
}
