import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { Conditions } from '../../../contracts/conditions';
import { toLakeTime } from '../../../contracts/lakeTime';
import { formatDate } from '../../i18n/formatDate';
import { useLanguage } from '../../i18n/useLanguage';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Notice } from '../../ui/Notice';
import { SPACING } from '../../ui/theme/metrics';
import { usePack } from '../content-pack/usePack';
import { formatAge, isStale } from './measurementAge';
import { QUANTITIES, type Quantity } from './quantities';
import { Sparkline } from './Sparkline';
import { calculateSparkline } from './sparklineGeometry';

interface MeasurementProps {
  quantity: Quantity;
  conditions: Conditions;
  nowMs: number;
}

function Readout(props: { quantity: Quantity; value: number | null; isMuted: boolean }) {
  const { quantity, value, isMuted } = props;
  const { t } = useTranslation();
  return (
    <View accessible style={styles.readout}>
      <AppText
        numberOfLines={1}
        adjustsFontSizeToFit
        variant="readoutLarge"
        color={isMuted ? 'textSecondary' : 'textPrimary'}
      >
        {value?.toFixed(QUANTITIES[quantity].fractionDigits) ?? '–'}
      </AppText>
      <AppText variant="headline" color="textSecondary">
        {t(`conditions.${quantity}.unit`)}
      </AppText>
    </View>
  );
}

function Measurement({ quantity, conditions, nowMs }: MeasurementProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { timeField, siteField, fractionDigits, symbol, minChartSpan } = QUANTITIES[quantity];
  const measuredAtMs = Date.parse(conditions[timeField]);
  const { date, time } = toLakeTime(measuredAtMs, usePack().content.utcOffsets);
  const isValueStale = isStale(measuredAtMs, nowMs);
  const age = formatAge(measuredAtMs, nowMs, t);
  const measured = t('conditions.measured', { date: formatDate(date, 'dayMonth', language), time });
  const geometry = calculateSparkline(
    conditions.history.map((entry) => ({ timeMs: Date.parse(entry.t), value: entry[quantity] })),
    minChartSpan,
  );
  return (
    <>
      <View>
        <Readout quantity={quantity} value={conditions[quantity]} isMuted={isValueStale} />
        <AppText variant="caption" color="textSecondary">
          {isValueStale ? measured : `${measured} · ${age}`}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {conditions[siteField][language]}
        </AppText>
      </View>
      {isValueStale && (
        <Notice tone="warning" icon={Clock} message={t('conditions.stale', { age })} />
      )}
      {geometry && (
        <Sparkline
          geometry={geometry}
          color={isValueStale ? 'outline' : 'primary'}
          formatValue={(value) => `${value.toFixed(fractionDigits)}\u00A0${symbol}`}
        />
      )}
    </>
  );
}

interface MeasurementCardProps extends Omit<MeasurementProps, 'conditions'> {
  /** Null until the first response. */
  conditions: Conditions | null;
  style?: StyleProp<ViewStyle>;
}

export function MeasurementCard({ quantity, conditions, nowMs, style }: MeasurementCardProps) {
  const { t } = useTranslation();
  return (
    <Card style={style}>
      <View style={styles.heading}>
        <Icon glyph={QUANTITIES[quantity].icon} color="primary" />
        <AppText role="heading" variant="headline">
          {t(`conditions.${quantity}.title`)}
        </AppText>
      </View>
      {conditions === null ? (
        <Readout quantity={quantity} value={null} isMuted />
      ) : (
        <Measurement quantity={quantity} conditions={conditions} nowMs={nowMs} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  readout: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.sm,
  },
});
