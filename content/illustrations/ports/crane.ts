import { drawMotorboat } from '../parts/boats';
import { drawVisitor } from '../parts/figures';
import { drawReflection } from '../parts/landscape';
import { drawQuay } from '../parts/waterfront';
import { drawAt, drawRect, fillPath, type Markup, strokePath } from '../svg';
import type { BoatColors } from './moorings';

/** A slewing crane. The origin is the foot of its column. */
export function drawCrane(): string {
  return drawAt(0, 0, 1.7, [
    strokePath('dark', 1.2, 'M-16-82L0-98 58-80M52-78V-58L38-38M52-58L66-38'),
    drawRect('sun', -4, -100, 8, 100),
    drawRect('sun', -16, -82, 82, 6),
    drawRect('dark', -21, -84, 11, 12),
    drawRect('dark', -8, -5, 16, 5),
  ]);
}

export function drawCraneBerth({ hull }: BoatColors): Markup {
  return [
    drawAt(130, 316, 0.8, drawMotorboat()),
    drawQuay(0, 330, 372),
    drawVisitor('accent', 310, 330),
    drawAt(344, 330, 1, drawCrane()),
    drawAt(344, 330, 1.7, [
      fillPath('wall', 'M44-38L48-44H60L63-38Z'),
      fillPath(hull, 'M26-39H80L70-27H30Z'),
      fillPath('dark', 'M44-27H57L52-17H45Z'),
    ]),
    drawReflection(434, 338, 70),
  ];
}
