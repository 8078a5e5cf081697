import type { Color } from '../palette';
import { drawMooredYacht, drawMotorboat, drawPaddleSteamer, drawSailboat } from '../parts/boats';
import { drawSwan, drawVisitor } from '../parts/figures';
import { drawJetty, drawQuay } from '../parts/waterfront';
import { drawAt, drawRect, fillPath, type Markup, strokePath } from '../svg';

// Moorings are drawn for a shore on the left, and mirrored for one on the right.

export interface BoatColors {
  hull: Color;
  canvas: Color;
}

export const BOAT_COLORS: BoatColors[] = [
  { hull: 'snow', canvas: 'accent' },
  { hull: 'accent', canvas: 'snow' },
  { hull: 'dark', canvas: 'sun' },
  { hull: 'timber', canvas: 'snow' },
  { hull: 'snow', canvas: 'sun' },
];

function drawPontoon({ hull, canvas }: BoatColors): Markup {
  return [
    drawJetty(-10, 318, 310),
    drawAt(530, 296, 0.6, drawMooredYacht('snow', 'sun')),
    drawAt(396, 338, 1.45, drawMooredYacht(hull, canvas)),
  ];
}

function drawBreakwater({ canvas }: BoatColors): Markup {
  return [
    drawAt(90, 316, 0.7, drawMotorboat('accent')),
    drawAt(184, 316, 0.7, drawMotorboat('snow')),
    drawQuay(0, 318, 290),
    fillPath('snow', 'M264 318L268 290H276L280 318Z'),
    drawRect('sun', 266, 282, 12, 9, 3),
    drawAt(416, 334, 1.5, drawSailboat('snow', canvas)),
  ];
}

function drawBuoyField({ hull, canvas }: BoatColors): Markup {
  const buoy = fillPath('sun', 'M-7 0a8 8 0 1 1 14 0Z');
  return [
    drawAt(532, 292, 0.5, drawMooredYacht()),
    drawAt(400, 330, 1.25, drawMooredYacht(hull, canvas)),
    strokePath('snow', 1, 'M328 311Q318 328 296 328'),
    drawAt(292, 334, 1, buoy),
    drawAt(180, 348, 1.1, drawMotorboat('snow')),
    drawAt(100, 322, 0.7, buoy),
  ];
}

function drawMotorboatBerths({ hull, canvas }: BoatColors): Markup {
  return [
    drawAt(440, 298, 0.9, drawSailboat('snow', canvas)),
    drawJetty(-10, 304, 210),
    drawAt(300, 346, 1.6, drawMotorboat(hull)),
  ];
}

function drawDepartingYachts({ canvas }: BoatColors): Markup {
  return [
    drawJetty(-10, 312, 270),
    drawAt(536, 288, 0.5, drawSailboat()),
    drawAt(454, 306, 0.95, drawSailboat('sun', 'snow')),
    drawAt(360, 344, 1.2, drawSailboat('accent', canvas)),
  ];
}

function drawDinghyBerths({ hull, canvas }: BoatColors): Markup {
  const dinghies = [hull, 'sun', 'snow', 'accent'] as const;
  return [
    drawAt(466, 294, 0.56, drawPaddleSteamer()),
    drawVisitor(canvas, 330, 322),
    drawJetty(-10, 322, 400),
    dinghies.map((color, index) =>
      drawAt(140 + index * 76, 362, 1, [
        strokePath('snow', 1, 'M-28-13L-36-30'),
        fillPath(color, 'M-30-14Q0-8 30-12L26 0H-18Q-27-4-30-14Z'),
        strokePath('waterLight', 2.5, 'M-16 6H22'),
      ]),
    ),
  ];
}

function drawLandingStage({ hull }: BoatColors): Markup {
  return [
    drawAt(500, 292, 0.5, drawSailboat()),
    drawVisitor('accent', 226, 310),
    drawVisitor('snow', 240, 310),
    drawJetty(-10, 310, 290),
    drawAt(366, 340, 1.5, drawMotorboat(hull)),
  ];
}

function drawVisitingYacht({ hull, canvas }: BoatColors): Markup {
  return [
    drawVisitor('sun', 262, 304),
    drawJetty(-10, 304, 320),
    drawAt(404, 330, 1.3, drawMooredYacht(hull, canvas)),
    drawAt(204, 362, 0.9, drawSwan()),
  ];
}

export const HARBOUR_MOORINGS = [
  drawPontoon,
  drawBreakwater,
  drawBuoyField,
  drawMotorboatBerths,
  drawDepartingYachts,
  drawDinghyBerths,
];
export const GUEST_JETTY_MOORINGS = [drawLandingStage, drawVisitingYacht];
