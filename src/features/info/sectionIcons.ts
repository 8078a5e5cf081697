import Flag from 'lucide-react-native/icons/flag';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Phone from 'lucide-react-native/icons/phone';
import Scale from 'lucide-react-native/icons/scale';
import Shell from 'lucide-react-native/icons/shell';

import type { InfoSection } from '../../../contracts/article';
import type { IconGlyph } from '../../ui/Icon';

export const SECTION_ICONS: Record<InfoSection, IconGlyph> = {
  rules: Scale,
  signals: Flag,
  safety: LifeBuoy,
  invasive: Shell,
  contacts: Phone,
};
