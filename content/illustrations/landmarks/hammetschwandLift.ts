import { drawPaddleSteamer } from '../parts/boats';
import { drawRoof, drawWalls } from '../parts/buildings';
import {
  composeScene,
  drawCloud,
  drawFarRidge,
  drawReflection,
  drawSun,
  drawWater,
} from '../parts/landscape';
import { drawFirs } from '../parts/vegetation';
import { drawAt, drawRect, fillPath, type Markup, repeatShapes, strokePath } from '../svg';

function drawLiftTower(): Markup {
  return [
    strokePath('dark', 2.4, 'M282 132H336M282 190H318M304 96L332 74'),
    repeatShapes(10, 0, 18, strokePath('dark', 1.5, 'M280 76l22 18H280l22-18')),
    strokePath('dark', 3, 'M280 70V256M302 70V256'),
    drawRect('accent', 282, 146, 18, 28, 2),
    drawRect('sky', 285, 151, 12, 11),
    drawRect('dark', 300, 70, 72, 4),
    strokePath('dark', 1.3, 'M302 62H370M316 62v9m14-9v9m14-9v9m14-9v9'),
    drawWalls('farLight', 275, 50, 32, 25),
    repeatShapes(2, 11, 0, drawRect('dark', 279, 56, 7, 11)),
    drawRoof('accent', 291, 50, 40, 30),
    strokePath('dark', 1.6, 'M291 22V10'),
  ];
}

function drawCliff(): Markup {
  return [
    fillPath(
      'farLight',
      'M226 330L250 262 310 248 314 186 332 150 334 104 356 72 440 62 600 110V330Z',
    ),
    fillPath(
      'farShade',
      'M384 70L368 124 388 164 362 222 378 262 350 330H440L452 240 430 186 448 130 436 62ZM500 80L488 150 514 204 496 330H600V110Z',
    ),
    fillPath('meadow', 'M322 172l44-8 14 6-56 8ZM440 168l52 2 10 10-64-4Z'),
    drawFirs('346,170 360,168 460,172 478,174', 22),
    fillPath('meadow', 'M352 74L362 66 440 58 600 100V122L440 74Z'),
    drawFirs('392,68 416,66 444,66 470,74 498,82 524,88 552,96 582,104', 38),
    fillPath('forest', 'M170 334L240 272 300 262 380 286 470 256 600 240V334Z'),
    strokePath('wall', 4, 'M262 257H312L384 250 420 238 470 236 600 214'),
    drawFirs('214,304 242,280 340,290 372,294 410,286 448,274 490,272 530,260 572,258', 36),
  ];
}

export function drawHammetschwandLift(): string {
  return composeScene([
    drawSun(190, 128, 42),
    drawCloud(50, 78),
    drawFarRidge('0,232 70,186 130,222 196,204 320,262'),
    drawWater(),
    drawCliff(),
    drawLiftTower(),
    drawAt(100, 312, 0.36, drawPaddleSteamer()),
    drawReflection(330, 344, 190, 'midLight'),
  ]);
}
