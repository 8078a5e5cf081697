import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DANGER_LEVELS, getDangerLevel, NORMAL_LEVEL_RANGE } from '../../../contracts/conditions';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { Notice } from '../../ui/Notice';
import { SPACING } from '../../ui/theme/metrics';
import { createThemedStyles } from '../../ui/theme/useTheme';

const SCALE = { minM: 433.1, maxM: 435 };
/** The lower bounds of the scale's bands: low, normal, and danger levels 2 to 5. */
const BAND_STARTS_M = [
  SCALE.minM,
  NORMAL_LEVEL_RANGE.minM,
  ...DANGER_LEVELS.map(({ fromM }) => fromM),
];

function toPercent(levelM: number): number {
  const fraction = (levelM - SCALE.minM) / (SCALE.maxM - SCALE.minM);
  return 100 * Math.min(1, Math.max(0, fraction));
}

function classifyLevel(levelM: number): 'low' | 'normal' | 'high' {
  if (getDangerLevel(levelM) > 1) {
    return 'high';
  }
  return levelM < NORMAL_LEVEL_RANGE.minM ? 'low' : 'normal';
}

function Bands({ levelM }: { levelM: number }) {
  const styles = useStyles();
  const bandStyles = { low: styles.low, normal: styles.normal, high: styles.high };
  return (
    <View aria-hidden style={styles.scale}>
      {BAND_STARTS_M.map((startM, index) => {
        const endM = BAND_STARTS_M[index + 1] ?? SCALE.maxM;
        const band = classifyLevel(startM);
        return (
          <View
            key={startM}
            style={[styles.band, { width: `${toPercent(endM) - toPercent(startM)}%` }]}
          >
            <View style={[styles.bar, bandStyles[band]]} />
            <AppText variant="caption" color="textSecondary" style={styles.bandLabel}>
              {band === 'low' ? '' : getDangerLevel(startM)}
            </AppText>
          </View>
        );
      })}
      <View style={[styles.pointer, { left: `${toPercent(levelM)}%` }]} />
    </View>
  );
}

/** Places the level against the normal range and the flood danger levels. */
export function LevelScale({ levelM }: { levelM: number }) {
  const { t } = useTranslation();
  const band = classifyLevel(levelM);
  const dangerLevel = getDangerLevel(levelM);
  const danger = t('conditions.dangerLevel', {
    dangerLevel,
    name: t(`conditions.danger.level${dangerLevel}`),
  });
  const range = {
    min: NORMAL_LEVEL_RANGE.minM.toFixed(2),
    max: NORMAL_LEVEL_RANGE.maxM.toFixed(2),
  };
  return (
    <Card>
      <View accessible>
        <AppText variant="headline">{t(`conditions.band.${band}`)}</AppText>
        <AppText variant="caption" color="textSecondary">
          {t('conditions.normalRange', range)}
        </AppText>
      </View>
      <Bands levelM={levelM} />
      {band === 'high' ? (
        <Notice tone="warning" title={danger} message={t('conditions.floodAdvice')} />
      ) : (
        <AppText variant="caption" color="textSecondary">
          {danger}
        </AppText>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scale: { flexDirection: 'row', paddingTop: SPACING.sm },
  band: { gap: SPACING.sm, paddingHorizontal: 1 },
  bar: { height: 10, borderRadius: 3 },
  low: { backgroundColor: colors.divider },
  normal: { backgroundColor: colors.primary },
  high: { borderWidth: 1, borderColor: colors.warningText, backgroundColor: colors.warningSurface },
  bandLabel: { textAlign: 'center' },
  pointer: {
    position: 'absolute',
    top: 0,
    width: 10,
    height: 26,
    marginLeft: -5,
    borderRadius: 5,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.textPrimary,
  },
}));
