import type { Color } from '../palette';
import { drawCircle, drawRect, fillPath, type Markup, repeatShapes, strokePath } from '../svg';

const SHADES = {
  snow: 'wall',
  wall: 'timber',
  farLight: 'farShade',
  midLight: 'midShade',
  midShade: 'dark',
  accent: 'timber',
  timber: 'dark',
} satisfies Partial<Record<Color, Color>>;

/** A colour that has a darker counterpart for the side away from the light. */
type Material = keyof typeof SHADES;

interface Building {
  centerX: number;
  baseY: number;
  width: number;
  height: number;
  roofHeight?: number;
  wall?: Material;
  roof?: Material;
}

export function drawWalls(
  material: Material,
  x: number,
  y: number,
  width: number,
  height: number,
): Markup {
  return [
    drawRect(material, x, y, width, height),
    drawRect(SHADES[material], x + width * 0.74, y, width * 0.26, height),
  ];
}

/** A hipped roof, or a spire if `ridgeWidth` is 0. */
export function drawRoof(
  material: Material,
  centerX: number,
  eavesY: number,
  width: number,
  height: number,
  ridgeWidth = 0,
): Markup {
  const rightSlope = `M${centerX + ridgeWidth / 2} ${eavesY - height}L${centerX + width / 2} ${eavesY}`;
  return [
    fillPath(material, `${rightSlope}h${-width}L${centerX - ridgeWidth / 2} ${eavesY - height}Z`),
    fillPath(SHADES[material], `${rightSlope}h${-width * 0.29}Z`),
  ];
}

/** A round-headed opening whose bounding box has its top left corner at (`x`, `y`). */
export function drawArch(
  color: Color,
  x: number,
  y: number,
  width: number,
  height: number,
): Markup {
  const radius = width / 2;
  const head = `a${radius} ${radius} 0 0 1 ${width} 0`;
  return fillPath(color, `M${x} ${y + height}V${y + radius}${head}V${y + height}Z`);
}

export function repeatInGrid(
  columnCount: number,
  rowCount: number,
  stepX: number,
  stepY: number,
  content: Markup,
): Markup {
  return repeatShapes(rowCount, 0, stepY, repeatShapes(columnCount, stepX, 0, content));
}

/** A window of 9 × 15 between two shutters. */
export function drawShutteredWindow(shutter: Color, x: number, y: number): Markup {
  return [
    drawRect(shutter, x - 5.5, y, 20, 15),
    drawRect('snow', x - 1, y, 11, 15),
    drawRect('dark', x, y, 9, 15),
    drawRect('snow', x, y + 5, 9, 1),
  ];
}

export function drawClock(x: number, y: number, radius: number): Markup {
  return [
    drawCircle('dark', x, y, radius),
    drawCircle('sun', x, y, radius * 0.84),
    drawCircle('sky', x, y, radius * 0.6),
    strokePath(
      'dark',
      radius / 7,
      `M${x} ${y - radius * 0.6}V${y}l${radius * 0.4} ${radius * 0.2}`,
    ),
  ];
}

export function drawCross(color: Color, x: number, baseY: number, height: number): Markup {
  const crossbar = `M${x - height * 0.25} ${baseY - height * 0.7}h${height * 0.5}`;
  return strokePath(color, height / 8, `M${x} ${baseY}v${-height}${crossbar}`);
}

export function drawHouse(building: Building): Markup {
  const { centerX, baseY, width, height, wall = 'snow', roof = 'accent' } = building;
  const left = centerX - width / 2;
  const top = baseY - height;
  const columnCount = Math.max(1, Math.floor((width * 0.74) / 10));
  const stepX = (width * 0.74) / columnCount;
  const window = drawRect(
    wall === 'timber' ? 'sky' : 'dark',
    left + stepX / 2 - 2,
    top + 5,
    4.4,
    7,
  );
  return [
    drawWalls(wall, left, top, width, height),
    repeatInGrid(columnCount, Math.floor(height / 14), stepX, 13, window),
    drawRoof(roof, centerX, top, width + 8, building.roofHeight ?? 15, width * 0.55),
  ];
}

export function drawTower(building: Building): Markup {
  const { centerX, baseY, width, height, wall = 'snow', roof = 'accent' } = building;
  const top = baseY - height;
  return [
    drawWalls(wall, centerX - width / 2, top, width, height),
    drawArch('dark', centerX - width * 0.23, top + 7, width * 0.22, width * 0.42),
    drawRoof(roof, centerX, top, width + 7, building.roofHeight ?? width * 2),
  ];
}

/** A row of houses of varying height and colour, each 38 wide, that starts at `leftX`. */
export function drawTownHouses(leftX: number, baseY: number, count: number): Markup {
  return Array.from({ length: count }, (_, index) =>
    drawHouse({
      centerX: leftX + 19 + index * 38,
      baseY,
      width: 38,
      height: 30 + ((index * 7 + 2) % 3) * 8,
      wall: index % 3 === 1 ? 'farLight' : 'snow',
      roof: index % 4 === 2 ? 'timber' : 'accent',
    }),
  );
}

/** A chalet seen from its gable. The origin is the middle of its base. */
export function drawChalet(): Markup {
  return [
    fillPath('timber', 'M-30-12V-36L0-54 30-36V-12Z'),
    drawWalls('snow', -30, -14, 60, 14),
    repeatShapes(4, 13, 0, drawRect('sky', -23, -31, 7, 8)),
    repeatShapes(2, 10, 0, drawRect('sky', -8, -44, 6, 7)),
    repeatShapes(3, 14, 0, drawRect('dark', -23, -10, 6, 7)),
    drawRect('accent', -26, -22, 52, 3, 1.5),
    fillPath('accent', 'M-39-33L0-59 39-33 37-29 0-53-37-29Z'),
  ];
}

/** A gable with `stepCount` steps on each side, standing on the line from (`x`, `baseY`). */
export function drawSteppedGable(
  color: Color,
  x: number,
  baseY: number,
  width: number,
  stepCount: number,
): Markup {
  const stepWidth = width / (2 * stepCount - 1);
  const stepHeight = stepWidth * 1.5;
  const ascent = `v${-stepHeight}h${stepWidth}`.repeat(stepCount);
  const descent = `v${stepHeight}h${stepWidth}`.repeat(stepCount - 1);
  return fillPath(color, `M${x} ${baseY + 1}v-1${ascent}${descent}V${baseY + 1}Z`);
}
