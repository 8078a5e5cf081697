import { composeScene, drawFarRidge, drawWater } from '../parts/landscape';

function drawLake(): string {
  return composeScene([drawFarRidge('0,200 120,120 220,180 380,100 600,210', 140), drawWater()]);
}

export const LANDMARK_SCENES: Record<string, () => string> = {
  'chapel-bridge': drawLake,
  kkl: drawLake,
  hofkirche: drawLake,
  'musegg-wall': drawLake,
  'transport-museum': drawLake,
  'wagner-museum': drawLake,
  'meggenhorn-castle': drawLake,
  'neuhabsburg-castle': drawLake,
  'astrid-chapel': drawLake,
  'rigi-kulm': drawLake,
  pilatus: drawLake,
  'hammetschwand-lift': drawLake,
  schnitzturm: drawLake,
  'acheregg-bridge': drawLake,
  'treib-house': drawLake,
  schillerstein: drawLake,
  ruetli: drawLake,
  'tells-chapel': drawLake,
  'reuss-delta': drawLake,
  stanserhorn: drawLake,
  'glasi-hergiswil': drawLake,
  'a-pro-castle': drawLake,
};
