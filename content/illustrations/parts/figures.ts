import type { Color } from '../palette';
import { drawCircle, fillPath, type Markup, strokePath } from '../svg';

/** The origin is the middle of the waterline. */
export function drawSwan(): Markup {
  return [
    fillPath('snow', 'M-14-6Q-4-8 2-15Q10-12 20-16Q18 0 6 0H-8Q-14 0-14-6Z'),
    strokePath('snow', 3.6, 'M-12-5Q-16-10-11-18Q-9-26-16-24'),
    fillPath('sun', 'M-17-26L-23-21-16-22Z'),
    strokePath('waterLight', 2, 'M-16 5H16'),
  ];
}

/** A standing person, 20 high. */
export function drawVisitor(coat: Color, x: number, baseY: number): Markup {
  return [
    strokePath('dark', 2, `M${x - 1.3} ${baseY - 1}v-7m2.6 0v7`),
    strokePath(coat, 5.5, `M${x} ${baseY - 9}v-3.5`),
    drawCircle('dark', x, baseY - 18, 2.5),
  ];
}
