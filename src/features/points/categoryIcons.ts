import Anchor from 'lucide-react-native/icons/anchor';
import MapPin from 'lucide-react-native/icons/map-pin';
import Star from 'lucide-react-native/icons/star';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import type { IconGlyph } from '../../ui/Icon';
import type { PointCategory } from './userPoint';

export const CATEGORY_ICONS: Record<PointCategory, IconGlyph> = {
  anchorage: Anchor,
  hazard: TriangleAlert,
  favourite: Star,
  other: MapPin,
};
