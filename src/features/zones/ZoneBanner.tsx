import Ban from 'lucide-react-native/icons/ban';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Vibrate from 'lucide-react-native/icons/vibrate';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import { useRuntime } from '../../app/useRuntime';
import { useLanguage } from '../../i18n/useLanguage';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { SPACING } from '../../ui/theme/metrics';
import { createThemedStyles } from '../../ui/theme/useTheme';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { useLayout } from '../../ui/useLayout';
import { useSetting } from '../settings/useSetting';
import { describeAlert } from './describeAlert';
import { LimitSign } from './LimitSign';
import type { ZoneAlert } from './selectAlert';

const MIN_WIDTH_FOR_VIBRATION_ICON = 360;

export function ZoneBanner() {
  const alert = useStore(useRuntime().zoneMonitor, (status) => status.alert);
  return alert && <AlertStrip alert={alert} />;
}

function AlertStrip({ alert }: { alert: ZoneAlert }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const language = useLanguage();
  const { hasSidePanel, isLargeText } = useLayout();
  const { width } = useWindowDimensions();
  const hasRoomForIcon = width >= MIN_WIDTH_FOR_VIBRATION_ICON && !hasSidePanel && !isLargeText;
  const [activity] = useSetting('activity');
  const [warnVibrate] = useSetting('warnVibrate');
  const distanceM = useStore(useRuntime().zoneMonitor, (status) => status.alertDistanceM);
  const { title, detail } = describeAlert(alert, { activity, distanceM, language }, t);
  // Without the distance, the announcement is not repeated at each fix.
  const spoken = describeAlert(alert, { activity, distanceM: null, language }, t);
  useAnnouncement(`${spoken.title}. ${spoken.detail}`);

  const isSpeeding = alert.kind === 'speeding';
  const color = isSpeeding ? 'onDanger' : 'warningText';
  const titleVariant = isSpeeding ? 'alert' : 'title';
  const limitKmh = alert.zone.speedLimitKmh;
  return (
    <View accessible role="alert" style={[styles.strip, isSpeeding ? styles.red : styles.amber]}>
      {limitKmh === null ? (
        <Icon glyph={alert.kind === 'closed_area' ? Ban : TriangleAlert} color={color} size={40} />
      ) : (
        <View aria-hidden style={isSpeeding && styles.signRim}>
          <LimitSign limitKmh={limitKmh} size={isSpeeding ? 54 : 44} />
        </View>
      )}
      <View style={styles.text}>
        <AppText variant={isLargeText ? 'headline' : titleVariant} color={color}>
          {title}
        </AppText>
        <AppText
          variant={isLargeText ? 'caption' : 'bodyStrong'}
          color={color}
          hasTabularDigits={!isSpeeding}
        >
          {detail}
        </AppText>
      </View>
      {isSpeeding && warnVibrate && hasRoomForIcon && <Icon glyph={Vibrate} color={color} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  red: { minHeight: 84, backgroundColor: colors.danger },
  // In the Night theme, only the border separates this fill from the panel's.
  amber: {
    minHeight: 72,
    borderBottomWidth: 2,
    borderBottomColor: colors.warningText,
    backgroundColor: colors.warningSurface,
  },
  signRim: { padding: 2, borderRadius: 10, backgroundColor: colors.onDanger },
  text: { flex: 1 },
}));
