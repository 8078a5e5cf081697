import { drawArch, drawCross } from '../parts/buildings';
import { composeScene, drawCloud, drawNearRidge, drawSun, drawWater } from '../parts/landscape';
import { drawFlowers, drawTrees } from '../parts/vegetation';
import { drawCircle, drawRect, fillPath, type Markup, repeatShapes, strokePath } from '../svg';

function drawChapel(): Markup {
  return [
    drawRect('wall', 316, 220, 84, 66),
    fillPath('timber', 'M280 146H368L408 222H320Z'),
    repeatShapes(3, 22, 0, drawArch('dark', 336, 236, 10, 28)),
    fillPath('snow', 'M232 286V218L268 152V116L280 102 292 116V152L328 218V286Z'),
    strokePath('accent', 5, 'M228 224L267 152M293 152L332 224M264 119L280 101 296 119'),
    drawCross('dark', 280, 98, 17),
    drawArch('dark', 273, 121, 14, 23),
    fillPath('sun', 'M275 139q1-12 5-12t5 12Z'),
    drawCircle('wall', 280, 196, 13),
    drawCircle('water', 280, 196, 9),
    strokePath('wall', 1.6, 'M271 196h18m-9-9v18'),
    fillPath('wall', 'M258 286V252Q260 232 280 224Q300 232 302 252V286Z'),
    fillPath('timber', 'M265 286V254Q267 239 280 233Q293 239 295 254V286Z'),
    strokePath('wall', 3, 'M238 236h10m-8 26h10m60-18h11m-9 28h10'),
  ];
}

function drawBelgianFlag(): Markup {
  return [
    drawRect('dark', 176, 168, 12, 27),
    drawRect('skyBand', 188, 168, 12, 27),
    drawRect('accent', 200, 168, 12, 27),
    strokePath('snow', 2.5, 'M175 164V292'),
  ];
}

export function drawAstridChapel(): string {
  return composeScene([
    drawSun(146, 92),
    drawNearRidge('0,236 110,190 250,104 330,66 420,110 480,116 600,196'),
    strokePath('midShade', 2, 'M330 68V44'),
    drawCloud(440, 70),
    drawWater(244),
    fillPath('meadow', 'M0 300Q200 268 380 278T600 290V400H0Z'),
    drawTrees('456,296 74,306 530,304', 116),
    drawChapel(),
    drawBelgianFlag(),
    fillPath('wall', 'M262 286H298Q300 340 380 400H250Q276 340 262 286Z'),
    drawFlowers(218, 288, 5),
    drawFlowers(306, 288, 11),
    drawCross('snow', 420, 352, 40),
    drawFlowers(404, 354, 4),
    fillPath(
      'forest',
      'M0 400V352Q30 330 56 356Q96 344 112 376Q150 372 160 400ZM600 400V356Q560 346 548 376Q512 372 502 400Z',
    ),
  ]);
}
