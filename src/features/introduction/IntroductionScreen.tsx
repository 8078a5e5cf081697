import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useRuntime } from '../../app/useRuntime';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { RADIUS, SPACING } from '../../ui/theme/metrics';
import { createThemedStyles, useTheme } from '../../ui/theme/useTheme';
import { useBackButton } from '../../ui/useBackButton';
import { useLayout } from '../../ui/useLayout';
import { PackPicture } from '../content-pack/PackPicture';
import { useSetting } from '../settings/useSetting';
import { INTRODUCTION_STEPS, type IntroductionStep, STEP_POSTER_PATHS } from './introductionSteps';
import { StepContent } from './StepContent';
import { StepIndicator } from './StepIndicator';

export default function IntroductionScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { themeName } = useTheme();
  const insets = useSafeAreaInsets();
  const { hasSidePanel, isTablet } = useLayout();
  const { permissionStore } = useRuntime();
  const [, setHasSeenIntroduction] = useSetting('hasSeenIntroduction');
  const [step, setStep] = useState<IntroductionStep>('activity');
  const previousStep = INTRODUCTION_STEPS[INTRODUCTION_STEPS.indexOf(step) - 1];
  const nextStep = INTRODUCTION_STEPS[INTRODUCTION_STEPS.indexOf(step) + 1];
  const posterPath = STEP_POSTER_PATHS[step];
  const columnInsets = {
    paddingRight: insets.right,
    paddingBottom: Math.max(insets.bottom, SPACING.lg),
  };

  useBackButton(() => {
    setStep(previousStep ?? step);
    return previousStep !== undefined;
  });

  async function requestLocationAndFinish(): Promise<void> {
    await permissionStore.requestForeground();
    setHasSeenIntroduction(true);
  }

  return (
    <View style={styles.screen}>
      {/* The poster's sky is light in the Dark theme too. */}
      {themeName === 'dark' && !hasSidePanel && <StatusBar barStyle="dark-content" />}
      {hasSidePanel && <PackPicture path={posterPath} style={styles.sidePoster} />}
      <View style={[styles.column, columnInsets]}>
        <ScrollView key={step} bounces={false} contentContainerStyle={styles.scrollContent}>
          {!hasSidePanel && <PackPicture path={posterPath} style={styles.topPoster} />}
          <View
            style={[
              styles.page,
              !hasSidePanel && styles.overPoster,
              isTablet && styles.tabletMargins,
            ]}
          >
            <StepIndicator step={step} />
            <StepContent step={step} />
          </View>
        </ScrollView>
        <View style={[styles.actions, isTablet ? styles.tabletMargins : styles.separated]}>
          {previousStep && (
            <IconButton
              icon={ChevronLeft}
              variant="filled"
              accessibleName={t('common.back')}
              onPress={() => setStep(previousStep)}
            />
          )}
          <Button
            variant="text"
            label={t('introduction.skip')}
            onPress={() => setHasSeenIntroduction(true)}
          />
          <Button
            variant="primary"
            label={t('introduction.continue')}
            onPress={() => (nextStep ? setStep(nextStep) : void requestLocationAndFinish())}
            style={styles.continue}
          />
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, flexDirection: 'row', backgroundColor: colors.surface },
  sidePoster: { width: '45%' },
  topPoster: { flexGrow: 1, minHeight: 184, maxHeight: 380 },
  column: { flex: 1 },
  scrollContent: { flexGrow: 1, justifyContent: 'center' },
  page: { gap: SPACING.lg, padding: SPACING.xl, paddingBottom: SPACING.md },
  tabletMargins: { paddingHorizontal: 2 * SPACING.xl },
  overPoster: {
    minHeight: 430,
    marginTop: -RADIUS.sheet,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    paddingTop: SPACING.sm,
  },
  separated: { borderTopWidth: 1, borderTopColor: colors.divider },
  continue: { flexGrow: 1 },
}));
