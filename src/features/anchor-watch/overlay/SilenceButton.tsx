import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { useRuntime } from '../../../app/useRuntime';
import { AppText } from '../../../ui/AppText';
import { Icon } from '../../../ui/Icon';
import { PRESSED_STYLE, RADIUS, SPACING } from '../../../ui/theme/metrics';
import { createThemedStyles } from '../../../ui/theme/useTheme';

export function SilenceButton() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { anchorWatch } = useRuntime();
  return (
    <Pressable
      role="button"
      accessibilityHint={t('anchor.alarm.silenceHint')}
      onPress={anchorWatch.silenceAlarm}
      style={({ pressed }) => [styles.button, pressed && PRESSED_STYLE]}
    >
      <Icon glyph={BellOff} color="danger" size={32} />
      <AppText variant="alert" color="danger">
        {t('anchor.alarm.silence')}
      </AppText>
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    minHeight: 96,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.onDanger,
  },
}));
