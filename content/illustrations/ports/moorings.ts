import type { Color } from '../palette';
import { drawMooredYacht, drawMotorboat, drawPaddleSteamer, drawSailboat } from '../parts/boats';
import { drawSwan, drawVisitor } from '../parts/figures';
import { drawReflection } from '../parts/landscape';
import { drawJetty, drawQuay } from '../parts/waterfront';
import { drawAt, drawRect, fillPath, type Markup, strokePath } from '../svg';

// Moorings are drawn for a shore on the left, and mirrored for one on the right.

interface BoatColors {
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
    drawJetty(70, 318, 230),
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
    drawAt(440, 292, 0.56, drawPaddleSteamer()),
    drawVisitor(canvas, 330, 322),
    drawJetty(90, 322, 300),
    dinghies.map((color, index) =>
      drawAt(140 + index * 76, 362, 1, [
        strokePath('snow', 1, 'M-28-13L-36-30'),
        fillPath(color, 'M-30-14Q0-8 30-12L26 0H-18Q-27-4-30-14Z'),
        strokePath('waterLight', 2.5, 'M-16 6H22'),
      ]),
    ),
  ];
}

/** A slewing crane that lifts a boat from the end of a quay. */
function drawCraneBerth({ hull }: BoatColors): Markup {
  return [
    drawAt(130, 316, 0.8, drawMotorboat()),
    drawQuay(0, 330, 372),
    drawVisitor('accent', 310, 330),
    drawAt(344, 330, 1.7, [
      strokePath('dark', 1.2, 'M-16-82L0-98 58-80M52-78V-58L38-38M52-58L66-38'),
      drawRect('sun', -4, -100, 8, 100),
      drawRect('sun', -16, -82, 82, 6),
      drawRect('dark', -21, -84, 11, 12),
      drawRect('dark', -8, -5, 16, 5),
      fillPath('wall', 'M44-38L48-44H60L63-38Z'),
      fillPath(hull, 'M26-39H80L70-27H30Z'),
      fillPath('dark', 'M44-27H57L52-17H45Z'),
    ]),
    drawReflection(434, 338, 70),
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
    drawJetty(60, 304, 250),
    drawAt(404, 330, 1.3, drawMooredYacht(hull, canvas)),
    drawAt(204, 356, 0.9, drawSwan()),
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
export const CRANE_MOORINGS = [drawCraneBerth];
