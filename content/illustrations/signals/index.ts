import { DISTRESS_SIGNALS } from './distress';
import { MARKS } from './marks';
import { SIGNS } from './signs';
import { SOUND_SIGNALS } from './sounds';
import { VESSEL_SIGNALS } from './vessels';

/** Functions that return a square SVG document, by picture id. */
export const SIGNAL_PICTURES: Record<string, () => string> = {
  ...SIGNS,
  ...MARKS,
  ...VESSEL_SIGNALS,
  ...SOUND_SIGNALS,
  ...DISTRESS_SIGNALS,
};
