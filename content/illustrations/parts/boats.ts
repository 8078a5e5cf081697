import type { Color } from '../palette';
import { drawCircle, drawRect, fillPath, type Markup, repeatShapes, strokePath } from '../svg';
import { drawReflection } from './landscape';

// The origin of every boat is the middle of its waterline. Bows point left.

/** The origin is the top corner at the staff. */
export function drawSwissFlag(x: number, y: number, size: number): Markup {
  const unit = size / 32;
  return [
    drawRect('accent', x, y, size, size),
    drawRect('snow', x + 13 * unit, y + 6 * unit, 6 * unit, 20 * unit),
    drawRect('snow', x + 6 * unit, y + 13 * unit, 20 * unit, 6 * unit),
  ];
}

function drawYachtHull(color: Color): Markup {
  return [
    fillPath('wall', 'M-22-13L-14-21H22L25-12Z'),
    repeatShapes(3, 10, 0, drawRect('dark', -10, -18.5, 6, 3, 1.5)),
    fillPath(color, 'M-58-16Q0-11 52-13L46 0H-42Z'),
    fillPath(color === 'accent' ? 'snow' : 'accent', 'M-45-3H47.4L46 0H-42Z'),
  ];
}

export function drawSailboat(mainsail: Color = 'snow', jib: Color = 'accent'): Markup {
  return [
    fillPath(jib, 'M-10-126Q-44-78-55-20L-12-25Q-18-76-10-126Z'),
    fillPath(mainsail, 'M-5-140Q34-92 46-28H-5Z'),
    strokePath('dark', 2.5, 'M-7-144V-20M-7-27H47'),
    drawYachtHull('snow'),
    drawReflection(0, 7, 92),
  ];
}

/** A yacht with its sails furled. */
export function drawMooredYacht(hull: Color = 'snow', sailCover: Color = 'accent'): Markup {
  return [
    strokePath('dark', 0.9, 'M-56-16L-7-136 50-13'),
    strokePath('dark', 2.6, 'M-7-140V-20M-17-88H3'),
    fillPath(sailCover, 'M-9-46Q0-35 40-32V-27H-9Z'),
    drawYachtHull(hull),
    drawReflection(0, 7, 88, hull === 'dark' ? 'waterLight' : hull),
  ];
}

export function drawMotorboat(hull: Color = 'timber'): Markup {
  return [
    fillPath('farLight', 'M-16-16L-5-30H8V-15Z'),
    strokePath('snow', 2, 'M-16-17L-5-30H8V-16'),
    drawRect('accent', 14, -21, 18, 8, 3),
    strokePath('dark', 1.5, 'M42-13V-32'),
    drawSwissFlag(42.7, -32, 10),
    fillPath(hull, 'M-52-18L44-14 47 0H-34Q-46-6-52-18Z'),
    strokePath('snow', 2.5, 'M-51-18L44-14M-34-1H46'),
    drawReflection(4, 7, 76, 'waterLight'),
  ];
}

export function drawPaddleSteamer(): Markup {
  const spokes = 'M8-4L-17-12M8-4L-8-25M8-4V-30M8-4L24-25M8-4L33-12';
  return [
    strokePath('dark', 2, 'M-112-20L-108-96M146-20L152-56'),
    strokePath('dark', 0.7, 'M-158-25L-108-92-6-84'),
    drawSwissFlag(152, -57, 17),
    fillPath('snow', 'M-14-54L-9-98H9L6-54Z'),
    fillPath('dark', 'M-9.9-90L-9-100H9.2L8.5-90Z'),
    drawRect('timber', -58, -73, 30, 17),
    repeatShapes(3, 9, 0, drawRect('sky', -55, -70, 6, 8)),
    drawRect('snow', -62, -76, 38, 3.5, 1),
    drawRect('timber', 30, -56, 56, 16),
    repeatShapes(5, 10.5, 0, drawRect('sky', 33.5, -53, 7, 8)),
    repeatShapes(16, 12, 0, drawRect('snow', -66, -56, 1.6, 16)),
    strokePath('snow', 1.2, 'M-90-46H124'),
    drawRect('snow', -72, -59, 194, 4, 2),
    fillPath('snow', 'M-160-25Q-124-19-94-19V-40H128V-19H152Q148-6 136 0H-152Z'),
    drawRect('wall', -98, -41, 230, 3),
    repeatShapes(5, 12, 0, drawRect('dark', -87, -33, 8, 11, 2)),
    repeatShapes(6, 12.5, 0, drawRect('dark', 50, -33, 8.5, 11, 2)),
    repeatShapes(4, 12, 0, drawCircle('dark', -138, -12, 1.8)),
    strokePath('wall', 2, 'M-94-17H148'),
    fillPath('dark', 'M-153.5-4H142L136 1H-152Z'),
    fillPath('dark', 'M-27-3a35 35 0 0 1 70 0Z'),
    fillPath('wall', 'M-25-4a33 33 0 0 1 66 0Z'),
    fillPath('accent', 'M-17-4a25 25 0 0 1 50 0Z'),
    strokePath('wall', 2, spokes),
    fillPath('snow', 'M1-4a7 7 0 0 1 14 0Z'),
    drawReflection(0, 8, 260),
  ];
}
