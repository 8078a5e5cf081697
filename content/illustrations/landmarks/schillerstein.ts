import { drawPaddleSteamer } from '../parts/boats';
import {
  composeScene,
  drawNearRidge,
  drawReflection,
  drawSun,
  drawWater,
} from '../parts/landscape';
import { drawUriSkyline } from '../parts/skylines';
import { drawFirs } from '../parts/vegetation';
import { drawAt, fillPath, type Markup, strokePath } from '../svg';

function drawPillar(): Markup {
  return [
    fillPath(
      'wall',
      'M240 322L252 262 248 218 260 168 262 118 280 76 304 62 324 84 336 140 334 190 350 246 362 322Z',
    ),
    fillPath(
      'snow',
      'M240 322L252 262 248 218 260 168 262 118 280 76 304 62 280 104 272 170 260 222 266 268 258 322Z',
    ),
    fillPath(
      'timber',
      'M304 62L324 84 336 140 334 190 350 246 362 322H326L330 262 318 214 322 150 310 108Z',
    ),
    strokePath('timber', 2, 'M272 248l22-5 14 6M282 284l26-4M292 112l12-3'),
    // The four gilded lines of the inscription.
    strokePath('sun', 5, 'M282 152h28M279 167h34M274 183h40M285 198h20'),
    fillPath('meadow', 'M280 78q2-16 14-14q10-12 20 4q8 4 8 14l-18-8Z'),
    fillPath('farShade', 'M222 324l12-16 18 4 8 12ZM346 324l14-14 20 14Z'),
  ];
}

export function drawSchillerstein(): string {
  return composeScene([
    drawSun(140, 96),
    drawUriSkyline(),
    drawNearRidge('0,190 40,176 170,274'),
    drawNearRidge('190,274 250,130 300,50 370,22 460,60 600,40'),
    drawWater(),
    fillPath('forest', 'M384 300L412 220 450 180 476 110 530 70 600 40V300Z'),
    drawFirs('416,232 446,196 470,140 500,100 536,76 574,62', 50),
    fillPath('farLight', 'M440 302L470 236 508 204 520 152 560 128 600 150V302Z'),
    fillPath('farShade', 'M560 128L600 150V302H540L556 240 544 190Z'),
    drawFirs('470,304 498,304 566,304', 52),
    drawPillar(),
    drawReflection(300, 332, 124, 'wall'),
    drawAt(116, 306, 0.42, drawPaddleSteamer()),
  ]);
}
