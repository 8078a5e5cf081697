import type { Color } from '../palette';
import { drawSwissFlag } from '../parts/boats';
import { drawChalet, drawHouse } from '../parts/buildings';
import { drawVisitor } from '../parts/figures';
import { composeScene, drawFarRidge, drawNearRidge, drawSun, drawWater } from '../parts/landscape';
import { drawFirs } from '../parts/vegetation';
import {
  applyTransform,
  drawAt,
  drawCircle,
  drawRect,
  fillPath,
  type Markup,
  repeatShapes,
  strokePath,
} from '../svg';

function drawTrackCable(y: number): Markup {
  return applyTransform('rotate(-17)', strokePath('dark', 1.5, `M-280 ${y}H165`));
}

/** The CabriO runs between its two cables, so nothing hangs above the open upper deck. */
function drawCableCar(): Markup {
  const coats: Color[] = ['accent', 'water', 'sun', 'forest', 'accent'];
  return drawAt(290, 200, 1.3, [
    drawTrackCable(-4),
    coats.map((coat, index) => drawAt(index * 19 - 38, -22, 1.5, drawVisitor(coat, 0, 0))),
    strokePath('snow', 2, 'M-52-20V-37H52V-20M-26-37v16M0-37v16M26-37v16'),
    drawRect('snow', -60, -22, 120, 66, 12),
    drawRect('dark', -55, -12, 110, 34, 5),
    repeatShapes(4, 27, 0, drawRect('waterLight', -52, -9, 23, 28, 2)),
    drawRect('accent', -60, 26, 120, 6),
    drawTrackCable(8),
    applyTransform('rotate(-17)', [
      drawRect('snow', -26, 2, 52, 9, 4.5),
      repeatShapes(4, 13, 0, drawCircle('dark', -19.5, 6.5, 2.6)),
    ]),
  ]);
}

export function drawStanserhorn(): string {
  return composeScene([
    drawSun(130, 104, 38),
    drawFarRidge('0,200 60,164 130,204 210,150 300,190 560,130 600,160', 176),
    drawWater(262),
    drawNearRidge('20,400 150,262 330,128 470,62 540,116 600,150'),
    fillPath('meadow', 'M0 400V366Q120 326 260 352L440 300 600 330V400Z'),
    fillPath('forest', 'M290 400L420 306 600 236V400Z'),
    drawFirs('400,330 432,306 468,292 504,280 540,266 578,252', 50),
    drawCableCar(),
    drawHouse({ centerX: 508, baseY: 154, width: 50, height: 30, roofHeight: 10 }),
    strokePath('dark', 1.6, 'M470 64V34'),
    drawSwissFlag(471, 34, 16),
    drawAt(150, 378, 0.5, drawChalet()),
    drawAt(214, 386, 0.6, drawChalet()),
  ]);
}
