import { drawAt, drawRect, fillPath, type Markup, strokePath } from '../svg';
import { composeDayTile } from './tiles';

export const SHORT = 1;
export const LONG = 4;
const VERY_SHORT = 0.5;

const WIDTH_PER_SECOND = 6.5;
const GAP_WIDTH = 5.5;

/** One bar for each blast, centred in the tile. All pictures share one time scale. */
export function drawBlasts(durationsS: number[], y: number): Markup {
  const widths = durationsS.map((durationS) => durationS * WIDTH_PER_SECOND);
  const totalWidth = widths.reduce((sum, width) => sum + GAP_WIDTH + width);
  let x = 50 - totalWidth / 2;
  return widths.map((width) => {
    const bar = drawRect('dark', x, y, width, 13, 2);
    x += width + GAP_WIDTH;
    return bar;
  });
}

export function drawHorn(): Markup {
  return drawAt(29, 19, 1, [
    fillPath('water', 'M0 9H12Q22 9 28 0V26Q22 17 12 17H0Z'),
    strokePath('water', 2.5, 'M33 7q4 6 0 12M39 3q7 10 0 20'),
  ]);
}

function composeSoundSignal(durationsS: number[]): string {
  return composeDayTile([drawHorn(), drawBlasts(durationsS, 62)]);
}

export const SOUND_SIGNALS = {
  'sound-one-long': () => composeSoundSignal([LONG]),
  'sound-two-long': () => composeSoundSignal([LONG, LONG]),
  'sound-three-long': () => composeSoundSignal([LONG, LONG, LONG]),
  'sound-one-short': () => composeSoundSignal([SHORT]),
  'sound-two-short': () => composeSoundSignal([SHORT, SHORT]),
  'sound-three-short': () => composeSoundSignal([SHORT, SHORT, SHORT]),
  'sound-four-short': () => composeSoundSignal([SHORT, SHORT, SHORT, SHORT]),
  'sound-very-short-series': () => composeSoundSignal(Array(10).fill(VERY_SHORT)),
};
