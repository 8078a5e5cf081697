import { drawCloud, drawFarRidge, drawSun } from '../parts/landscape';
import {
  drawMythenSkyline,
  drawPilatusSkyline,
  drawRigiSkyline,
  drawUriSkyline,
} from '../parts/skylines';
import type { Markup } from '../svg';

/** Sun and far mountains. The sun is placed clear of each skyline's peaks. */
export const BACKDROPS: (() => Markup)[] = [
  () => [drawSun(440, 110), drawPilatusSkyline()],
  () => [drawSun(380, 112), drawRigiSkyline()],
  () => [drawSun(200, 120, 40), drawMythenSkyline()],
  () => [drawSun(268, 124), drawUriSkyline()],
  () => [
    drawSun(140, 104),
    drawFarRidge('0,200 90,160 170,186 320,72 430,166 490,136 600,196', 116),
  ],
  () => [
    drawSun(330, 112, 40),
    drawFarRidge('0,150 70,112 130,150 196,88 290,180 400,140 440,160 520,104 600,160', 134),
  ],
  () => [
    drawSun(470, 84, 28),
    drawCloud(90, 80),
    drawFarRidge('0,210 110,140 180,168 260,104 300,132 344,110 450,190 530,160 600,184', 138),
  ],
];
