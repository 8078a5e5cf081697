import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../ui/AppText';
import { SPACING } from '../../../ui/theme/metrics';
import { createThemedStyles } from '../../../ui/theme/useTheme';
import { useLayout } from '../../../ui/useLayout';
import { getAnchorDistanceParts } from '../anchorDistance';
import { isFreshFix } from '../rules/freshFix';
import type { LiveWatch } from '../useLiveWatch';

const MAX_SECONDS_LABEL_AGE_S = 99;

interface WatchReadoutsProps {
  watch: LiveWatch;
  distanceM: number | null;
  radiusM: number;
}

function useFixLabel({ latestFix, nowMs }: LiveWatch): string {
  const { t } = useTranslation();
  if (latestFix === null) {
    return t('anchor.readout.noFix');
  }
  const ageS = Math.floor((nowMs - latestFix.receivedAtMs) / 1_000);
  if (ageS > MAX_SECONDS_LABEL_AGE_S) {
    return t('anchor.readout.fixAgeMinutes', { value: Math.round(ageS / 60) });
  }
  return latestFix.isUsable
    ? t('anchor.readout.fixAgeSeconds', { value: ageS })
    : t('anchor.readout.poorFix');
}

export function WatchReadouts({ watch, distanceM, radiusM }: WatchReadoutsProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isLargeText } = useLayout();
  const { latestFix, usableFix, nowMs } = watch;
  const fixLabel = useFixLabel(watch);
  const distance = getAnchorDistanceParts(distanceM);
  const accuracy = getAnchorDistanceParts(latestFix?.accuracyM ?? null);
  const currentColor = (distanceM ?? 0) > radiusM ? 'dangerText' : 'textPrimary';
  const isFixGood = isFreshFix(latestFix, nowMs);

  return (
    <View style={isLargeText ? styles.stacked : styles.row}>
      <View accessible style={styles.distance}>
        <AppText variant="caption" color="textSecondary">
          {t('anchor.readout.distance')}
        </AppText>
        <View style={styles.distanceValue}>
          <AppText
            variant="readoutLarge"
            color={isFreshFix(usableFix, nowMs) ? currentColor : 'textSecondary'}
            style={styles.number}
          >
            {distance.value}
          </AppText>
          <View style={styles.distanceUnit}>
            <AppText variant="headline">{distance.unit}</AppText>
            <AppText variant="headline" color="textSecondary" hasTabularDigits>
              {t('anchor.readout.ofRadius', { radius: radiusM })}
            </AppText>
          </View>
        </View>
      </View>
      <View accessible style={!isLargeText && styles.accuracy}>
        <AppText variant="caption" color="textSecondary">
          {t('anchor.readout.accuracy')}
        </AppText>
        <View style={styles.accuracyValue}>
          <AppText variant="readoutMedium" color={isFixGood ? 'textPrimary' : 'textSecondary'}>
            {latestFix ? `±${accuracy.value}` : accuracy.value}
          </AppText>
          <AppText variant="bodyStrong">{accuracy.unit}</AppText>
        </View>
        <AppText
          variant="label"
          color={isFixGood ? 'textSecondary' : 'warningText'}
          hasTabularDigits
        >
          {fixLabel}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', gap: SPACING.sm },
  stacked: { gap: SPACING.sm },
  distance: { flexGrow: 1, flexShrink: 1 },
  distanceValue: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    columnGap: SPACING.sm,
  },
  number: { flexShrink: 0 },
  distanceUnit: { paddingBottom: 6 },
  accuracy: {
    minWidth: '35%',
    justifyContent: 'space-between',
    paddingLeft: SPACING.md,
    paddingBottom: SPACING.sm,
    borderLeftWidth: 1,
    borderLeftColor: colors.divider,
  },
  accuracyValue: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.xs },
}));
