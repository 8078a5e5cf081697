import Globe from 'lucide-react-native/icons/globe';
import { useTranslation } from 'react-i18next';

import type { Port } from '../../../contracts/port';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Section } from '../../ui/Section';
import { UnconfirmedMark } from '../guide/UnconfirmedMark';
import { useOpenWebsite } from '../guide/useOpenWebsite';
import { CallButton } from '../info/CallButton';
import { formatPhoneNumber } from '../info/formatPhoneNumber';

function getHostName(url: string): string {
  return url.replace(/^https?:\/\/(www\.)?/, '').replace(/\/.*$/, '');
}

export function PortContact({ port: { phone, website, unconfirmedFields } }: { port: Port }) {
  const { t } = useTranslation();
  const { openWebsite, failureDialog } = useOpenWebsite();
  const unknownText = <AppText color="textSecondary">{t('common.unknown')}</AppText>;
  return (
    <>
      <Section title={t('ports.phone')}>
        {phone === null ? (
          unknownText
        ) : (
          <CallButton
            phoneNumber={phone}
            label={t('info.call.callNumber', { formattedNumber: formatPhoneNumber(phone) })}
          />
        )}
        {unconfirmedFields.includes('phone') && <UnconfirmedMark />}
      </Section>
      <Section title={t('ports.website')}>
        {website === null ? (
          unknownText
        ) : (
          <Button icon={Globe} label={getHostName(website)} onPress={() => openWebsite(website)} />
        )}
        {unconfirmedFields.includes('website') && <UnconfirmedMark />}
        {failureDialog}
      </Section>
    </>
  );
}
