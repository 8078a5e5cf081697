import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRuntime } from '../../app/useRuntime';
import { Button } from '../../ui/Button';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { Notice } from '../../ui/Notice';
import { useExclusiveTask } from '../../ui/useExclusiveTask';
import { usePoints } from './usePoints';

export function DeletePointsButton() {
  const { t } = useTranslation();
  const { pointStore } = useRuntime();
  const points = usePoints();
  const { isRunning, runTask } = useExclusiveTask();
  const [status, setStatus] = useState<'idle' | 'confirming' | 'failed'>('idle');

  async function deleteAllPoints(): Promise<void> {
    setStatus('idle');
    if ((await pointStore.deletePoints(points.map(({ id }) => id))) !== 'saved') {
      setStatus('failed');
    }
  }

  return (
    <>
      {status === 'failed' && (
        <Notice tone="warning" message={t('points.failures.delete_failed')} isAnnounced />
      )}
      <Button
        variant="destructive"
        icon={Trash}
        label={t('points.deleteAll.button', { count: points.length })}
        isDisabled={isRunning || points.length === 0}
        onPress={() => setStatus('confirming')}
      />
      {status === 'confirming' && (
        <ConfirmDialog
          title={t('points.deleteAll.title', { count: points.length })}
          message={t('points.deletionIsPermanent')}
          confirmLabel={t('points.confirmDeletion')}
          onConfirm={() => void runTask(deleteAllPoints)}
          onCancel={() => setStatus('idle')}
        />
      )}
    </>
  );
}
