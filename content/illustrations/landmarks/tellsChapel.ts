import { drawSailboat } from '../parts/boats';
import { drawArch, drawCross, drawRoof, drawTower } from '../parts/buildings';
import { drawVisitor } from '../parts/figures';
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
import { drawAt, drawRect, fillPath, type Markup, repeatShapes, strokePath } from '../svg';

/** An open arch with a fresco behind its grille. */
function drawArcade(x: number): Markup {
  return drawAt(x, 208, 1, [
    drawArch('wall', -4, -4, 54, 80),
    drawArch('dark', 0, 0, 46, 76),
    drawArch('sun', 7, 12, 32, 42),
    fillPath('waterLight', 'M7 54V40l10-10 9 9 13-6V54Z'),
    drawVisitor('accent', 22, 54),
    repeatShapes(5, 8, 0, strokePath('wall', 1.2, 'M7 58V76')),
    strokePath('wall', 1.6, 'M0 58H46'),
  ]);
}

function drawChapel(): Markup {
  return [
    drawRect('snow', 226, 190, 128, 96),
    drawRect('wall', 354, 190, 28, 96),
    drawArch('dark', 363, 214, 10, 30),
    drawArcade(236),
    drawArcade(298),
    drawRoof('accent', 304, 191, 178, 58, 44),
    drawTower({ centerX: 302, baseY: 136, width: 20, height: 28, roofHeight: 56 }),
    drawCross('dark', 302, 53, 14),
    drawQuay(212, 284, 184),
    fillPath('wall', 'M262 288H318L328 304H252Z'),
    strokePath('snow', 2, 'M261 291H319M256 298H324'),
  ];
}

export function drawTellsChapel(): string {
  return composeScene([
    drawSun(110, 100),
    drawFarRidge('0,160 54,124 130,190 190,160 300,240', 146),
    drawNearRidge('110,274 210,150 290,78 400,30 480,56 600,20'),
    fillPath('farLight', 'M430 170L444 92 490 78 540 90 580 62 600 70V190Z'),
    fillPath('farShade', 'M490 78L478 170H530L540 90ZM580 62L568 190H600V70Z'),
    drawWater(),
    fillPath('forest', 'M150 296L190 210 260 160 400 150 600 170V296Z'),
    drawFirs('176,252 200,208 232,184 372,160 408,160 446,168 484,170 522,176 560,176 594,180', 56),
    drawTrees('192,292 424,290 490,290 552,292', 80),
    fillPath('farLight', 'M136 300l20-18 30 4 28 14ZM394 300l22-18 40 8 40-6 50 8 54-8v16Z'),
    drawChapel(),
    drawReflection(298, 314, 150),
    drawAt(76, 312, 0.4, drawSailboat()),
  ]);
}
