import type { Color } from '../palette';
import { drawSwissFlag } from '../parts/boats';
import { repeatInGrid } from '../parts/buildings';
import { drawVisitor } from '../parts/figures';
import {
  composeScene,
  drawNearRidge,
  drawReflection,
  drawSun,
  drawWater,
} from '../parts/landscape';
import { drawQuay } from '../parts/waterfront';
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

function drawAirliner(): Markup {
  return applyTransform('translate(296 138) rotate(7)', [
    fillPath('farShade', 'M-20-10L36-44H52L26-10Z'),
    fillPath('accent', 'M84-12L124-66H146L134-8Z'),
    drawSwissFlag(113, -44, 22),
    fillPath('snow', 'M-152 4Q-138-15-108-15H100L150-9Q120 14 70 15H-116Q-146 14-152 4Z'),
    fillPath('farShade', 'M-151 6H122Q100 15 70 15H-116Q-144 14-151 6Z'),
    strokePath('accent', 6, 'M-116-3H112'),
    repeatShapes(20, 10, 0, drawCircle('snow', -104, -3, 1.7)),
    fillPath('dark', 'M-139-5L-130-11H-120V-5ZM-152 4L-146-2V9Z'),
    fillPath('farLight', 'M-36 7H26L74 50H54ZM112-2H138L160 12H146Z'),
    repeatShapes(2, 32, 16, [
      drawRect('snow', -32, 15, 38, 10, 5),
      drawRect('dark', -33, 16, 5, 8, 2),
    ]),
  ]);
}

/** The road transport hall, which is clad in road signs. */
function drawRoadSignHall(): Markup {
  const colors: Color[] = ['water', 'forest', 'snow', 'water', 'meadow'];
  const signs = Array.from({ length: 16 }, (_, index) => {
    const color = colors[(index * 3) % colors.length] ?? 'water';
    return drawAt(421 + (index % 4) * 41, 199 + Math.floor(index / 4) * 23, 1, [
      drawRect(color, 0, 0, 38, 20, 2),
      strokePath(color === 'snow' ? 'dark' : 'snow', 2, 'M8 10H30m-5-4 5 4-5 4'),
    ]);
  });
  return [drawRect('dark', 418, 196, 167, 98), signs];
}

/** The Gotthard line's "Crocodile" electric locomotive. */
function drawLocomotive(): Markup {
  return [
    strokePath('dark', 1.6, 'M-20-48l-9-7 9-7 9 7ZM20-48l-9-7 9-7 9 7Z'),
    drawRect('accent', -92, -30, 184, 20, 6),
    drawRect('accent', -38, -46, 76, 30),
    drawRect('dark', -43, -49, 86, 5, 2),
    repeatShapes(5, 14, 0, drawRect('sky', -32.5, -40, 9, 11)),
    repeatShapes(2, 130, 0, strokePath('timber', 2, 'M-80-25v9m10-9v9m10-9v9m10-9v9')),
    drawRect('dark', -97, -13, 194, 5),
    repeatShapes(2, 104, 0, [
      repeatShapes(3, 24, 0, drawCircle('dark', -76, -8, 9)),
      strokePath('snow', 2, 'M-76-6H-28'),
    ]),
  ];
}

export function drawTransportMuseum(): string {
  return composeScene([
    drawSun(196, 74),
    drawNearRidge('0,160 130,108 330,100 470,116 600,166'),
    drawCircle('sun', 84, 236, 52),
    fillPath('accent', 'M84 184a52 52 0 0 1 52 52H110Q110 200 84 184Z'),
    drawRect('snow', 16, 232, 402, 62),
    repeatInGrid(16, 2, 25, 26, drawRect('farLight', 19, 239, 21, 21)),
    strokePath('dark', 4, 'M226 144L216 232M370 156L380 232'),
    drawRoadSignHall(),
    drawAirliner(),
    drawRect('meadow', 0, 292, 600, 26),
    drawAt(290, 308, 1.1, drawLocomotive()),
    drawVisitor('accent', 130, 310),
    drawVisitor('snow', 144, 310),
    drawWater(318),
    drawQuay(0, 309, 600),
    drawReflection(290, 332, 170, 'accent'),
  ]);
}
