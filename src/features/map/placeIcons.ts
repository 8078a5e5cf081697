import Landmark from 'lucide-react-native/icons/landmark';
import Sailboat from 'lucide-react-native/icons/sailboat';
import Ship from 'lucide-react-native/icons/ship';

import type { IconGlyph } from '../../ui/Icon';
import { CATEGORY_ICONS } from '../points/categoryIcons';
import type { Place } from './places';

export const PLACE_ICONS: Record<Place['icon'], IconGlyph> = {
  port: Sailboat,
  station: Ship,
  landmark: Landmark,
  ...CATEGORY_ICONS,
};
