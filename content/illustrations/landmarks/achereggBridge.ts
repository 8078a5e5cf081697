import { drawMotorboat } from '../parts/boats';
import {
  composeScene,
  drawFarRidge,
  drawNearRidge,
  drawReflection,
  drawSun,
  drawWater,
} from '../parts/landscape';
import { drawFirs } from '../parts/vegetation';
import { drawAt, drawRect, fillPath, type Markup, repeatShapes, strokePath } from '../svg';

function drawTrain(): Markup {
  return [
    fillPath('snow', 'M168 220Q172 194 196 192H470V220Z'),
    fillPath('accent', 'M168 220Q172 194 196 192H214L204 220Z'),
    fillPath('dark', 'M175 207Q180 198 192 197V207Z'),
    repeatShapes(3, 86, 0, [
      drawRect('dark', 220, 198, 52, 10, 2),
      drawRect('accent', 278, 196, 14, 24),
    ]),
    drawRect('dark', 172, 218, 300, 5),
    strokePath('dark', 1.5, 'M250 192l-10-7 10-7M0 177H480'),
    repeatShapes(4, 120, 0, strokePath('dark', 2, 'M30 222V170')),
  ];
}

function drawBridge(): Markup {
  return [
    fillPath('farShade', 'M118 250h34l-4 54H122ZM428 250h34l-4 54H432Z'),
    drawRect('snow', 120, 250, 18, 54),
    drawRect('snow', 430, 250, 18, 54),
    fillPath('wall', 'M0 226H600V246Q520 244 462 262H428Q290 222 152 262H118Q60 244 0 244Z'),
    drawRect('snow', 0, 222, 600, 8),
  ];
}

export function drawAchereggBridge(): string {
  return composeScene([
    drawSun(260, 110),
    drawFarRidge('0,150 104,82 200,160 280,176 350,140 480,200', 104),
    drawNearRidge('0,196 50,178 240,274'),
    drawNearRidge('290,274 400,150 470,84 530,52 600,70'),
    drawWater(),
    drawTrain(),
    drawBridge(),
    fillPath('forest', 'M470 310L478 232 462 186 500 150 540 134 600 96V310Z'),
    drawFirs('484,176 512,152 544,140 574,122', 44),
    fillPath('farLight', 'M484 310L496 250 530 206 552 236 580 220 600 250V310Z'),
    fillPath('farShade', 'M530 206L552 236 566 310H532L538 262 524 240Z'),
    drawReflection(135, 312, 44),
    drawReflection(445, 312, 44),
    drawAt(290, 322, 1.15, drawMotorboat()),
  ]);
}
