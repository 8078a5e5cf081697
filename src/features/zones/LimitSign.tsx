import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../ui/AppText';
import { createThemedStyles, useTheme } from '../../ui/theme/useTheme';

/** The waterway sign for a speed limit: a number in a square with a red border. */
export function LimitSign({ limitKmh, size }: { limitKmh: number; size: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  // The sign keeps its white face in the Dark theme. The Night theme has no white.
  const isWhiteOnDark = useTheme().themeName === 'dark';
  return (
    <View
      accessible
      role="img"
      aria-label={t('zones.limitSign', { limit: limitKmh })}
      style={[
        styles.sign,
        isWhiteOnDark && styles.whiteFace,
        { width: size, height: size, borderWidth: size / 10, borderRadius: size / 7 },
      ]}
    >
      <AppText
        variant="badge"
        color={isWhiteOnDark ? 'background' : 'textPrimary'}
        allowFontScaling={false}
        style={{ fontSize: size * 0.54, lineHeight: size * 0.66 }}
      >
        {limitKmh}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  sign: {
    alignItems: 'center',
    justifyContent: 'center',
    borderColor: colors.danger,
    backgroundColor: colors.surface,
  },
  whiteFace: { backgroundColor: colors.onDanger },
}));
