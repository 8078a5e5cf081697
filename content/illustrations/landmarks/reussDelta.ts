import { drawRoof } from '../parts/buildings';
import { drawSwan } from '../parts/figures';
import {
  composeScene,
  drawBirds,
  drawFarRidge,
  drawNearRidge,
  drawReflection,
  drawSun,
  drawWater,
} from '../parts/landscape';
import { drawPoplars, drawReeds, drawTrees } from '../parts/vegetation';
import { drawAt, drawRect, fillPath, type Markup, repeatShapes, strokePath } from '../svg';

/** The tower is a tapering ring of fir trunks with woven balconies under a shallow roof. */
function drawLookoutTower(): Markup {
  const trunks = [-4, -3, -2, -1, 0, 1, 2, 3, 4].map((index) =>
    strokePath(index < 2 ? 'timber' : 'dark', 3.6, `M${index * 6.5} -128L${index * 11} 0`),
  );
  return drawAt(300, 302, 1.1, [
    strokePath('wall', 5, 'M-24-4L22-30-18-56 16-84'),
    trunks,
    drawRect('dark', -40, -90, 80, 5),
    repeatShapes(3, 38, 0, [
      drawRect('wall', -51, -106, 26, 20, 4),
      strokePath('timber', 1, 'M-49-101h22m-22 5h22m-22 5h22'),
    ]),
    drawRoof('accent', 0, -126, 108, 20),
  ]);
}

function drawIsland(x: number, y: number, width: number): Markup {
  return drawAt(x, y, width / 100, [
    fillPath('wall', 'M-50 0Q-30-8 0-8T50 0Q0 6-50 0Z'),
    fillPath('meadow', 'M-34-4Q0-16 34-4Z'),
  ]);
}

export function drawReussDelta(): string {
  return composeScene([
    drawSun(196, 104),
    drawFarRidge('60,250 200,168 310,56 420,170 470,150 600,220', 104),
    drawNearRidge('0,96 44,76 120,170 250,254'),
    drawNearRidge('370,254 490,150 560,92 600,110'),
    drawRect('meadow', 0, 244, 600, 10),
    drawWater(252),
    drawIsland(92, 278, 130),
    drawTrees('76,272 104,272', 34),
    drawIsland(500, 274, 120),
    drawPoplars('490,268 508,268', 46),
    drawIsland(300, 312, 290),
    drawTrees('220,300 384,300', 46),
    drawLookoutTower(),
    drawReflection(300, 330, 100, 'wall'),
    drawBirds(410, 80),
    drawAt(424, 358, 0.9, drawSwan()),
    drawReeds('16,404 52,408 88,406 548,406 584,404', 84),
  ]);
}
