import Anchor from 'lucide-react-native/icons/anchor';
import LocateOff from 'lucide-react-native/icons/locate-off';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../../ui/AppText';
import { Icon } from '../../../ui/Icon';
import { SPACING } from '../../../ui/theme/metrics';
import { useAnnouncement } from '../../../ui/useAnnouncement';
import { useLayout } from '../../../ui/useLayout';
import { getAnchorDistanceParts } from '../anchorDistance';
import type { AlarmReason } from '../rules/anchorRule';
import { isFreshFix } from '../rules/freshFix';
import type { LiveWatch } from '../useLiveWatch';

const MIN_WIDTH_FOR_DISPLAY_TITLE = 360;
const ICONS = { dragging: Anchor, gps_lost: LocateOff, interrupted: ShieldAlert };

interface AlarmDetail {
  readout?: string;
  caption: string;
}

function formatElapsedTime(durationMs: number): string {
  const totalS = Math.floor(durationMs / 1_000);
  return `${Math.floor(totalS / 60)}:${String(totalS % 60).padStart(2, '0')}`;
}

function useAlarmDetail(watch: LiveWatch, reason: AlarmReason): AlarmDetail {
  const { t } = useTranslation();
  const { ring, lastDistanceM, usableFix, nowMs } = watch;
  if (reason === 'dragging') {
    const { value, unit } = getAnchorDistanceParts(lastDistanceM);
    return {
      readout: `${value} ${unit}`,
      caption: t('anchor.alarm.fromAnchor', { radius: ring?.radiusM }),
    };
  }
  if (reason === 'interrupted' || usableFix === null) {
    return { caption: t(`anchor.alarm.${reason}.advice`) };
  }
  const elapsedMs = nowMs - usableFix.receivedAtMs;
  return isFreshFix(usableFix, nowMs)
    ? { caption: t('anchor.alarm.gpsReturned') }
    : { readout: formatElapsedTime(elapsedMs), caption: t('anchor.alarm.withoutFix') };
}

export function AlarmSummary({ watch, reason }: { watch: LiveWatch; reason: AlarmReason }) {
  const { t } = useTranslation();
  const { readout, caption } = useAlarmDetail(watch, reason);
  const isNarrow = useWindowDimensions().width < MIN_WIDTH_FOR_DISPLAY_TITLE;
  const { isLargeText, isTablet } = useLayout();
  const regularVariant = isNarrow ? 'alert' : 'display';
  const title = t(`anchor.alarm.${reason}.title`);
  useAnnouncement(`${title}. ${t(`anchor.alarm.${reason}.advice`)}`);
  return (
    <View style={styles.summary}>
      <View style={styles.title}>
        <Icon glyph={ICONS[reason]} color="onDanger" size={30} />
        <AppText
          role="heading"
          variant={isLargeText ? 'headline' : regularVariant}
          color="onDanger"
        >
          {title}
        </AppText>
      </View>
      {readout && (
        <AppText variant="readoutLarge" color="onDanger" style={isTablet && styles.tabletReadout}>
          {readout}
        </AppText>
      )}
      <AppText variant={isLargeText ? 'label' : 'headline'} color="onDanger" style={styles.caption}>
        {caption}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: SPACING.xs },
  title: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  tabletReadout: { fontSize: 112, lineHeight: 112 },
  caption: { textAlign: 'center' },
});
