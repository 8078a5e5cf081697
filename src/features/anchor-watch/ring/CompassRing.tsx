import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Circle, G, Path, Rect, Text } from 'react-native-svg';

import type { ColorName } from '../../../ui/theme/colors';
import { FONTS } from '../../../ui/theme/typography';
import { useTheme } from '../../../ui/theme/useTheme';
import { createPolarPoint, formatPath } from './projection';

const CARDINAL_POINTS = ['north', 'east', 'south', 'west'] as const;
const TICK_BEARINGS_DEG = Array.from({ length: 36 }, (_, index) => index * 10);
/** A smaller ring has no room for its scale. */
const MIN_DETAILED_RADIUS_DP = 64;
const MIN_BADGE_DISTANCE_DP = 52;

interface CompassRingProps {
  radiusM: number;
  radiusDp: number;
  thresholdDp: number;
  color: ColorName;
}

function formatTicks(bearingsDeg: number[], radiusDp: number, length: number): string {
  return bearingsDeg
    .map((bearingDeg) =>
      formatPath([radiusDp, radiusDp - length].map((dp) => createPolarPoint(bearingDeg, dp))),
    )
    .join('');
}

/** The swing circle with its scale and radius label, and the dashed alarm threshold. */
export const CompassRing = memo(function CompassRingContent(props: CompassRingProps) {
  const { radiusM, radiusDp, thresholdDp, color } = props;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const badge = createPolarPoint(48, Math.max(radiusDp, MIN_BADGE_DISTANCE_DP));
  const textProps = { fontFamily: FONTS.semiBold, textAnchor: 'middle' } as const;
  return (
    <G fill="none">
      <Circle r={thresholdDp} stroke={colors.shoreline} strokeDasharray="4 5" />
      {radiusDp >= MIN_DETAILED_RADIUS_DP && (
        <>
          <G stroke={colors.outline} strokeOpacity={0.45}>
            <Circle r={radiusDp / 3} />
            <Circle r={(radiusDp * 2) / 3} />
            <Path d={formatTicks(TICK_BEARINGS_DEG, radiusDp, 6)} />
          </G>
          <Path d={formatTicks([0, 90, 180, 270], radiusDp, 10)} stroke={colors[color]} />
          {CARDINAL_POINTS.map((name, index) => {
            const { x, y } = createPolarPoint(index * 90, radiusDp - 22);
            return (
              <Text
                key={name}
                x={x}
                y={y + 5}
                fontSize={14}
                fill={colors.textSecondary}
                {...textProps}
              >
                {t(`anchor.map.${name}`)}
              </Text>
            );
          })}
        </>
      )}
      <Circle r={radiusDp} stroke={colors[color]} strokeWidth={3} />
      <Rect x={badge.x - 28} y={badge.y - 13} width={56} height={26} rx={13} fill={colors[color]} />
      <Text x={badge.x} y={badge.y + 5} fontSize={15} fill={colors.onPrimary} {...textProps}>
        {t('anchor.metres', { value: radiusM })}
      </Text>
    </G>
  );
});
