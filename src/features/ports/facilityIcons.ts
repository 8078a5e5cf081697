import Droplet from 'lucide-react-native/icons/droplet';
import Fuel from 'lucide-react-native/icons/fuel';
import PlugZap from 'lucide-react-native/icons/plug-zap';
import ShowerHead from 'lucide-react-native/icons/shower-head';
import Toilet from 'lucide-react-native/icons/toilet';
import TriangleRight from 'lucide-react-native/icons/triangle-right';
import Utensils from 'lucide-react-native/icons/utensils';
import WavesArrowUp from 'lucide-react-native/icons/waves-arrow-up';

import type { Facility } from '../../../contracts/port';
import { createGlyph } from '../../ui/createGlyph';
import type { IconGlyph } from '../../ui/Icon';

export const FACILITY_ICONS: Record<Facility, IconGlyph> = {
  fuel: Fuel,
  water: Droplet,
  power: PlugZap,
  toilet: Toilet,
  shower: ShowerHead,
  pump_out: WavesArrowUp,
  crane: createGlyph('M3 21h8M7 21V3l14 4H3l4-4M18 7v6a2.5 2.5 0 1 1-2.5 2.5'),
  slipway: TriangleRight,
  restaurant: Utensils,
};
