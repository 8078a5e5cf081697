import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../ui/AppText';
import { Icon } from '../../../ui/Icon';
import { Notice } from '../../../ui/Notice';
import { SPACING } from '../../../ui/theme/metrics';
import type { DeviceStatus, ReadinessCheck, ReadinessCheckId } from '../rules/readiness';
import { useOpenSettings } from './useOpenSettings';

interface ReadinessListProps {
  checks: ReadinessCheck[];
  device: DeviceStatus;
  onTestAlarm(): void;
}

/** Each failed check with its fix, then the passed checks. */
export function ReadinessList({ checks, device, onTestAlarm }: ReadinessListProps) {
  const { t } = useTranslation();
  const openSettings = useOpenSettings();

  function getTitle(id: ReadinessCheckId): string {
    const percent =
      id === 'volume' ? Math.round((device.volume ?? 0) * 100) : device.battery?.levelPercent;
    return t(`anchor.readiness.${id}.title`, { percent });
  }

  function getAction(id: ReadinessCheckId) {
    switch (id) {
      case 'battery':
        return undefined;
      case 'volume':
      case 'alarmTest':
        return { label: t('anchor.test.start'), onPress: onTestAlarm };
      default:
        return { label: t('common.openSettings'), onPress: () => openSettings(id) };
    }
  }

  return (
    <View style={styles.list}>
      {checks
        .filter(({ isReady }) => !isReady)
        .map(({ id }) => (
          <Notice
            key={id}
            tone="warning"
            title={getTitle(id)}
            message={t(`anchor.readiness.${id}.problem`)}
            action={getAction(id)}
          />
        ))}
      {checks
        .filter(({ isReady }) => isReady)
        .map(({ id }) => (
          <View key={id} accessible style={styles.passed}>
            <Icon glyph={CircleCheck} color="successText" size={20} />
            <View style={styles.text}>
              <AppText variant="bodyStrong">{getTitle(id)}</AppText>
              <AppText variant="caption" color="textSecondary">
                {t(`anchor.readiness.${id}.ready`)}
              </AppText>
            </View>
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm },
  passed: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm + 2,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  text: { flex: 1 },
});
