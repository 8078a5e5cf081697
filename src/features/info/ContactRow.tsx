import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Contact } from '../../../contracts/contact';
import { useLanguage } from '../../i18n/useLanguage';
import { AppText } from '../../ui/AppText';
import { SPACING } from '../../ui/theme/metrics';
import { useLayout } from '../../ui/useLayout';
import { UnconfirmedMark } from '../guide/UnconfirmedMark';
import { CallButton } from './CallButton';
import { formatPhoneNumber } from './formatPhoneNumber';

export function ContactRow({ contact }: { contact: Contact }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { isLargeText } = useLayout();
  const name = contact.name[language];
  const formattedNumber = formatPhoneNumber(contact.phone);
  const isShortCode = !contact.phone.startsWith('+');
  return (
    <View style={styles.row}>
      <View style={[styles.text, isShortCode && styles.narrowText, isLargeText && styles.wideText]}>
        <AppText variant="headline">{name}</AppText>
        <AppText variant="caption" color="textSecondary">
          {contact.role[language]}
        </AppText>
        {contact.isUnconfirmed && <UnconfirmedMark />}
      </View>
      <CallButton
        phoneNumber={contact.phone}
        label={formattedNumber}
        accessibleName={t('info.contacts.callContact', { name, formattedNumber })}
        isEmergency={contact.isEmergency}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  // On a phone, only the button of a short code fits beside the text. The others wrap below it.
  text: { flexGrow: 100, flexShrink: 1, flexBasis: 220, gap: 2 },
  narrowText: { flexBasis: 128 },
  wideText: { flexBasis: '100%' },
  button: { flexGrow: 1, flexShrink: 1, minWidth: 112 },
});
