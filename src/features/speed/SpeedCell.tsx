import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useRuntime } from '../../app/useRuntime';
import { AppText } from '../../ui/AppText';
import { PRESSED_STYLE, SPACING } from '../../ui/theme/metrics';
import { useSetting } from '../settings/useSetting';
import { formatSpeedValue, SPEED_UNIT_SYMBOLS } from './formatSpeed';
import { useSpeedFontSize } from './useSpeedFontSize';

/** The speed in both units. A press swaps them. */
export function SpeedCell() {
  const { t } = useTranslation();
  const { positionTracker, zoneMonitor } = useRuntime();
  const speedMps = useStore(positionTracker, (position) => position.speedMps);
  const isSpeeding = useStore(zoneMonitor, (status) => status.alert?.kind === 'speeding');
  const [unit, setUnit] = useSetting('primarySpeedUnit');
  const otherUnit = unit === 'kmh' ? 'kn' : 'kmh';
  const value = formatSpeedValue(speedMps, unit);
  const otherSpeed = `${formatSpeedValue(speedMps, otherUnit)} ${SPEED_UNIT_SYMBOLS[otherUnit]}`;
  const inlineOtherSpeed = speedMps === null ? null : `· ${otherSpeed}`;
  const valueColor = speedMps === null ? 'textSecondary' : 'textPrimary';
  const { fontSize, hasUnitsBelow, setCellWidth } = useSpeedFontSize(value.length);

  return (
    <Pressable
      role="button"
      aria-label={
        speedMps === null
          ? t('zones.speed.unknown')
          : t('zones.speed.spoken', { speed: `${value} ${SPEED_UNIT_SYMBOLS[unit]}`, otherSpeed })
      }
      accessibilityHint={t('zones.speed.swapHint')}
      onPress={() => setUnit(otherUnit)}
      onLayout={({ nativeEvent }) => setCellWidth(nativeEvent.layout.width)}
      style={({ pressed }) => [styles.cell, pressed && PRESSED_STYLE]}
    >
      {!hasUnitsBelow && (
        <AppText variant="caption" color="textSecondary">
          {t('zones.speed.title')}
        </AppText>
      )}
      <View style={!hasUnitsBelow && styles.readout}>
        <AppText
          variant="readoutLarge"
          color={isSpeeding ? 'dangerText' : valueColor}
          style={[styles.value, { fontSize, lineHeight: fontSize }]}
        >
          {value}
        </AppText>
        <View style={hasUnitsBelow ? styles.unitRow : { paddingBottom: fontSize / 16 }}>
          <AppText variant="badge">{SPEED_UNIT_SYMBOLS[unit]}</AppText>
          <AppText variant="badge" color="textSecondary" numberOfLines={1}>
            {hasUnitsBelow ? inlineOtherSpeed : otherSpeed}
          </AppText>
        </View>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1, justifyContent: 'space-between' },
  readout: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm },
  unitRow: { flexDirection: 'row', gap: SPACING.xs },
  value: { flexShrink: 0 },
});
