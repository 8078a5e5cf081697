import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles } from '../../ui/theme/useTheme';
import { INTRODUCTION_STEPS, type IntroductionStep } from './introductionSteps';

export function StepIndicator({ step }: { step: IntroductionStep }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = t('introduction.progress', {
    stepNumber: INTRODUCTION_STEPS.indexOf(step) + 1,
    stepCount: INTRODUCTION_STEPS.length,
  });
  return (
    <View accessible role="img" aria-label={label} style={styles.dots}>
      {INTRODUCTION_STEPS.map((dotStep) => (
        <View key={dotStep} style={[styles.dot, dotStep === step && styles.current]} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  dots: { flexDirection: 'row', gap: 6 },
  dot: { width: 8, height: 8, borderRadius: 4, backgroundColor: colors.outline },
  current: { width: 24, backgroundColor: colors.primary },
}));
