import { drawAProCastle } from './aProCastle';
import { drawAchereggBridge } from './achereggBridge';
import { drawAstridChapel } from './astridChapel';
import { drawChapelBridge } from './chapelBridge';
import { drawGlasiHergiswil } from './glasiHergiswil';
import { drawHammetschwandLift } from './hammetschwandLift';
import { drawHofkirche } from './hofkirche';
import { drawKkl } from './kkl';
import { drawMeggenhornCastle } from './meggenhornCastle';
import { drawMuseggWall } from './museggWall';
import { drawNeuhabsburgCastle } from './neuhabsburgCastle';
import { drawPilatus } from './pilatus';
import { drawReussDelta } from './reussDelta';
import { drawRigiKulm } from './rigiKulm';
import { drawRuetli } from './ruetli';
import { drawSchillerstein } from './schillerstein';
import { drawSchnitzturm } from './schnitzturm';
import { drawStanserhorn } from './stanserhorn';
import { drawTellsChapel } from './tellsChapel';
import { drawTransportMuseum } from './transportMuseum';
import { drawTreibHouse } from './treibHouse';
import { drawWagnerMuseum } from './wagnerMuseum';

/** Functions that return a scene's SVG document, by landmark id. */
export const LANDMARK_SCENES: Record<string, () => string> = {
  'chapel-bridge': drawChapelBridge,
  kkl: drawKkl,
  hofkirche: drawHofkirche,
  'musegg-wall': drawMuseggWall,
  'transport-museum': drawTransportMuseum,
  'wagner-museum': drawWagnerMuseum,
  'meggenhorn-castle': drawMeggenhornCastle,
  'neuhabsburg-castle': drawNeuhabsburgCastle,
  'astrid-chapel': drawAstridChapel,
  'rigi-kulm': drawRigiKulm,
  pilatus: drawPilatus,
  'hammetschwand-lift': drawHammetschwandLift,
  schnitzturm: drawSchnitzturm,
  'acheregg-bridge': drawAchereggBridge,
  'treib-house': drawTreibHouse,
  schillerstein: drawSchillerstein,
  ruetli: drawRuetli,
  'tells-chapel': drawTellsChapel,
  'reuss-delta': drawReussDelta,
  stanserhorn: drawStanserhorn,
  'glasi-hergiswil': drawGlasiHergiswil,
  'a-pro-castle': drawAProCastle,
};
