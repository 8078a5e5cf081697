import { type Color, COLORS } from './palette';

/** SVG markup, or a list of it in painting order. */
export type Markup = string | Markup[];

function joinMarkup(markup: Markup): string {
  return typeof markup === 'string' ? markup : markup.map(joinMarkup).join('');
}

export function createDocument(width: number, height: number, content: Markup): string {
  const size = `width="${width}" height="${height}" viewBox="0 0 ${width} ${height}"`;
  return `<svg xmlns="http://www.w3.org/2000/svg" ${size}>${joinMarkup(content)}</svg>`;
}

export function drawRect(
  color: Color,
  x: number,
  y: number,
  width: number,
  height: number,
  cornerRadius = 0,
): string {
  const bounds = `x="${x}" y="${y}" width="${width}" height="${height}"`;
  return `<rect ${bounds} rx="${cornerRadius}" fill="${COLORS[color]}"/>`;
}

export function drawCircle(color: Color, x: number, y: number, radius: number): string {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${COLORS[color]}"/>`;
}

export function fillPath(color: Color, path: string): string {
  return `<path d="${path}" fill="${COLORS[color]}"/>`;
}

export function strokePath(color: Color, width: number, path: string): string {
  const stroke = `stroke="${COLORS[color]}" stroke-width="${width}"`;
  return `<path d="${path}" fill="none" ${stroke} stroke-linecap="round" stroke-linejoin="round"/>`;
}

export function applyTransform(transform: string, content: Markup): string {
  return `<g transform="${transform}">${joinMarkup(content)}</g>`;
}

/** Moves the origin of `content` to (`x`, `y`) and scales it around that point. */
export function drawAt(x: number, y: number, scale: number, content: Markup): string {
  return applyTransform(`translate(${x} ${y}) scale(${scale})`, content);
}

/** Mirrors `content` around the vertical line at `axisX`. */
export function mirrorShapes(content: Markup, axisX = 0): string {
  return applyTransform(`translate(${2 * axisX} 0) scale(-1 1)`, content);
}

export function clipToPath(path: string, content: Markup): string {
  const id = `clip-${path.replace(/\W/g, '_')}`;
  const definition = `<clipPath id="${id}"><path d="${path}"/></clipPath>`;
  return `${definition}<g clip-path="url(#${id})">${joinMarkup(content)}</g>`;
}

/** Draws `count` copies of `content`, each offset from the last by (`stepX`, `stepY`). */
export function repeatShapes(count: number, stepX: number, stepY: number, content: Markup): Markup {
  return Array.from({ length: count }, (_, index) =>
    drawAt(index * stepX, index * stepY, 1, content),
  );
}
