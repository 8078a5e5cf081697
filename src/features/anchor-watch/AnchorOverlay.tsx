import { useStore } from 'zustand';

import { useRuntime } from '../../app/useRuntime';
import { AlarmScreen } from './overlay/AlarmScreen';
import { ReportDialog } from './overlay/ReportDialog';

/** Covers every screen with the alarm, or else with a report that awaits acknowledgement. */
export function AnchorOverlay({ onOpenEmergency }: { onOpenEmergency(): void }) {
  const { anchorWatch } = useRuntime();
  const alarmReason = useStore(anchorWatch, (view) => view.alarmReason);
  const report = useStore(anchorWatch, (view) => view.report);
  if (alarmReason !== null) {
    return <AlarmScreen reason={alarmReason} onOpenEmergency={onOpenEmergency} />;
  }
  return report && <ReportDialog report={report} />;
}
