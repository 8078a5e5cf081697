import Download from 'lucide-react-native/icons/download';
import Upload from 'lucide-react-native/icons/upload';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRuntime } from '../../../app/useRuntime';
import { Button } from '../../../ui/Button';
import { Dialog } from '../../../ui/Dialog';
import { Notice } from '../../../ui/Notice';
import { useExclusiveTask } from '../../../ui/useExclusiveTask';
import { usePoints } from '../usePoints';
import { describeExchange, type ExchangeReport } from './describeExchange';
import { exportPoints, importPoints } from './exchangeGpx';

export function GpxDialog({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const pointCount = usePoints().length;
  const { isRunning, runTask } = useExclusiveTask();
  const [report, setReport] = useState<ExchangeReport | null>(null);
  const hint = isRunning || report ? undefined : t('points.gpx.hint');

  function runExchange(exchangePoints: typeof importPoints): Promise<void> {
    return runTask(async () => {
      setReport(null);
      setReport(describeExchange(await exchangePoints(runtime), t));
    });
  }

  // The dialog stays while an import runs, so that its report is never lost.
  function closeWhenIdle(): void {
    if (!isRunning) {
      onClose();
    }
  }

  return (
    <Dialog title={t('points.gpx.title')} message={hint} onClose={closeWhenIdle}>
      {isRunning && <Notice tone="neutral" message={t('points.gpx.running')} />}
      {report && <Notice {...report} isAnnounced />}
      <Button
        icon={Download}
        label={t('points.gpx.import')}
        isDisabled={isRunning}
        onPress={() => void runExchange(importPoints)}
      />
      {pointCount > 0 && (
        <Button
          icon={Upload}
          label={t('points.gpx.export', { count: pointCount })}
          isDisabled={isRunning}
          onPress={() => void runExchange(exportPoints)}
        />
      )}
      <Button variant="text" label={t('common.done')} isDisabled={isRunning} onPress={onClose} />
    </Dialog>
  );
}
