import BellOff from 'lucide-react-native/icons/bell-off';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { toLakeTime } from '../../../../contracts/lakeTime';
import { AppText } from '../../../ui/AppText';
import { Icon, type IconGlyph } from '../../../ui/Icon';
import { NavigationButton } from '../../../ui/NavigationButton';
import { SosButton } from '../../../ui/SosButton';
import type { ColorName } from '../../../ui/theme/colors';
import { SPACING } from '../../../ui/theme/metrics';
import { useLayout } from '../../../ui/useLayout';
import { usePack } from '../../content-pack/usePack';
import type { LiveWatch } from '../useLiveWatch';

function useWatchStatus(watch: LiveWatch): { icon: IconGlyph; color: ColorName; label: string } {
  const { t } = useTranslation();
  const { utcOffsets } = usePack().content;
  const { armedAtMs, isArming, isInterrupted, silencedUntilMs, nowMs } = watch;
  if (armedAtMs === null) {
    const label = t(isArming ? 'anchor.status.arming' : 'anchor.status.off');
    return { icon: ShieldOff, color: 'textSecondary', label };
  }
  if (isInterrupted) {
    return { icon: ShieldAlert, color: 'warningText', label: t('anchor.status.interrupted') };
  }
  if (silencedUntilMs !== null && silencedUntilMs > nowMs) {
    const seconds = Math.ceil((silencedUntilMs - nowMs) / 1_000);
    return { icon: BellOff, color: 'warningText', label: t('anchor.status.silenced', { seconds }) };
  }
  const { time } = toLakeTime(armedAtMs, utcOffsets);
  return { icon: ShieldCheck, color: 'successText', label: t('anchor.status.armed', { time }) };
}

export function WatchHeader({ watch }: { watch: LiveWatch }) {
  const { t } = useTranslation();
  const { icon, color, label } = useWatchStatus(watch);
  const { isLargeText } = useLayout();
  const status = (
    <View style={styles.status}>
      <Icon glyph={icon} color={color} size={isLargeText ? 24 : 17} />
      <AppText variant="label" color={color} hasTabularDigits>
        {label}
      </AppText>
    </View>
  );
  return (
    <View style={styles.header}>
      <View style={styles.row}>
        <NavigationButton kind="menu" variant="floating" />
        <View style={styles.text}>
          <AppText
            role="heading"
            variant={isLargeText ? 'bodyStrong' : 'title'}
            style={styles.title}
          >
            {t('anchor.title')}
          </AppText>
          {!isLargeText && status}
        </View>
        <SosButton />
      </View>
      {isLargeText && status}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { zIndex: 1, paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  text: { flex: 1, alignItems: 'center', gap: 2 },
  title: { textAlign: 'center' },
  status: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
});
