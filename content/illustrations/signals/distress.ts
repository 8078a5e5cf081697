import { drawAt, drawCircle, fillPath, type Markup, strokePath } from '../svg';
import { drawBlasts, drawHorn, LONG, SHORT } from './sounds';
import { composeDayTile, composeNightTile, drawFlashingLight, drawWaves } from './tiles';

function drawPerson(armsPath: string): Markup {
  return [
    drawCircle('dark', 50, 37, 7),
    strokePath('dark', 12, 'M50 52V67'),
    strokePath('dark', 5.5, `M47 68L45 92M53 68L55 92${armsPath}`),
  ];
}

function drawPersonWithRedFlag(): Markup {
  return [
    drawPerson('M46 50L37 66M54 50L67 38'),
    strokePath('dark', 2, 'M67 40V12'),
    fillPath('red', 'M68 12H90V29H68Z'),
  ];
}

export const DISTRESS_SIGNALS = {
  'distress-circling-flag': () =>
    composeDayTile([
      strokePath('water', 2.5, 'M56 13A38 38 0 1 0 88 42m-5 7 5-7 6 6'),
      drawPersonWithRedFlag(),
    ]),
  'distress-red-flare': () =>
    composeNightTile([
      strokePath('farLight', 2, 'M22 84Q26 56 44 44'),
      drawAt(62, 32, 1.25, drawFlashingLight('redLight', 0, 0, 10)),
      drawWaves(),
    ]),
  'distress-long-blasts': () =>
    composeDayTile([
      drawHorn(),
      drawBlasts([LONG, LONG, LONG], 54),
      drawBlasts([LONG, LONG, LONG], 73),
    ]),
  'distress-sos': () =>
    composeDayTile([
      drawBlasts([SHORT, SHORT, SHORT], 20),
      drawBlasts([LONG, LONG, LONG], 43.5),
      drawBlasts([SHORT, SHORT, SHORT], 67),
    ]),
  'distress-bell': () =>
    composeDayTile([
      fillPath('dark', 'M50 22C68 22 64 54 76 68H24C36 54 32 22 50 22ZM43 72a7 7 0 0 0 14 0Z'),
      strokePath('dark', 4, 'M50 16V22'),
      strokePath('water', 3, 'M22 30Q14 42 16 54M78 30Q86 42 84 54'),
    ]),
  'distress-raised-arms': () =>
    composeDayTile([
      drawPerson('M46 50L22 40M54 50L78 40'),
      strokePath('water', 2.5, 'M15 28Q7 48 15 68m-7-3 7 3 2-7M8 31l7-3 2 7'),
      strokePath('water', 2.5, 'M85 28Q93 48 85 68m7-3-7 3-2-7M92 31l-7-3-2 7'),
    ]),
  'flag-unable-to-manoeuvre': () =>
    composeDayTile([
      drawPersonWithRedFlag(),
      strokePath('water', 2.5, 'M18 30Q34 10 58 16m-5-6 5 6-7 4M18 22v8h8'),
    ]),
  'storm-light': () =>
    composeNightTile([
      strokePath('midShade', 5, 'M50 50V90'),
      drawAt(50, 40, 1.65, drawFlashingLight('orange', 0, 0)),
      drawWaves(),
    ]),
};
