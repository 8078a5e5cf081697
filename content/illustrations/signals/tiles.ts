import type { Color } from '../palette';
import {
  clipToPath,
  createDocument,
  drawCircle,
  drawRect,
  fillPath,
  type Markup,
  strokePath,
} from '../svg';

const TILE_OUTLINE = 'M13 1H87Q99 1 99 13V87Q99 99 87 99H13Q1 99 1 87V13Q1 1 13 1Z';

export function composeSignal(content: Markup): string {
  return createDocument(100, 100, content);
}

/** The border keeps a tile distinct from both light and dark cards. */
function composeTile(background: Color, content: Markup): string {
  return composeSignal([
    clipToPath(TILE_OUTLINE, [drawRect(background, 0, 0, 100, 100), content]),
    strokePath('tileBorder', 1.2, TILE_OUTLINE),
  ]);
}

export function composeDayTile(content: Markup): string {
  return composeTile('dayTile', content);
}

export function composeNightTile(content: Markup): string {
  return composeTile('dark', content);
}

export function drawWaves(): Markup {
  return fillPath('water', `M0 82${'q10 5 20 0'.repeat(5)}V100H0Z`);
}

export function drawLight(color: Color, x: number, y: number, radius = 6): Markup {
  return [drawCircle('dark', x, y, radius + 1.5), drawCircle(color, x, y, radius)];
}

/** A light with rays, which mark it as flashing. */
export function drawFlashingLight(color: Color, x: number, y: number, rayCount = 8): Markup {
  const rays = Array.from({ length: rayCount }, (_, index) => {
    const angle = (2 * Math.PI * (index + 0.5)) / rayCount;
    const [unitX, unitY] = [Math.cos(angle), Math.sin(angle)];
    return `M${x + 13 * unitX} ${y + 13 * unitY}l${6 * unitX} ${6 * unitY}`;
  });
  return [drawLight(color, x, y, 8), strokePath(color, 2.2, rays.join(''))];
}
