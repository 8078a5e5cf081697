import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useRuntime } from '../../app/useRuntime';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { RADIUS, SPACING } from '../../ui/theme/metrics';
import { createThemedStyles } from '../../ui/theme/useTheme';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { useLayout } from '../../ui/useLayout';
import { formatPhoneNumber } from './formatPhoneNumber';

const CONFIRMATION_DURATION_MS = 3_000;

interface CopyablePhoneNumberProps {
  phoneNumber: string;
  reason: 'noTelephony' | 'callFailed';
}

export function CopyablePhoneNumber({ phoneNumber, reason }: CopyablePhoneNumberProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isLargeText } = useLayout();
  const { clock, externalApps } = useRuntime().services;
  const [isCopied, setIsCopied] = useState(false);
  const formattedNumber = formatPhoneNumber(phoneNumber);
  const explanation = t(`info.call.${reason}`);

  useAnnouncement(reason === 'callFailed' ? explanation : null);
  useAnnouncement(isCopied ? t('info.call.copied') : null);
  useEffect(() => {
    if (isCopied) {
      return clock.startTimeout(() => setIsCopied(false), CONFIRMATION_DURATION_MS);
    }
  }, [clock, isCopied]);

  function copyNumber() {
    externalApps.copyText(phoneNumber);
    setIsCopied(true);
  }

  return (
    <View style={styles.panel}>
      <View style={[styles.text, isLargeText && styles.fullWidth]}>
        <AppText variant={phoneNumber.startsWith('+') ? 'readoutSmall' : 'readoutMedium'}>
          {formattedNumber}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {explanation}
        </AppText>
      </View>
      <Button
        variant={isCopied ? 'active' : 'outlined'}
        icon={isCopied ? Check : Copy}
        label={t(isCopied ? 'info.call.copied' : 'info.call.copy')}
        accessibleName={isCopied ? undefined : t('info.call.copyNumber', { formattedNumber })}
        onPress={copyNumber}
        style={styles.button}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    width: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surfaceVariant,
  },
  text: { flexGrow: 100, flexShrink: 1, flexBasis: 160 },
  fullWidth: { flexBasis: '100%' },
  button: { flexGrow: 1 },
}));
