import type { Color } from '../palette';
import { drawCircle, drawRect, fillPath, type Markup, strokePath } from '../svg';
import { composeDayTile, composeNightTile, drawFlashingLight, drawLight, drawWaves } from './tiles';

/** A vessel from the side, with a mast at x = 50. */
function drawSideView(color: Color): Markup {
  return [
    strokePath(color, 2.5, 'M50 14V70'),
    fillPath(color, 'M14 73H32L35 63H60L67 73H90L80 88H17Z'),
    drawWaves(),
  ];
}

/** A vessel from ahead, so its green starboard light is on the left. */
function drawBowView(): Markup {
  return [
    strokePath('midShade', 2.5, 'M50 14V70'),
    fillPath('midShade', 'M24 69H33L37 54H63L67 69H76L65 90H35Z'),
    drawWaves(),
    drawLight('greenLight', 28, 62),
    drawLight('redLight', 72, 62),
  ];
}

/** A hull from above, bow up, with the arcs of the side and stern lights. */
function drawPlanView(): Markup {
  return [
    fillPath('redLight', 'M46 46V10A36 36 0 0 0 12.7 59.8Z'),
    fillPath('greenLight', 'M54 46V10A36 36 0 0 1 87.3 59.8Z'),
    fillPath('white', 'M50 72L27.8 81.2A24 24 0 0 0 72.2 81.2Z'),
    fillPath('midShade', 'M50 18Q68 40 61 72H39Q32 40 50 18Z'),
    strokePath('dark', 2, 'M50 18Q68 40 61 72H39Q32 40 50 18Z'),
  ];
}

function drawMastLights(colors: Color[]): Markup {
  return colors.map((color, index) => drawLight(color, 50, 18 + index * 20, 7.5));
}

function composeAllRoundLights(colors: Color[]): string {
  return composeNightTile([drawSideView('midShade'), drawMastLights(colors)]);
}

function composeDayShape(shape: Markup): string {
  return composeDayTile([drawSideView('dark'), shape]);
}

function composeBall(color: Color): string {
  return composeDayShape([drawCircle('black', 50, 28, 17), drawCircle(color, 50, 28, 16)]);
}

function composeFlag(outline: string, color: Color, pattern: Markup): string {
  return composeDayTile([
    fillPath(color, outline),
    pattern,
    strokePath('black', 1, outline),
    strokePath('dark', 3.5, 'M18 16V100'),
  ]);
}

const RECTANGULAR_FLAG = 'M19 22H85V72H19Z';

export const VESSEL_SIGNALS = {
  'lights-motor-vessel': () => composeNightTile([drawBowView(), drawLight('white', 50, 30)]),
  'lights-sailing-vessel': () => composeNightTile(drawPlanView()),
  'lights-sailing-red-over-green': () =>
    composeNightTile([drawBowView(), drawMastLights(['redLight', 'greenLight'])]),
  'lights-tricolour': () =>
    composeNightTile([
      fillPath('redLight', 'M50 50V16A34 34 0 0 0 18.6 63Z'),
      fillPath('greenLight', 'M50 50V16A34 34 0 0 1 81.4 63Z'),
      fillPath('white', 'M50 50L18.6 63A34 34 0 0 0 81.4 63Z'),
      strokePath('dark', 2.5, 'M50 14V50L17 63.7M50 50L83 63.7'),
    ]),
  'lights-all-round-white': () => composeAllRoundLights(['white']),
  'lights-at-anchor': () =>
    composeNightTile([
      drawSideView('midShade'),
      strokePath('farLight', 1.5, 'M86 74L97 96'),
      drawMastLights(['white']),
    ]),
  'lights-priority-vessel': () =>
    composeNightTile([drawBowView(), drawMastLights(['greenLight', 'white'])]),
  'lights-protect-from-wash': () => composeAllRoundLights(['redLight', 'white']),
  'lights-dangerous-anchor': () => composeAllRoundLights(['white', 'white']),
  'lights-police': () =>
    composeNightTile([drawSideView('midShade'), drawFlashingLight('blueLight', 50, 27)]),
  'lights-fishing': () => composeAllRoundLights(['yellow']),
  'shape-green-ball': () => composeBall('green'),
  'shape-yellow-ball': () => composeBall('yellow'),
  'shape-white-ball': () => composeBall('white'),
  'flag-protect-from-wash': () =>
    composeFlag(RECTANGULAR_FLAG, 'white', drawRect('red', 19, 22, 66, 25)),
  'flag-dangerous-anchor': () => composeFlag('M19 17H63V47H19ZM19 54H63V84H19Z', 'white', []),
  'flag-k-police': () => composeFlag(RECTANGULAR_FLAG, 'blue', drawRect('yellow', 19, 22, 33, 50)),
  'flag-a-divers': () =>
    composeFlag('M19 22H87L70 47 87 72H19Z', 'blue', drawRect('white', 19, 22, 33, 50)),
};
