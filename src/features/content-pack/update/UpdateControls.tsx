import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { AppText } from '../../../ui/AppText';
import { Button } from '../../../ui/Button';
import { ProgressBar } from '../../../ui/ProgressBar';
import { formatMegabytes } from '../formatPack';
import type { PackUpdater } from './packUpdater';
import { UpdateNotice } from './UpdateNotice';

function UpdateProgress({ label, fraction }: { label: string; fraction: number }) {
  const { t } = useTranslation();
  return (
    <>
      <ProgressBar label={t('packUpdate.progress')} fraction={fraction} />
      <AppText variant="caption" color="textSecondary" hasTabularDigits>
        {label}
      </AppText>
    </>
  );
}

export function UpdateControls({ updater }: { updater: PackUpdater }) {
  const { t } = useTranslation();
  const status = useStore(updater);
  // Only the result of the user's own request is announced.
  const [hasRequestedUpdate, setHasRequestedUpdate] = useState(false);

  function requestUpdate() {
    setHasRequestedUpdate(true);
    void updater.updateNow();
  }

  if (status.phase === 'downloading') {
    const { receivedBytes, sizeBytes } = status;
    const sizes = { received: formatMegabytes(receivedBytes), size: formatMegabytes(sizeBytes) };
    return (
      <>
        <UpdateProgress
          label={t('packUpdate.downloading', sizes)}
          fraction={receivedBytes / sizeBytes}
        />
        <Button
          variant="outlined"
          label={t('packUpdate.cancel')}
          onPress={() => void updater.cancelDownload()}
        />
      </>
    );
  }
  if (status.phase === 'checking' || status.phase === 'installing') {
    return (
      <>
        <UpdateProgress
          label={t(`packUpdate.${status.phase}`)}
          fraction={status.phase === 'checking' ? 0 : 1}
        />
        <Button
          icon={RefreshCw}
          label={t('packUpdate.update')}
          isDisabled
          onPress={requestUpdate}
        />
      </>
    );
  }
  const canRetry = status.phase === 'failed' && status.reason !== 'newer_format';
  return (
    <>
      <UpdateNotice status={status} isAnnounced={hasRequestedUpdate} />
      <Button
        variant="outlined"
        icon={RefreshCw}
        label={t(canRetry ? 'common.retry' : 'packUpdate.update')}
        onPress={requestUpdate}
      />
    </>
  );
}
