import type { Port } from '../../contracts/port';
import { drawMooredYacht } from './parts/boats';
import { composeScene, drawFarRidge, drawSun, drawWater } from './parts/landscape';
import { drawAt } from './svg';

export function drawPortScene(port: Pick<Port, 'id' | 'type' | 'facilities'>): string {
  return composeScene([
    drawSun(100 + port.id.length * 10, 100),
    drawFarRidge('0,200 120,120 220,180 380,100 600,210', 140),
    drawWater(),
    drawAt(300, 330, 1.2, drawMooredYacht()),
  ]);
}
