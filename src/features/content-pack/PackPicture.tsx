import Mountain from 'lucide-react-native/icons/mountain';
import { Image, type StyleProp, View, type ViewStyle } from 'react-native';

import { Icon, type IconGlyph } from '../../ui/Icon';
import { createThemedStyles, useTheme } from '../../ui/theme/useTheme';
import { usePack } from './usePack';

interface PackPictureProps {
  path: string;
  /** Replaces the picture in the Night theme, where its colours would impair night vision. */
  nightIcon?: IconGlyph;
  /** Must give the picture its size. */
  style: StyleProp<ViewStyle>;
}

/** A decorative illustration or photo from the pack, cropped to fill its frame. */
export function PackPicture({ path, nightIcon = Mountain, style }: PackPictureProps) {
  const pack = usePack();
  const styles = useStyles();
  const { themeName } = useTheme();
  return (
    <View aria-hidden style={[styles.frame, style]}>
      {themeName === 'night' ? (
        <Icon glyph={nightIcon} color="outline" size={36} />
      ) : (
        <Image source={{ uri: pack.getFileUrl(path) }} resizeMode="cover" style={styles.image} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surfaceVariant,
  },
  image: { position: 'absolute', width: '100%', height: '100%' },
}));
