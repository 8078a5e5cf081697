import Anchor from 'lucide-react-native/icons/anchor';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Wifi from 'lucide-react-native/icons/wifi';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../ui/AppText';
import { Notice } from '../../../ui/Notice';
import { useBackendStatus } from '../../online/useBackendStatus';
import { formatMegabytes, formatPackVersion } from '../formatPack';
import { usePack } from '../usePack';
import type { UpdateStatus } from './UpdateStatus';

interface UpdateNoticeProps {
  status: UpdateStatus;
  isAnnounced: boolean;
}

/** Describes `status` while no check, download or installation is running. */
export function UpdateNotice({ status, isAnnounced }: UpdateNoticeProps) {
  const { t } = useTranslation();
  const version = formatPackVersion(usePack().version);
  const isOffline = useBackendStatus() === 'offline';
  const hint = (
    <AppText variant="caption" color="textSecondary">
      {t('packUpdate.hint')}
    </AppText>
  );
  switch (status.phase) {
    case 'up_to_date':
    case 'installed':
      return (
        <Notice
          tone="success"
          title={t('packUpdate.upToDate')}
          message={t(`packUpdate.result.${status.phase}`)}
          isAnnounced={isAnnounced}
        />
      );
    case 'offline':
      return isOffline ? (
        <Notice
          tone="neutral"
          icon={CloudOff}
          message={t('packUpdate.result.offline')}
          isAnnounced={isAnnounced}
        />
      ) : (
        hint
      );
    case 'awaiting_connection':
    case 'awaiting_anchor_watch':
      return (
        <Notice
          tone="neutral"
          icon={status.phase === 'awaiting_connection' ? Wifi : Anchor}
          title={t('packUpdate.available', { size: formatMegabytes(status.sizeBytes) })}
          message={t(`packUpdate.result.${status.phase}`)}
          isAnnounced={isAnnounced}
        />
      );
    case 'failed':
      return (
        <Notice
          tone="warning"
          title={t('packUpdate.failed', { version })}
          message={t(`packUpdate.failure.${status.reason}`)}
          isAnnounced={isAnnounced}
        />
      );
    default:
      return hint;
  }
}
