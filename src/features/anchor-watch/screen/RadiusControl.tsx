import Slider from '@react-native-community/slider';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../ui/AppText';
import { IconButton } from '../../../ui/IconButton';
import { SPACING, TOUCH_TARGET } from '../../../ui/theme/metrics';
import { useTheme } from '../../../ui/theme/useTheme';
import { clampRadius, MAX_RADIUS_M, MIN_RADIUS_M, stepRadius } from '../rules/radius';

const STEP_COUNT = 100;
const STEP_FACTOR = (MAX_RADIUS_M / MIN_RADIUS_M) ** (1 / STEP_COUNT);

/** The scale is logarithmic. It starts at 1, because the library ignores a value of 0. */
function toSliderValue(radiusM: number): number {
  return 1 + Math.round(Math.log(radiusM / MIN_RADIUS_M) / Math.log(STEP_FACTOR));
}

function toRadiusM(sliderValue: number): number {
  return clampRadius(MIN_RADIUS_M * STEP_FACTOR ** (sliderValue - 1));
}

interface RadiusControlProps {
  radiusM: number;
  onChange(radiusM: number): void;
}

/** A slide applies on release, so that passing a small radius cannot raise the alarm. */
export function RadiusControl({ radiusM, onChange }: RadiusControlProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isSliding = useRef(false);
  const [slidingRadiusM, setSlidingRadiusM] = useState<number | null>(null);
  const radiusLabel = t('anchor.metres', { value: slidingRadiusM ?? radiusM });

  function handleValueChange(sliderValue: number): void {
    // A screen reader changes the value without sliding.
    if (isSliding.current) {
      setSlidingRadiusM(toRadiusM(sliderValue));
    } else if (sliderValue !== toSliderValue(radiusM)) {
      onChange(toRadiusM(sliderValue));
    }
  }

  function endSlide(sliderValue: number): void {
    isSliding.current = false;
    setSlidingRadiusM(null);
    handleValueChange(sliderValue);
  }

  return (
    <View style={styles.row}>
      <IconButton
        icon={Minus}
        variant="filled"
        accessibleName={t('anchor.radius.decrease')}
        isDisabled={radiusM <= MIN_RADIUS_M}
        onPress={() => onChange(stepRadius(radiusM, -1))}
      />
      <View style={styles.scale}>
        <View style={styles.labels}>
          <AppText variant="label" color="textSecondary">
            {t('anchor.radius.label')}
          </AppText>
          <AppText variant="label" hasTabularDigits>
            {radiusLabel}
          </AppText>
        </View>
        <Slider
          aria-label={t('anchor.radius.label')}
          aria-valuetext={radiusLabel}
          minimumValue={toSliderValue(MIN_RADIUS_M)}
          maximumValue={toSliderValue(MAX_RADIUS_M)}
          step={1}
          value={toSliderValue(radiusM)}
          thumbSize={26}
          thumbTintColor={colors.primary}
          minimumTrackTintColor={colors.primary}
          maximumTrackTintColor={colors.divider}
          onSlidingStart={() => (isSliding.current = true)}
          onValueChange={handleValueChange}
          onSlidingComplete={endSlide}
          style={styles.slider}
        />
      </View>
      <IconButton
        icon={Plus}
        variant="filled"
        accessibleName={t('anchor.radius.increase')}
        isDisabled={radiusM >= MAX_RADIUS_M}
        onPress={() => onChange(stepRadius(radiusM, 1))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  scale: { flex: 1, minHeight: TOUCH_TARGET },
  labels: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  // The touch area reaches over the labels.
  slider: { height: TOUCH_TARGET, marginVertical: -SPACING.sm },
});
