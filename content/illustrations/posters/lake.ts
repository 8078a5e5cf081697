import { drawPaddleSteamer, drawSailboat } from '../parts/boats';
import { drawHouse, drawTower } from '../parts/buildings';
import {
  composeScene,
  drawBirds,
  drawFarRidge,
  drawNearRidge,
  drawSun,
  drawWater,
} from '../parts/landscape';
import { drawFirs } from '../parts/vegetation';
import { drawAt, fillPath } from '../svg';

/** The subject stays between y = 60 and y = 340, which survives the drawer's crop. */
export function drawLakePoster(): string {
  return composeScene([
    drawSun(318, 142, 44),
    drawFarRidge(
      '0,170 70,124 112,144 168,82 230,146 254,134 322,204 392,142 420,156 474,98 540,150 600,128',
      132,
    ),
    drawNearRidge('0,176 40,160 130,222 170,216 280,274'),
    drawNearRidge('350,274 470,206 500,212 570,160 600,172'),
    drawWater(),
    fillPath('meadow', 'M0 240Q110 240 214 278H0Z'),
    drawFirs('14,250 36,252 160,272', 40),
    drawTower({ centerX: 104, baseY: 268, width: 17, height: 52, roofHeight: 38 }),
    drawHouse({ centerX: 70, baseY: 270, width: 38, height: 22 }),
    drawHouse({ centerX: 132, baseY: 272, width: 30, height: 18, roofHeight: 12 }),
    drawAt(486, 290, 0.42, drawPaddleSteamer()),
    drawAt(292, 320, 1.15, drawSailboat()),
    drawBirds(366, 84),
  ]);
}
