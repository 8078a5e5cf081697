import Anchor from 'lucide-react-native/icons/anchor';
import Landmark from 'lucide-react-native/icons/landmark';
import MapPin from 'lucide-react-native/icons/map-pin';
import Sailboat from 'lucide-react-native/icons/sailboat';
import Ship from 'lucide-react-native/icons/ship';
import Star from 'lucide-react-native/icons/star';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import type { IconGlyph } from '../../ui/Icon';
import type { Place } from './places';

export const PLACE_ICONS: Record<Place['icon'], IconGlyph> = {
  port: Sailboat,
  station: Ship,
  landmark: Landmark,
  anchorage: Anchor,
  hazard: TriangleAlert,
  favourite: Star,
  other: MapPin,
};
