import { drawAt, drawRect, fillPath, type Markup, strokePath } from '../svg';
import { composeDayTile } from './tiles';

export const SHORT = 1;
export const LONG = 4;
const VERY_SHORT = 0.5;

const MAX_PATTERN_WIDTH = 86;
const MAX_WIDTH_PER_SECOND = 13;
const GAP_SECONDS = 0.6;

/** One bar for each blast, as wide as its duration, centred in the tile. */
export function drawBlasts(durationsS: number[], y: number): Markup {
  const totalS = durationsS.reduce((sum, durationS) => sum + durationS + GAP_SECONDS, -GAP_SECONDS);
  const scale = Math.min(MAX_WIDTH_PER_SECOND, MAX_PATTERN_WIDTH / totalS);
  let x = 50 - (totalS * scale) / 2;
  return durationsS.map((durationS) => {
    const bar = drawRect('dark', x, y, durationS * scale, 13, 2);
    x += (durationS + GAP_SECONDS) * scale;
    return bar;
  });
}

export function composeSoundSignal(durationsS: number[]): string {
  const horn = [
    fillPath('water', 'M0 9H12Q22 9 28 0V26Q22 17 12 17H0Z'),
    strokePath('water', 2.5, 'M33 7q4 6 0 12M39 3q7 10 0 20'),
  ];
  return composeDayTile([drawAt(29, 19, 1, horn), drawBlasts(durationsS, 62)]);
}

export const SOUND_SIGNALS = {
  'sound-one-long': () => composeSoundSignal([LONG]),
  'sound-two-long': () => composeSoundSignal([LONG, LONG]),
  'sound-three-long': () => composeSoundSignal([LONG, LONG, LONG]),
  'sound-one-short': () => composeSoundSignal([SHORT]),
  'sound-two-short': () => composeSoundSignal([SHORT, SHORT]),
  'sound-three-short': () => composeSoundSignal([SHORT, SHORT, SHORT]),
  'sound-four-short': () => composeSoundSignal([SHORT, SHORT, SHORT, SHORT]),
  'sound-very-short-series': () => composeSoundSignal(Array(8).fill(VERY_SHORT)),
};
