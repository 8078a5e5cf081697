import { View } from 'react-native';

import { Icon, type IconGlyph } from './Icon';
import type { ColorName } from './theme/colors';
import { RADIUS } from './theme/metrics';
import { createThemedStyles } from './theme/useTheme';

/** The icon at the start of a list row. */
export function IconTile({ glyph, color = 'primary' }: { glyph: IconGlyph; color?: ColorName }) {
  const styles = useStyles();
  return (
    <View style={styles.tile}>
      <Icon glyph={glyph} color={color} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.chip,
    backgroundColor: colors.surfaceVariant,
  },
}));
