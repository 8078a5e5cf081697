import { drawSwissFlag } from '../parts/boats';
import { drawChalet, drawHouse } from '../parts/buildings';
import { drawVisitor } from '../parts/figures';
import {
  composeScene,
  drawNearRidge,
  drawReflection,
  drawSun,
  drawWater,
} from '../parts/landscape';
import { drawUriSkyline } from '../parts/skylines';
import { drawFirs, drawTrees } from '../parts/vegetation';
import { drawJetty } from '../parts/waterfront';
import { drawAt, fillPath, strokePath } from '../svg';

export function drawRuetli(): string {
  return composeScene([
    drawSun(84, 84),
    drawUriSkyline(),
    drawNearRidge('60,274 170,140 260,70 350,44 450,72 520,50 600,76'),
    fillPath('farLight', 'M372 160L384 96 430 104 470 92 540 84 580 104 590 170Z'),
    fillPath('farShade', 'M430 104L420 160H462L470 92ZM540 84L528 166 590 170 580 104Z'),
    drawWater(),
    fillPath('forest', 'M50 316L120 236 200 178 330 156 600 150V316Z'),
    drawFirs(
      '104,264 130,236 160,214 190,194 222,182 254,176 350,164 382,162 416,160 450,162 484,160 518,162 552,160 586,162',
      44,
    ),
    fillPath('meadow', 'M140 280Q180 208 290 194Q420 180 510 214Q540 262 440 286Q280 306 140 280Z'),
    strokePath('wall', 4, 'M196 312Q200 280 260 270T396 250'),
    drawAt(420, 248, 0.95, drawChalet()),
    strokePath('snow', 3.5, 'M276 240V78'),
    drawSwissFlag(278, 80, 66),
    drawVisitor('accent', 248, 246),
    drawVisitor('snow', 260, 242),
    drawVisitor('water', 292, 246),
    drawTrees('524,300 568,304', 50),
    drawFirs('150,290 172,304 330,306 400,306 432,300 470,290 496,268', 44),
    drawJetty(130, 318, 130),
    drawHouse({ centerX: 214, baseY: 318, width: 44, height: 20, wall: 'timber' }),
    drawReflection(350, 328, 150, 'meadow'),
  ]);
}
