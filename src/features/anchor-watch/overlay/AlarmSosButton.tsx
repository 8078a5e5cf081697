import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { useRuntime } from '../../../app/useRuntime';
import { AppText } from '../../../ui/AppText';
import { PRESSED_STYLE, RADIUS, SPACING, TOUCH_TARGET } from '../../../ui/theme/metrics';
import { createThemedStyles } from '../../../ui/theme/useTheme';

/** Silences the alarm, which would otherwise cover the emergency screen. The watch stays armed. */
export function AlarmSosButton({ onOpenEmergency }: { onOpenEmergency(): void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { anchorWatch } = useRuntime();

  function handlePress(): void {
    anchorWatch.silenceAlarm();
    onOpenEmergency();
  }

  return (
    <Pressable
      role="button"
      aria-label={t('common.sosDescription')}
      accessibilityHint={t('anchor.alarm.silenceHint')}
      onPress={handlePress}
      style={({ pressed }) => [styles.button, pressed && PRESSED_STYLE]}
    >
      <AppText variant="badge" color="onDanger">
        {t('common.sos')}
      </AppText>
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xl,
    borderRadius: RADIUS.card,
    borderWidth: 1.5,
    borderColor: colors.onDanger,
  },
}));
