import type { Color } from '../palette';
import { drawSwissFlag } from '../parts/boats';
import {
  drawArch,
  drawChalet,
  drawClock,
  drawHouse,
  drawRoof,
  drawShutteredWindow,
  drawTower,
  drawTownHouses,
  drawWalls,
  repeatInGrid,
} from '../parts/buildings';
import { drawFirs, drawPoplars, drawTrees } from '../parts/vegetation';
import { drawAt, drawRect, fillPath, type Markup, repeatShapes, strokePath } from '../svg';

// A shore is a group of buildings, up to 260 wide. Its origin is the middle of its base.

function drawVillage(): Markup {
  return [
    drawTrees('-104,0 100,0', 48),
    drawTower({ centerX: -6, baseY: 0, width: 22, height: 74, roofHeight: 50 }),
    drawClock(-8, -46, 6),
    drawHouse({ centerX: 34, baseY: 0, width: 58, height: 32, roofHeight: 22 }),
    drawHouse({ centerX: -54, baseY: 0, width: 46, height: 28 }),
  ];
}

function drawTown(): Markup {
  return [
    drawTower({ centerX: 22, baseY: 0, width: 22, height: 84, roofHeight: 40, roof: 'midShade' }),
    drawTownHouses(-96, 0, 5),
    drawPoplars('-110,0 108,0', 68),
  ];
}

function drawHamlet(): Markup {
  return [
    drawFirs('-108,0 -86,-4 10,-14 104,0', 56),
    drawAt(-36, 0, 1, drawChalet()),
    drawAt(54, 0, 0.78, drawChalet()),
  ];
}

function drawBoathouses(): Markup {
  return [
    drawPoplars('-108,0 -88,0 96,0', 88),
    repeatShapes(3, 52, 0, [
      fillPath('timber', 'M-74 0V-30L-49-48-24-30V0Z'),
      drawArch('dark', -62, -26, 26, 26),
      strokePath('snow', 4, 'M-75-30L-49-49-23-30'),
    ]),
  ];
}

function drawClubhouse(): Markup {
  const pennants: Color[] = ['accent', 'sun', 'snow'];
  return [
    drawTrees('-104,0 -66,0', 62),
    drawHouse({ centerX: 0, baseY: 0, width: 92, height: 32, roofHeight: 20 }),
    strokePath('snow', 2, 'M76 0V-92'),
    pennants.map((color, index) => fillPath(color, `M77 ${index * 16 - 92}l24 6-24 7Z`)),
  ];
}

function drawChapel(): Markup {
  return [
    drawFirs('-106,0 -84,0 96,0', 62),
    drawWalls('snow', -58, -34, 70, 34),
    repeatShapes(3, 15, 0, drawArch('dark', -51, -27, 7, 17)),
    drawRoof('accent', -23, -34, 78, 24, 50),
    drawWalls('snow', 10, -70, 22, 70),
    drawArch('dark', 15, -63, 6, 12),
    fillPath('accent', 'M10-69c-13-17 8-21 11-41c3 20 24 24 11 41Z'),
    drawAt(62, 0, 0.62, drawChalet()),
  ];
}

function drawGrandHotel(): Markup {
  return [
    drawTrees('-108,0 110,0', 58),
    drawHouse({ centerX: 0, baseY: 0, width: 140, height: 56, roofHeight: 20, roof: 'midShade' }),
    repeatShapes(
      2,
      140,
      0,
      drawTower({ centerX: -70, baseY: 0, width: 24, height: 66, roofHeight: 30 }),
    ),
    strokePath('dark', 1.5, 'M0-76V-102'),
    drawSwissFlag(1, -102, 14),
    drawRect('accent', -56, -16, 112, 5, 2),
  ];
}

function drawInn(): Markup {
  return [
    drawTrees('-100,0 104,0', 70),
    drawAt(-28, 0, 1.45, drawChalet()),
    repeatShapes(2, 34, 0, [
      strokePath('snow', 1.6, 'M44 0V-24M37-8H51'),
      fillPath('sun', 'M28-22Q44-40 60-22Z'),
    ]),
  ];
}

function drawVilla(): Markup {
  return [
    drawPoplars('-84,0 -62,0 66,0', 96),
    drawWalls('snow', -46, -58, 96, 58),
    repeatInGrid(3, 2, 23, 26, drawShutteredWindow('forest', -38, -50)),
    drawRoof('accent', 2, -58, 110, 28, 44),
    drawTrees('102,0', 50),
  ];
}

export const HARBOUR_SHORES = [
  drawVillage,
  drawTown,
  drawHamlet,
  drawBoathouses,
  drawClubhouse,
  drawChapel,
];
export const GUEST_JETTY_SHORES = [drawGrandHotel, drawInn, drawVilla];
