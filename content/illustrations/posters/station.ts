import { drawPaddleSteamer } from '../parts/boats';
import { composeScene, drawFarRidge, drawNearRidge, drawSun, drawWater } from '../parts/landscape';
import { drawAt } from '../svg';

export function drawStationPoster(): string {
  return composeScene([
    drawSun(246, 140, 38),
    drawFarRidge(
      '0,180 60,150 132,108 196,160 240,186 318,136 352,152 404,96 470,158 540,132 600,170',
      144,
    ),
    drawNearRidge('0,186 44,170 120,216 156,208 270,274'),
    drawNearRidge('340,274 450,214 484,220 566,164 600,182'),
    drawWater(),
    drawAt(300, 322, 1.15, drawPaddleSteamer()),
  ]);
}
