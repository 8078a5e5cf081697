import { useTranslation } from 'react-i18next';

import { toLakeTime } from '../../../../contracts/lakeTime';
import { useRuntime } from '../../../app/useRuntime';
import { formatDate } from '../../../i18n/formatDate';
import { useLanguage } from '../../../i18n/useLanguage';
import { Button } from '../../../ui/Button';
import { Dialog } from '../../../ui/Dialog';
import { usePack } from '../../content-pack/usePack';
import type { WatchReport } from '../watch/watchView';

/** Returns both ends of a gap in lake time, with their dates if they differ. */
function useGapTimes(report: WatchReport): { start?: string; end?: string } {
  const language = useLanguage();
  const { utcOffsets } = usePack().content;
  if (report.kind !== 'gap') {
    return {};
  }
  const ends = [report.startMs, report.endMs].map((timeMs) => toLakeTime(timeMs, utcOffsets));
  const isSameDay = ends[0]?.date === ends[1]?.date;
  const [start, end] = ends.map(({ date, time }) =>
    isSameDay ? time : `${formatDate(date, 'dayMonth', language)} ${time}`,
  );
  return { start, end };
}

export function ReportDialog({ report }: { report: WatchReport }) {
  const { t } = useTranslation();
  const { acknowledgeReport } = useRuntime().anchorWatch;
  const gapTimes = useGapTimes(report);
  return (
    <Dialog
      title={t(`anchor.report.${report.kind}.title`)}
      message={t(`anchor.report.${report.kind}.message`, gapTimes)}
      // A stray tap beside the dialog must not dismiss it unread.
      onClose={() => undefined}
    >
      <Button
        variant="primary"
        label={t('anchor.report.acknowledge')}
        onPress={acknowledgeReport}
      />
    </Dialog>
  );
}
