import Droplet from 'lucide-react-native/icons/droplet';
import Fuel from 'lucide-react-native/icons/fuel';
import PlugZap from 'lucide-react-native/icons/plug-zap';
import ShowerHead from 'lucide-react-native/icons/shower-head';
import Toilet from 'lucide-react-native/icons/toilet';
import TriangleRight from 'lucide-react-native/icons/triangle-right';
import Utensils from 'lucide-react-native/icons/utensils';
import WavesArrowUp from 'lucide-react-native/icons/waves-arrow-up';

import type { Facility } from '../../../contracts/port';
import type { IconGlyph } from '../../ui/Icon';
import { CraneIcon } from './CraneIcon';

export const FACILITY_ICONS: Record<Facility, IconGlyph> = {
  fuel: Fuel,
  water: Droplet,
  power: PlugZap,
  toilet: Toilet,
  shower: ShowerHead,
  pump_out: WavesArrowUp,
  crane: CraneIcon,
  slipway: TriangleRight,
  restaurant: Utensils,
};
