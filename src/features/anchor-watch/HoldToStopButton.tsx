import Square from 'lucide-react-native/icons/square';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AccessibilityInfo,
  Animated,
  Easing,
  Pressable,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { useRuntime } from '../../app/useRuntime';
import { AppText } from '../../ui/AppText';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { Icon } from '../../ui/Icon';
import { RADIUS, SPACING, TOUCH_TARGET } from '../../ui/theme/metrics';
import { useTheme } from '../../ui/theme/useTheme';

const HOLD_DURATION_MS = 1_500;

interface HoldToStopButtonProps {
  isOnAlarm?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A stray tap must not stop the watch. With a screen reader, a confirmation replaces the hold. */
export function HoldToStopButton({ isOnAlarm = false, style }: HoldToStopButtonProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { anchorWatch, services } = useRuntime();
  const [progress] = useState(() => new Animated.Value(0));
  const [isHeld, setIsHeld] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);
  const contentColor = isOnAlarm ? 'onDanger' : 'textPrimary';

  // `onLongPress` is cancelled once the finger moves 10 dp, as it does on a rolling boat.
  useEffect(() => {
    if (!isHeld) {
      return undefined;
    }
    Animated.timing(progress, {
      toValue: 1,
      duration: HOLD_DURATION_MS,
      easing: Easing.linear,
      useNativeDriver: true,
    }).start();
    const cancelStop = services.clock.startTimeout(
      () => void anchorWatch.stopWatch(),
      HOLD_DURATION_MS,
    );
    return () => {
      cancelStop();
      progress.setValue(0);
    };
  }, [anchorWatch, isHeld, progress, services]);

  return (
    <>
      <Pressable
        role="button"
        aria-label={t('anchor.stop.hold')}
        onPressIn={() => setIsHeld(true)}
        onPressOut={() => setIsHeld(false)}
        onPress={() => void AccessibilityInfo.isScreenReaderEnabled().then(setIsConfirming)}
        style={[styles.button, { borderColor: colors[isOnAlarm ? 'onDanger' : 'outline'] }, style]}
      >
        <Animated.View
          style={[
            styles.progress,
            { backgroundColor: colors[contentColor], transform: [{ scaleX: progress }] },
          ]}
        />
        <Icon glyph={Square} color={contentColor} size={20} />
        <AppText variant="bodyStrong" color={contentColor}>
          {t(isHeld ? 'anchor.stop.keepHolding' : 'anchor.stop.hold')}
        </AppText>
      </Pressable>
      {isConfirming && (
        <ConfirmDialog
          title={t('anchor.stop.confirmTitle')}
          message={t('anchor.stop.confirmMessage')}
          confirmLabel={t('anchor.stop.confirm')}
          onConfirm={() => void anchorWatch.stopWatch()}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    borderWidth: 1.5,
  },
  progress: { position: 'absolute', inset: 0, opacity: 0.25, transformOrigin: 'left' },
});
