import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { LatLon } from '../../../contracts/common';
import { useRuntime } from '../../app/useRuntime';
import { formatBearing } from '../../geo/formatCoordinates';
import { formatDistance } from '../../i18n/formatDistance';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import type { ColorName } from '../../ui/theme/colors';
import { SPACING } from '../../ui/theme/metrics';
import { calculateCourse } from '../go-to/calculateCourse';
import { formatDirection } from './describePosition';

const METRE_PRECISION_LIMIT_M = 100;

interface CourseToMarkProps {
  mark: LatLon;
  color: ColorName;
  /** Omits the compass direction after the bearing, so that the course fits on one line. */
  isCompact?: boolean;
}

/** The distance and bearing from the vessel to `mark`. The arrow is north-up, like the map. */
export function CourseToMark({ mark, color, isCompact = false }: CourseToMarkProps) {
  const { t } = useTranslation();
  const { fix, quality } = useStore(useRuntime().positionTracker);
  if (fix === null || quality === 'stale') {
    return <AppText color={color}>{t('emergency.position.waiting')}</AppText>;
  }
  const { distanceM, bearingDeg } = calculateCourse(fix, mark, null);
  const bearing = formatBearing(bearingDeg);
  return (
    <View accessible style={styles.course}>
      <View style={{ transform: [{ rotate: `${bearingDeg}deg` }] }}>
        <Icon glyph={ArrowUp} color={color} size={32} />
      </View>
      <AppText variant="readoutMedium" color={color}>
        {formatDistance(distanceM, { exactBelowM: METRE_PRECISION_LIMIT_M })}
      </AppText>
      <AppText variant="headline" color={color} hasTabularDigits>
        {isCompact ? bearing : `${bearing} ${formatDirection(bearingDeg, t)}`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  course: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.md },
});
