import { drawHouse } from '../parts/buildings';
import { drawVisitor } from '../parts/figures';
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
  drawCircle,
  drawRect,
  fillPath,
  type Markup,
  repeatShapes,
  strokePath,
} from '../svg';

function drawTransmitter(): Markup {
  return [
    fillPath('farShade', 'M316 176L321 96H331L336 176Z'),
    drawRect('accent', 322.5, 24, 7, 74),
    repeatShapes(3, 0, 24, drawRect('snow', 322.5, 34, 7, 10)),
    strokePath('dark', 1.6, 'M326 24V10'),
    repeatShapes(2, 0, 16, drawRect('dark', 312, 98, 28, 5, 2)),
    drawRect('dark', 306, 148, 40, 7, 3),
    drawCircle('snow', 316, 128, 5),
  ];
}

function drawCogTrain(): Markup {
  const carriage = [
    drawRect('accent', 0, -36, 92, 30, 4),
    drawRect('snow', -1, -40, 94, 6, 3),
    repeatShapes(6, 14, 0, drawRect('sky', 6, -30, 10, 12, 1.5)),
    repeatShapes(2, 60, 0, drawCircle('dark', 16, -5, 5)),
  ];
  return applyTransform('translate(140 334) rotate(-17)', [
    strokePath('wall', 8, 'M-160 5H290'),
    strokePath('dark', 2.5, 'M-160 0H290'),
    strokePath('dark', 1.6, 'M130-40l-12-9 12-9m-8 0h16'),
    repeatShapes(2, 96, 0, carriage),
  ]);
}

export function drawRigiKulm(): string {
  return composeScene([
    drawSun(130, 122, 40),
    drawFarRidge(
      '0,180 44,150 96,182 168,142 230,180 400,170 470,128 516,164 562,138 600,166',
      162,
    ),
    drawWater(226),
    drawNearRidge('0,232 60,208 150,246 200,400'),
    drawRect('water', 0, 248, 300, 152),
    drawCloud(14, 262, 110),
    drawCloud(500, 226, 120),
    drawTransmitter(),
    fillPath('meadow', 'M0 346Q130 270 236 196Q300 160 352 170L430 214 600 330V400H0Z'),
    fillPath('forest', 'M352 170L430 214 600 330V400H440L470 320 426 276 420 232Z'),
    drawFirs('470,250 500,270 530,290 562,310 590,330', 40),
    drawHouse({ centerX: 290, baseY: 218, width: 84, height: 32, roof: 'midShade' }),
    drawVisitor('accent', 360, 178),
    drawCogTrain(),
    drawHouse({ centerX: 412, baseY: 262, width: 48, height: 28 }),
    drawFirs('290,396 330,384 372,400 410,380 24,400', 66),
  ]);
}
