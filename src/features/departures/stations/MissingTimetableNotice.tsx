import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../ui/Notice';
import { useUpdateSheet } from '../../content-pack/useUpdateSheet';
import { useBackendStatus } from '../../online/useBackendStatus';
import { useValidityMessage } from '../useValidityMessage';

/** Says once, above the list, why no row has a next boat. */
export function MissingTimetableNotice() {
  const { t } = useTranslation();
  const { startUpdate, updateSheet } = useUpdateSheet();
  const validity = useValidityMessage();
  const isOnline = useBackendStatus() === 'online';
  return (
    <>
      <Notice
        tone="warning"
        icon={CalendarX}
        title={t('departures.missing.today')}
        message={isOnline ? `${validity} ${t('departures.missing.openStation')}` : validity}
        action={{ label: t('departures.missing.update'), onPress: startUpdate }}
      />
      {updateSheet}
    </>
  );
}
