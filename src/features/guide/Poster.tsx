import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { AppText } from '../../ui/AppText';
import { SPACING } from '../../ui/theme/metrics';
import { createThemedStyles } from '../../ui/theme/useTheme';
import { PackPicture } from '../content-pack/PackPicture';

export interface PosterProps {
  path: string;
  /** "Illustration", or the credit of a photo. */
  caption?: string;
  /** Must give the poster its size. */
  style: StyleProp<ViewStyle>;
}

export function Poster({ path, caption, style }: PosterProps) {
  const styles = useStyles();
  return (
    <View style={[styles.frame, style]}>
      <PackPicture path={path} style={StyleSheet.absoluteFill} />
      {caption !== undefined && (
        <View style={styles.caption}>
          <AppText variant="caption" color="textSecondary">
            {caption}
          </AppText>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { overflow: 'hidden', alignItems: 'flex-end', justifyContent: 'flex-end' },
  caption: {
    margin: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: SPACING.sm,
    backgroundColor: colors.surface,
  },
}));
