import { useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useRuntime } from '../../../app/useRuntime';
import { RADIUS, SPACING } from '../../../ui/theme/metrics';
import { createThemedStyles } from '../../../ui/theme/useTheme';
import { useBackButton } from '../../../ui/useBackButton';
import { HoldToStopButton } from '../HoldToStopButton';
import { RingMap } from '../ring/RingMap';
import type { AlarmReason } from '../rules/anchorRule';
import { useLiveWatch } from '../useLiveWatch';
import { AlarmSosButton } from './AlarmSosButton';
import { AlarmSummary } from './AlarmSummary';
import { PulsingBorder } from './PulsingBorder';
import { SilenceButton } from './SilenceButton';

/** Dismisses the keyboard, which would cover "Silence", and consumes Android's back button. */
function useExclusiveInput(): void {
  useEffect(() => Keyboard.dismiss(), []);
  useBackButton(() => true);
}

interface AlarmScreenProps {
  reason: AlarmReason;
  onOpenEmergency(): void;
}

export function AlarmScreen({ reason, onOpenEmergency }: AlarmScreenProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const { crashReporter } = useRuntime().services;
  const watch = useLiveWatch(true);
  useExclusiveInput();
  const isWide = width > height;
  const insetStyle = {
    paddingTop: insets.top + SPACING.lg,
    paddingRight: insets.right + SPACING.xl,
    paddingBottom: Math.max(insets.bottom, SPACING.xl),
    paddingLeft: insets.left + SPACING.xl,
  };
  const map = (
    <View style={styles.map}>
      <ErrorBoundary fallback={null} onError={() => crashReporter.reportError('render_failed')}>
        {watch.ring && <RingMap watch={watch} {...watch.ring} />}
      </ErrorBoundary>
    </View>
  );

  return (
    <View
      role="alertdialog"
      aria-modal
      aria-label={t(`anchor.alarm.${reason}.title`)}
      style={[styles.screen, isWide && styles.wide, insetStyle]}
    >
      <View style={styles.column}>
        {/* The text scrolls, so that no text size can push the buttons off the screen. */}
        <ScrollView style={styles.summary}>
          <AlarmSummary watch={watch} reason={reason} />
        </ScrollView>
        {!isWide && map}
        <View style={styles.actions}>
          <SilenceButton />
          <View style={styles.secondaryActions}>
            <HoldToStopButton isOnAlarm style={styles.stopButton} />
            <AlarmSosButton onOpenEmergency={onOpenEmergency} />
          </View>
        </View>
      </View>
      {isWide && map}
      <PulsingBorder />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { position: 'absolute', inset: 0, backgroundColor: colors.danger },
  wide: { flexDirection: 'row', gap: SPACING.xl },
  column: { flex: 1, justifyContent: 'space-evenly', gap: SPACING.md },
  summary: { flexGrow: 0 },
  map: {
    flex: 1,
    overflow: 'hidden',
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.water,
  },
  actions: { gap: SPACING.xl },
  secondaryActions: { flexDirection: 'row', gap: SPACING.md },
  stopButton: { flex: 1 },
}));
