import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { LatLon } from '../../../contracts/common';
import { useRuntime } from '../../app/useRuntime';
import { formatBearing } from '../../geo/formatCoordinates';
import { formatDistance } from '../../i18n/formatDistance';
import { formatDuration } from '../../i18n/formatDuration';
import { AppText } from '../../ui/AppText';
import { SPACING } from '../../ui/theme/metrics';
import { useMapLayout } from '../map/useMapLayout';
import { calculateCourse } from './calculateCourse';

export function CourseReadouts({ from, to }: { from: LatLon; to: LatLon }) {
  const { t } = useTranslation();
  const { isCompact } = useMapLayout();
  const speedMps = useStore(useRuntime().positionTracker, (state) =>
    state.isUnderWay ? state.speedMps : null,
  );
  const { distanceM, bearingDeg, durationMin } = calculateCourse(from, to, speedMps);
  const readouts = [
    { label: t('goTo.distance'), value: formatDistance(distanceM) },
    { label: t('goTo.bearing'), value: formatBearing(bearingDeg) },
    {
      label: t('goTo.duration'),
      value: durationMin === null ? '– min' : formatDuration(durationMin),
    },
  ];
  return (
    <View style={styles.readouts}>
      {readouts.map(({ label, value }) => (
        <AppText
          key={label}
          variant={isCompact ? 'badge' : 'readoutSmall'}
          aria-label={`${label} ${value}`}
          style={!isCompact && styles.value}
        >
          {value}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  readouts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md },
  value: { fontSize: 23, lineHeight: 28 },
});
