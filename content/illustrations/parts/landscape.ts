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

export const SCENE_WIDTH = 600;
const SCENE_HEIGHT = 400;
const HORIZON_Y = 272;

interface Point {
  x: number;
  y: number;
}

/** Parses "x,y x,y ...". */
export function parsePoints(points: string): Point[] {
  return points.split(' ').map((point) => {
    const [x = 0, y = 0] = point.split(',').map(Number);
    return { x, y };
  });
}

/** Returns the SVG document of a scene: the two-band sky, then `layers` from back to front. */
export function composeScene(layers: Markup): string {
  return createDocument(SCENE_WIDTH, SCENE_HEIGHT, [
    drawRect('sky', 0, 0, SCENE_WIDTH, SCENE_HEIGHT),
    drawRect('skyBand', 0, 150, SCENE_WIDTH, SCENE_HEIGHT),
    layers,
  ]);
}

export function drawSun(x: number, y: number, radius = 34): Markup {
  return drawCircle('sun', x, y, radius);
}

export function drawCloud(x: number, y: number, width = 90): Markup {
  return [
    drawRect('snow', x, y, width, 12, 6),
    drawRect('snow', x + width * 0.2, y - 10, width * 0.45, 20, 10),
  ];
}

export function drawBirds(x: number, y: number, color: Color = 'dark'): Markup {
  return strokePath(color, 1.8, `M${x} ${y}q6-5 10 2q4-7 10-2m10 14q5-4 8 2q3-6 8-2`);
}

/** The face right of `peak`: a zigzag edge down from the peak, and a straight one from `valley`. */
function getShadePath(peak: Point, valley: Point): string {
  const step = (SCENE_HEIGHT - peak.y) / 10;
  const zigzag = [-7, 13, -9, 22, -6, 26, -5, 24, 0, 20].map((offset) => `l${offset} ${step}`);
  const bottomX = Math.max(valley.x + (SCENE_HEIGHT - valley.y) * 0.55, peak.x + 80);
  return `M${peak.x} ${peak.y}${zigzag.join('')}H${bottomX}L${valley.x} ${valley.y}V${peak.y}Z`;
}

function drawFaces(crest: Point[], light: Color, shade: Color): Markup {
  const shadePaths = crest.flatMap((point, index) => {
    const isPeak = point.y < (crest[index - 1]?.y ?? 0) && point.y < (crest[index + 1]?.y ?? 0);
    const valley = crest.find(
      (candidate, candidateIndex) =>
        candidateIndex > index && candidate.y > (crest[candidateIndex + 1]?.y ?? 0),
    );
    return isPeak && valley ? [getShadePath(point, valley)] : [];
  });
  return [
    drawRect(light, 0, 0, SCENE_WIDTH, SCENE_HEIGHT),
    shadePaths.map((path) => fillPath(shade, path)),
  ];
}

function getRidgeOutline(crest: string): string {
  return `M${crest}V${SCENE_HEIGHT}H${parsePoints(crest)[0]?.x}Z`;
}

/** `crest` lists the skyline's points from left to right. Snow lies above `snowLineY`. */
export function drawFarRidge(crest: string, snowLineY?: number): Markup {
  const points = parsePoints(crest);
  const snowEdge = 'l13 11 11-14 15 17 12-19 9 5'.repeat(SCENE_WIDTH / 60);
  return clipToPath(getRidgeOutline(crest), [
    drawFaces(points, 'farLight', 'farShade'),
    snowLineY === undefined
      ? []
      : clipToPath(`M0 0V${snowLineY}${snowEdge}V0Z`, drawFaces(points, 'snow', 'farLight')),
  ]);
}

export function drawNearRidge(crest: string): Markup {
  return clipToPath(getRidgeOutline(crest), drawFaces(parsePoints(crest), 'midLight', 'midShade'));
}

export function drawWater(topY = HORIZON_Y): Markup {
  return [
    drawRect('water', 0, topY, SCENE_WIDTH, SCENE_HEIGHT - topY),
    strokePath('waterLight', 2.5, 'M34 352h78m18 26h52M452 346h62m-4 30h58'),
  ];
}

/** Four bars that narrow downwards from `topY`. */
export function drawReflection(
  centerX: number,
  topY: number,
  width: number,
  color: Color = 'snow',
): Markup {
  return [1, 0.7, 0.42, 0.18].map((ratio, index) => {
    const left = centerX - (width * ratio) / 2 + (index % 2) * width * 0.04;
    return drawRect(color, left, topY + index * 9, width * ratio, 3.5, 1.75);
  });
}
