import Anchor from 'lucide-react-native/icons/anchor';
import Flag from 'lucide-react-native/icons/flag';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { StyleSheet, View } from 'react-native';

import {
  BADGE_BORDER_WIDTH,
  BADGE_ICON_RATIO,
  BADGE_STYLES,
  type BadgeName,
  COUNT_BADGE,
} from '../../../features/chart/symbolStyles';
import { PLACE_ICONS } from '../../../features/map/placeIcons';
import { AppText } from '../../../ui/AppText';
import { Icon, type IconGlyph } from '../../../ui/Icon';
import { useTheme } from '../../../ui/theme/useTheme';

const GLYPHS: Partial<Record<BadgeName, IconGlyph>> = {
  ...PLACE_ICONS,
  destination: Flag,
  overboard: LifeBuoy,
  anchor: Anchor,
};

/** The chart sprite's badge as a view. A cluster shows `count` in place of an icon. */
export function Badge({ name, count }: { name: BadgeName; count?: string }) {
  const { colors } = useTheme();
  const { size, cornerRadius, fill, border, content } = BADGE_STYLES[name];
  const glyph = GLYPHS[name];
  const shape = {
    width: size,
    height: size,
    borderRadius: cornerRadius,
    borderColor: colors[border],
    backgroundColor: colors[fill],
  };
  return (
    <View style={[styles.badge, shape]}>
      {glyph ? (
        <Icon glyph={glyph} color={content} size={size * BADGE_ICON_RATIO} />
      ) : (
        <AppText
          variant="label"
          color={content}
          allowFontScaling={false}
          style={name === 'count' && styles.smallText}
        >
          {count}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center', borderWidth: BADGE_BORDER_WIDTH },
  smallText: { fontSize: COUNT_BADGE.fontSize, lineHeight: COUNT_BADGE.fontSize + 2 },
});
