import type { Color } from '../palette';
import {
  applyTransform,
  drawAt,
  drawCircle,
  drawRect,
  fillPath,
  type Markup,
  strokePath,
} from '../svg';
import * as symbols from './symbols';
import { composeDayTile, composeNightTile, composeSignal, drawLight } from './tiles';

function composeBoard(color: Color, content: Markup): string {
  return composeSignal([
    drawRect('white', 0, 0, 100, 100, 5),
    drawRect(color, 2, 2, 96, 96, 3),
    content,
    strokePath(
      'tileBorder',
      0.8,
      'M5 .4H95Q99.6 .4 99.6 5V95Q99.6 99.6 95 99.6H5Q.4 99.6 .4 95V5Q.4 .4 5 .4Z',
    ),
  ]);
}

function composeMandatorySign(symbol: Markup): string {
  return composeBoard('red', [drawRect('white', 13, 13, 74, 74), symbol]);
}

function composeProhibitionSign(symbol: Markup): string {
  return composeMandatorySign([fillPath('red', 'M12 12h7L88 81v7h-7L12 19Z'), symbol]);
}

function composeInformationSign(symbol: Markup): string {
  return composeBoard('blue', symbol);
}

function drawDiamond(x: number, leftColor: Color, rightColor: Color): Markup {
  return [
    fillPath(leftColor, `M${x} 29l21 21-21 21-21-21Z`),
    fillPath(rightColor, `M${x} 29l21 21-21 21Z`),
    strokePath('black', 1.2, `M${x} 29l21 21-21 21-21-21Z`),
  ];
}

function composeDiamondPair(outerColor: Color, innerColor: Color): string {
  return composeDayTile([
    drawDiamond(26, outerColor, innerColor),
    drawDiamond(74, innerColor, outerColor),
  ]);
}

function invertSymbol(symbol: Markup): Markup {
  return applyTransform('rotate(180 50 50)', symbol);
}

/** The signs of Annex 4 of the Inland Navigation Ordinance, in its order. */
export const SIGNS = {
  'sign-no-passage': () => composeBoard('red', drawRect('white', 2, 34, 96, 32)),
  'sign-no-passage-lights': () =>
    composeNightTile([drawLight('redLight', 50, 31, 14), drawLight('redLight', 50, 69, 14)]),
  'sign-no-motor-vessels': () => composeProhibitionSign(symbols.drawPropeller('black')),
  'sign-no-waterskiing': () => composeProhibitionSign(symbols.drawSkier('black')),
  'sign-no-sailing': () => composeProhibitionSign(symbols.drawSailingSymbol('black')),
  'sign-no-windsurfing': () => composeProhibitionSign(symbols.drawWindsurfer('black')),
  'sign-no-overtaking': () =>
    composeProhibitionSign([symbols.drawUpArrow('black', 35), symbols.drawUpArrow('black', 65)]),
  'sign-no-meeting': () =>
    composeProhibitionSign([
      invertSymbol(symbols.drawUpArrow('black', 65)),
      symbols.drawUpArrow('black', 65),
    ]),
  'sign-no-stopping': () => composeProhibitionSign(symbols.drawLetterP('black')),
  'sign-no-anchoring': () =>
    composeProhibitionSign(invertSymbol(symbols.drawAnchorSymbol('black'))),
  'sign-no-mooring': () => composeProhibitionSign(symbols.drawBollard('black')),
  'sign-no-turning': () => composeProhibitionSign(symbols.drawTurningArrow('black')),
  'sign-no-wash': () =>
    composeProhibitionSign([symbols.drawWave('black', 41), symbols.drawWave('black', 59)]),
  'sign-stay-between-marks': () => composeDiamondPair('red', 'white'),
  'sign-no-swimming': () => composeProhibitionSign(symbols.drawSwimmer('black')),
  'sign-mandatory-direction': () => composeMandatorySign(symbols.drawRightArrow('black')),
  'sign-stop': () => composeMandatorySign(drawRect('black', 23, 43, 54, 14)),
  'sign-speed-limit': () => composeMandatorySign(symbols.drawNumberTen('black')),
  'sign-sound-signal': () => composeMandatorySign(drawCircle('black', 50, 50, 17)),
  'sign-special-care': () => composeMandatorySign(drawRect('black', 43, 23, 14, 54)),
  'sign-limited-headroom': () => composeMandatorySign(fillPath('black', 'M28 13H72L50 40Z')),
  'sign-limited-width': () =>
    composeMandatorySign(fillPath('black', 'M13 28L37 50 13 72ZM87 28L63 50 87 72Z')),
  'sign-limited-depth': () => composeMandatorySign(fillPath('black', 'M28 87H72L50 60Z')),
  'sign-distance-from-bank': () =>
    composeMandatorySign([
      fillPath('black', 'M13 27H64L84 50 64 73H13Z'),
      drawAt(-6, 0, 1, symbols.drawNumberForty('white')),
    ]),
  'sign-bridge-span-two-way': () => composeDayTile(drawDiamond(50, 'yellow', 'yellow')),
  'sign-bridge-span-one-way': () => composeDiamondPair('yellow', 'yellow'),
  'sign-keep-to-green-side': () => composeDiamondPair('white', 'green'),
  'sign-passage-allowed': () => composeBoard('green', drawRect('white', 34, 2, 32, 96)),
  'sign-stopping-allowed': () => composeInformationSign(symbols.drawLetterP('white')),
  'sign-anchoring-allowed': () => composeInformationSign(symbols.drawAnchorSymbol('white')),
  'sign-mooring-allowed': () => composeInformationSign(symbols.drawBollard('white')),
  'sign-waterskiing-allowed': () => composeInformationSign(symbols.drawSkier('white')),
  'sign-windsurfing-allowed': () => composeInformationSign(symbols.drawWindsurfer('white')),
  'sign-kitesurfing-allowed': () => composeInformationSign(symbols.drawKitesurfer('white')),
  'sign-recommended-direction': () => composeInformationSign(symbols.drawRightArrow('white')),
  'sign-end-of-restriction': () =>
    composeInformationSign(fillPath('white', 'M2 2h10L98 88v10H88L2 12Z')),
  'sign-overhead-power-line': () => composeInformationSign(symbols.drawLightningBolt('white')),
};
