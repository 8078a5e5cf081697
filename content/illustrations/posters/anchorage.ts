import { drawMooredYacht } from '../parts/boats';
import {
  composeScene,
  drawBirds,
  drawFarRidge,
  drawNearRidge,
  drawSun,
  drawWater,
} from '../parts/landscape';
import { drawFirs, drawReeds } from '../parts/vegetation';
import { applyTransform, drawAt, drawCircle, fillPath, type Markup, strokePath } from '../svg';

function drawGroundTackle(): Markup {
  return [
    strokePath('snow', 1.5, 'M246 280Q226 346 186 352'),
    applyTransform('translate(186 352) rotate(55)', [
      strokePath('snow', 3.5, 'M0 3V34M-8 10H8M-15 23Q-12 34 0 34T15 23'),
      fillPath('snow', 'M-17 17L-9 24-19 28ZM17 17L9 24 19 28Z'),
      drawCircle('snow', 0, 1, 3.5),
    ]),
  ];
}

export function drawAnchoragePoster(): string {
  return composeScene([
    drawSun(218, 176, 42),
    drawFarRidge('0,150 76,112 220,222 300,190 350,206 440,118 520,170 600,140', 146),
    drawNearRidge('0,190 50,176 210,274'),
    drawNearRidge('380,274 540,184 600,200'),
    drawWater(),
    fillPath('forest', 'M0 236Q90 246 156 292H0ZM600 226Q500 240 440 298H600Z'),
    drawFirs('18,248 46,254 74,262 102,274 484,270 514,254 546,246 580,238', 54),
    fillPath('wall', 'M0 292H156l14 5H0ZM600 298H440l-16 5H600Z'),

    drawGroundTackle(),
    drawAt(316, 300, 1.25, drawMooredYacht()),
    drawReeds('548,404 582,406', 70),
    drawBirds(372, 78),
  ]);
}
