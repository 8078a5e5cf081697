import Anchor from 'lucide-react-native/icons/anchor';
import CloudLightning from 'lucide-react-native/icons/cloud-lightning';
import Eye from 'lucide-react-native/icons/eye';
import Gauge from 'lucide-react-native/icons/gauge';
import Lock from 'lucide-react-native/icons/lock';
import Ruler from 'lucide-react-native/icons/ruler';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../ui/AppText';
import { SPACING } from '../../ui/theme/metrics';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { useLayout } from '../../ui/useLayout';
import { ActivityChoice } from '../zones/ActivityChoice';
import { IntroductionPoint } from './IntroductionPoint';
import type { IntroductionStep } from './introductionSteps';

const MIN_DISPLAY_TITLE_WINDOW_HEIGHT = 700;

function StepDetails({ step }: { step: IntroductionStep }) {
  const { t } = useTranslation();
  switch (step) {
    case 'activity':
      return <ActivityChoice />;
    case 'limits':
      return (
        <>
          <IntroductionPoint icon={Ruler} text={t('introduction.limits.depth')} />
          <IntroductionPoint icon={CloudLightning} text={t('introduction.limits.warnings')} />
          <IntroductionPoint icon={Eye} text={t('introduction.limits.precedence')} />
        </>
      );
    case 'location':
      return (
        <>
          <IntroductionPoint icon={Gauge} text={t('introduction.location.speed')} />
          <IntroductionPoint icon={Anchor} text={t('introduction.location.anchor')} />
          <IntroductionPoint icon={Lock} text={t('introduction.location.privacy')} />
        </>
      );
  }
}

export function StepContent({ step }: { step: IntroductionStep }) {
  const { t } = useTranslation();
  const { isLargeText } = useLayout();
  const isShortWindow = useWindowDimensions().height < MIN_DISPLAY_TITLE_WINDOW_HEIGHT;
  const title = t(`introduction.${step}.title`);
  useAnnouncement(title);
  return (
    <View style={styles.content}>
      <AppText role="heading" variant={isLargeText || isShortWindow ? 'title' : 'display'}>
        {title}
      </AppText>
      <AppText color="textSecondary" style={styles.message}>
        {t(`introduction.${step}.message`)}
      </AppText>
      <StepDetails step={step} />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md },
  message: { marginTop: -SPACING.xs, marginBottom: SPACING.xs },
});
