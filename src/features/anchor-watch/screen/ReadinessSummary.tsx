import BatteryCharging from 'lucide-react-native/icons/battery-charging';
import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import Lock from 'lucide-react-native/icons/lock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '../../../ui/AppText';
import { Icon, type IconGlyph } from '../../../ui/Icon';
import { PRESSED_STYLE, SPACING, TOUCH_TARGET } from '../../../ui/theme/metrics';
import type { DeviceStatus, ReadinessCheck, ReadinessCheckId } from '../rules/readiness';

function SummaryItem(props: { icon: IconGlyph; label: string; isReady: boolean }) {
  const { icon, label, isReady } = props;
  return (
    <View style={styles.item}>
      <Icon
        glyph={isReady ? icon : TriangleAlert}
        color={isReady ? 'successText' : 'warningText'}
        size={18}
      />
      <AppText variant="caption" color={isReady ? 'textPrimary' : 'warningText'}>
        {label}
      </AppText>
    </View>
  );
}

interface ReadinessSummaryProps {
  checks: ReadinessCheck[];
  device: DeviceStatus;
  /** Omits a battery that is ready, so that the system's status stays on the first line. */
  isCompact: boolean;
  onPress(): void;
}

export function ReadinessSummary({ checks, device, isCompact, onPress }: ReadinessSummaryProps) {
  const { t } = useTranslation('translation', { keyPrefix: 'anchor.readiness.summary' });
  const { battery, volume } = device;
  const areReady = (...ids: ReadinessCheckId[]) =>
    checks.every(({ id, isReady }) => isReady || !ids.includes(id));
  const isSoundReady = areReady('volume', 'alarmTest');
  const isSystemReady = areReady('location', 'notifications', 'exactAlarms', 'batteryOptimization');
  const isBatteryReady = areReady('battery');
  const testLabel = t(isSoundReady ? 'tested' : 'untested');

  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [styles.summary, pressed && PRESSED_STYLE]}
    >
      <SummaryItem
        icon={Volume2}
        label={volume === null ? testLabel : t('volume', { percent: Math.round(volume * 100) })}
        isReady={isSoundReady}
      />
      {battery && !(isCompact && isBatteryReady) && (
        <SummaryItem
          icon={battery.isCharging ? BatteryCharging : BatteryMedium}
          label={
            battery.isCharging ? t('charging') : t('battery', { percent: battery.levelPercent })
          }
          isReady={isBatteryReady}
        />
      )}
      <SummaryItem
        icon={Lock}
        label={t(isSystemReady ? 'screenOffReady' : 'screenOffProblem')}
        isReady={isSystemReady}
      />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  summary: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
    paddingVertical: SPACING.sm,
  },
  item: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 6 },
});
