import { drawSwissFlag } from '../parts/boats';
import { drawArch, drawTownHouses } from '../parts/buildings';
import { drawSwan } from '../parts/figures';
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
import { drawAt, drawRect, fillPath, type Markup, repeatShapes, strokePath } from '../svg';

function drawStoneTower(): Markup {
  return [
    fillPath('wall', 'M236 292L240 104H258V118H272V104H292V118H306V104H326V292Z'),
    fillPath('timber', 'M326 104H338V119H350V107H366L370 292H326Z'),
    repeatShapes(8, 0, 22, [drawRect('snow', 239, 122, 14, 8), drawRect('snow', 312, 128, 14, 8)]),
    strokePath('timber', 2.5, 'M262 140h10m22 38h10M260 204h12m20 52h12M264 272h10m24-52h8'),
    drawArch('dark', 277, 148, 11, 22),
    drawArch('dark', 274, 214, 17, 30),
    repeatShapes(2, 0, 58, drawRect('dark', 344, 152, 5, 18)),
    strokePath('dark', 2, 'M288 104V36'),
    drawSwissFlag(289, 36, 28),
  ];
}

export function drawSchnitzturm(): string {
  return composeScene([
    drawSun(484, 84),
    drawAt(0, -34, 1, drawPilatusSkyline()),
    drawNearRidge('0,250 130,190 230,84 350,62 440,160 600,230'),
    drawWater(),
    drawTownHouses(488, 284, 3),
    drawTrees('416,290 466,290', 92),
    drawStoneTower(),
    drawQuay(214, 288, 386),
    // Remains of the medieval palisade.
    repeatShapes(6, 17, 0, fillPath('timber', 'M104 304V286l3.5-6 3.5 6V304Z')),
    drawReflection(302, 312, 130, 'wall'),
    drawAt(176, 354, 0.9, drawSwan()),
  ]);
}
