import { drawAt, drawCircle, fillPath, type Markup, repeatShapes, strokePath } from '../svg';
import { parsePoints } from './landscape';

const SIZE_VARIATIONS = [1, 0.78, 1.14, 0.88, 1.04];

/** Draws `plant`, which is 100 high above its origin, at each of the "x,y" `positions`. */
function drawPlants(positions: string, height: number, plant: Markup): Markup {
  return parsePoints(positions).map(({ x, y }, index) => {
    const variation = SIZE_VARIATIONS[index % SIZE_VARIATIONS.length] ?? 1;
    return drawAt(x, y, (height * variation) / 100, plant);
  });
}

export function drawFirs(positions: string, height: number): Markup {
  const fir = fillPath('forest', 'M0-100L14-66H8L21-35H14L28 0H-28L-14-35H-21L-8-66H-14Z');
  return drawPlants(positions, height, fir);
}

export function drawTrees(positions: string, height: number): Markup {
  return drawPlants(positions, height, [
    fillPath('forest', 'M-20-18a21 21 0 0 1-9-40a29 36 0 1 1 58 0a21 21 0 0 1-9 40Z'),
    fillPath('meadow', 'M-22-31a14 14 0 0 1-3-26a22 28 0 1 1 41-9a14 14 0 0 1-8 24Q-4-28-22-31Z'),
    strokePath('timber', 5, 'M0-2V-46M0-28L-11-39'),
  ]);
}

export function drawPoplars(positions: string, height: number): Markup {
  return drawPlants(positions, height, [
    strokePath('timber', 2.5, 'M0-1V-12'),
    fillPath('forest', 'M0-100C13-78 17-8 0-8S-13-78 0-100Z'),
    fillPath('meadow', 'M0-100C-11-78-15-24-5-11Q-6-50 0-100Z'),
  ]);
}

export function drawReeds(positions: string, height: number): Markup {
  return drawPlants(positions, height, [
    strokePath('meadow', 3.5, 'M0 0V-84M-8 0Q-10-40-22-66M8 0Q10-40 24-58M-14 0Q-18-22-32-36'),
    strokePath('timber', 8, 'M0-96V-76M-26-74L-19-58'),
  ]);
}

export function drawFlowers(x: number, y: number, count: number): Markup {
  return repeatShapes(count, 9, 0, [
    drawCircle('forest', x + 4, y + 2, 3.6),
    drawCircle('sun', x, y, 3.2),
    drawCircle('accent', x + 4.5, y - 1, 2.6),
  ]);
}
