import { type Markup, strokePath } from '../svg';
import { drawFarRidge } from './landscape';

// Mountains that appear behind several scenes.

export function drawPilatusSkyline(): Markup {
  return drawFarRidge(
    '0,214 56,168 84,150 122,98 146,120 170,92 198,122 232,104 270,146 318,134 400,186 470,170 600,222',
    116,
  );
}

export function drawRigiSkyline(): Markup {
  return [
    strokePath('farShade', 2, 'M150 112V88'),
    drawFarRidge('0,236 84,160 150,110 214,138 256,134 350,186 424,160 480,186 536,150 600,190'),
  ];
}

export function drawMythenSkyline(): Markup {
  return drawFarRidge(
    '0,206 90,172 190,206 250,214 326,190 358,136 376,150 394,128 436,188 462,150 490,94 514,112 552,186 600,214',
  );
}

export function drawUriSkyline(): Markup {
  return drawFarRidge(
    '0,132 52,96 116,150 176,116 252,190 330,150 372,172 450,80 512,136 556,110 600,142',
    128,
  );
}
