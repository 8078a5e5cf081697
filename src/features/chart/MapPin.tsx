import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { TOUCH_TARGET } from '../../ui/theme/metrics';
import { useTheme } from '../../ui/theme/useTheme';

const PIN_PATH = 'M28 54.5C22 45 12 37 12 26a16 16 0 0 1 32 0c0 11-10 19-16 28.5Z';

/** The draggable pin. Its tip is at the middle of its bottom edge. */
export function MapPin() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View role="img" aria-label={t('chart.pin')}>
      <Svg width={TOUCH_TARGET} height={TOUCH_TARGET} viewBox="0 0 56 56">
        <Path
          d={PIN_PATH}
          fill={colors.primary}
          stroke={colors.surface}
          strokeWidth={2.5}
          strokeLinejoin="round"
        />
        <Circle cx={28} cy={26} r={6} fill={colors.onPrimary} />
      </Svg>
    </View>
  );
}
