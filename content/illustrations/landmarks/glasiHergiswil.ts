import { drawArch, repeatInGrid } from '../parts/buildings';
import {
  composeScene,
  drawCloud,
  drawNearRidge,
  drawReflection,
  drawWater,
} from '../parts/landscape';
import { drawPilatusSkyline } from '../parts/skylines';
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

function drawGlassworks(): Markup {
  const hall = [
    fillPath('snow', 'M0 286V218L45 186 90 218V286Z'),
    strokePath('accent', 6, 'M-2 219L45 185 92 219'),
    drawCircle('dark', 45, 210, 6),
    repeatShapes(3, 26, 0, [drawArch('dark', 9, 230, 20, 44), drawArch('sun', 12, 233, 14, 38)]),
  ];
  return [
    fillPath('accent', 'M470 220L474 84H490L494 220Z'),
    fillPath('timber', 'M485 84H490L494 220H487Z'),
    drawRect('dark', 471, 80, 22, 7),
    drawCloud(486, 58, 74),
    drawAt(330, 0, 1, repeatShapes(3, 90, 0, hall)),
  ];
}

function drawGlassblower(): Markup {
  return [
    strokePath('dark', 13, 'M190 246L176 316M200 246L214 280 212 316'),
    strokePath('dark', 8, 'M174 319h13m23 0h14'),
    strokePath('snow', 30, 'M190 190L194 232'),
    fillPath('timber', 'M190 196H207L218 268H180L178 226Z'),
    drawCircle('wall', 192, 158, 13),
    fillPath('dark', 'M178 160a14 14 0 0 1 24-13l8-1-2 5-20 4-4 12Z'),
    strokePath('dark', 3, 'M204 160L300 128'),
    strokePath('wall', 8, 'M212 194L228 180 226 155M226 176L252 146'),
    strokePath('snow', 12, 'M192 186L212 194'),
    applyTransform('translate(296 129) rotate(-18)', [
      fillPath('accent', 'M0-5C20-5 22-32 50-32a32 32 0 0 1 0 64C22 32 20 5 0 5Z'),
      drawCircle('sun', 50, 0, 25),
      strokePath('snow', 4, 'M36-10q6-10 18-9'),
    ]),
  ];
}

function drawGlassware(): Markup {
  return [
    fillPath('waterLight', 'M262 322C240 300 264 290 266 280V262H278V280C280 290 304 300 282 322Z'),
    fillPath(
      'farLight',
      'M300 280H324Q326 300 314 304V318L322 322H302L310 318V304Q298 300 300 280Z',
    ),
    strokePath('snow', 2.5, 'M262 300q-3 7 2 14M305 285q0 8 3 11'),
  ];
}

export function drawGlasiHergiswil(): string {
  return composeScene([
    drawAt(0, -40, 1, drawPilatusSkyline()),
    drawNearRidge('0,200 110,140 280,176 420,156 600,190'),
    drawWater(),
    drawGlassworks(),
    drawQuay(322, 284, 278),
    drawReflection(440, 306, 150, 'sun'),
    drawRect('farShade', 0, 322, 346, 78),
    repeatInGrid(7, 3, 50, 20, drawRect('midShade', 8, 342, 28, 4)),
    drawRect('wall', 0, 322, 352, 9),
    drawGlassblower(),
    drawGlassware(),
  ]);
}
