import Kayak from 'lucide-react-native/icons/kayak';
import Sailboat from 'lucide-react-native/icons/sailboat';
import Ship from 'lucide-react-native/icons/ship';

import { createGlyph } from '../../ui/createGlyph';
import type { IconGlyph } from '../../ui/Icon';
import type { Activity } from '../settings/settings';

export const ACTIVITY_ICONS: Record<Activity, IconGlyph> = {
  motor: createGlyph(
    'M3 12l19-2c-1 3.5-3.5 6-7 6H4z M7 11.5L8 6h4l4 4.5 M2 20.5q2.5-2 5 0t5 0t5 0t5 0',
  ),
  sail: Sailboat,
  windsurf: createGlyph('M14 20L9 2c6 2 10 7 11 13l-7 1.5 M11 9.5l6-1 M3 20c5 2 13 2 18-.5'),
  kitesurf: createGlyph(
    'M9 3c7-2 13 3 12 11c-2-6-6-10-12-11z M9 3L7 15l14-1 M5 13l4 4 M3 21c3 1 8 1 11-.5',
  ),
  wakeboard: createGlyph(
    'M6 2.5a1.5 1.5 0 1 0 0 3a1.5 1.5 0 0 0 0-3 M6.5 9l2 5l4 1.5l1 3.5 M6.5 9l6 1.5H22 M5 21.5l11-2q2-.5 3-2',
  ),
  paddle: Kayak,
  passenger: Ship,
};
