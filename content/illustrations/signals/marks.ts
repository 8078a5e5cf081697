import type { Color } from '../palette';
import { drawAt, drawCircle, drawRect, fillPath, type Markup, strokePath } from '../svg';
import { composeDayTile, composeNightTile, drawLight, drawWaves } from './tiles';

type ConeDirection = 'up' | 'down';

function composeMark(mark: Markup): string {
  return composeDayTile([mark, drawWaves()]);
}

function drawPole(x: number, topY: number, color: Color = 'black'): Markup {
  return strokePath(color, 3, `M${x} ${topY}V90`);
}

function drawCone(color: Color, x: number, topY: number, direction: ConeDirection): Markup {
  const path = direction === 'up' ? `M${x} ${topY}l16 27h-32Z` : `M${x - 16} ${topY}h32l-16 27Z`;
  return fillPath(color, path);
}

function drawSphere(x: number, radius: number, topColor: Color = 'yellow'): Markup {
  const y = 86 - radius * 0.7;
  const cap = `M${x - radius * 0.92} ${y - radius * 0.4}a${radius} ${radius} 0 0 1 ${radius * 1.84} 0Z`;
  return [
    drawCircle('black', x, y, radius + 1),
    drawCircle('yellow', x, y, radius),
    fillPath(topColor, cap),
  ];
}

function drawLateralMarks(): Markup {
  return [
    drawPole(28, 50),
    drawRect('red', 16, 27, 24, 29),
    drawPole(72, 50),
    drawCone('green', 72, 29, 'up'),
  ];
}

function composeCardinalMark(upperCone: ConeDirection, lowerCone: ConeDirection): string {
  return composeMark([
    drawPole(50, 16),
    drawCone('black', 50, 10, upperCone),
    drawCone('black', 50, 40, lowerCone),
  ]);
}

export const MARKS = {
  'buoy-closed-area': () => composeMark([19, 50, 81].map((x) => drawSphere(x, 12))),
  'buoy-tow-lane': () => composeMark([drawSphere(26, 22, 'red'), drawSphere(74, 22, 'green')]),
  'buoy-fishing-gear': () =>
    composeMark([
      drawCircle('black', 50, 64, 27),
      drawCircle('white', 50, 64, 26),
      fillPath('red', 'M50 38a26 26 0 0 0 0 52Z'),
    ]),
  'mark-channel': () => composeMark(drawLateralMarks()),
  'mark-harbour-entrance': () =>
    composeNightTile([
      fillPath('midShade', 'M0 70H32L37 90H0ZM100 70H68L63 90H100Z'),
      drawPole(24, 40, 'midShade'),
      drawPole(76, 40, 'midShade'),
      drawLight('redLight', 24, 36, 10),
      drawLight('greenLight', 76, 36, 10),
      drawWaves(),
    ]),
  'mark-passenger-pier': () =>
    composeNightTile([
      strokePath('midShade', 5, 'M0 68H70M16 68V90M40 68V90M64 40V90'),
      drawLight('redLight', 64, 32, 10),
      drawWaves(),
    ]),
  'mark-isolated-obstacle': () => composeMark([drawPole(50, 30), drawCone('red', 50, 22, 'down')]),
  'mark-shoal': () =>
    composeMark([
      fillPath('meadow', 'M68 90Q80 58 100 52V90Z'),
      drawAt(-2, 12, 0.85, drawLateralMarks()),
    ]),
  'mark-cardinal-north': () => composeCardinalMark('up', 'up'),
  'mark-cardinal-east': () => composeCardinalMark('up', 'down'),
  'mark-cardinal-south': () => composeCardinalMark('down', 'down'),
  'mark-cardinal-west': () => composeCardinalMark('down', 'up'),
};
