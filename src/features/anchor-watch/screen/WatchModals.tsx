import { useTranslation } from 'react-i18next';

import { useRuntime } from '../../../app/useRuntime';
import { calculateDistanceM } from '../../../geo/sphere';
import { Button } from '../../../ui/Button';
import { Dialog } from '../../../ui/Dialog';
import { Sheet } from '../../../ui/Sheet';
import { isFreshFix } from '../rules/freshFix';
import { AnchorPositionForm } from './AnchorPositionForm';
import { ArmingFailureModal } from './ArmingFailureModal';
import { DisclosureDialog } from './DisclosureDialog';
import { RadiusSuggestionForm } from './RadiusSuggestionForm';
import { ReadinessList } from './ReadinessList';
import type { ScreenModel } from './ScreenModel';

/** Shows at most one modal, because iOS cannot present two siblings at once. */
export function WatchModals({ watch, checks, editor, arming, sheet, setSheet }: ScreenModel) {
  const { t } = useTranslation();
  const { anchorWatch } = useRuntime();
  const { ring, usableFix, nowMs } = watch;

  function closeSheet(): void {
    setSheet(null);
    arming.cancelArming();
  }

  if (watch.isTestingAlarm) {
    const endTest = () => arming.endAlarmTest(false);
    return (
      <Dialog title={t('anchor.test.title')} message={t('anchor.test.message')} onClose={endTest}>
        <Button
          variant="primary"
          label={t('anchor.test.heard')}
          onPress={() => arming.endAlarmTest(true)}
        />
        <Button label={t('anchor.test.end')} onPress={endTest} />
      </Dialog>
    );
  }
  if (ring !== null && editor.pendingCenter !== null) {
    const distance = Math.round(calculateDistanceM(ring.center, editor.pendingCenter));
    const cancelMove = () => editor.moveAnchor(null);
    return (
      <Dialog
        title={t('anchor.move.title', { distance })}
        message={t('anchor.move.message')}
        onClose={cancelMove}
      >
        <Button variant="primary" label={t('anchor.move.confirm')} onPress={editor.confirmMove} />
        <Button label={t('common.cancel')} onPress={cancelMove} />
      </Dialog>
    );
  }
  if (sheet === 'adjust') {
    return (
      <Sheet title={t('anchor.adjust.title')} onClose={closeSheet}>
        <AnchorPositionForm
          boatPosition={isFreshFix(usableFix, nowMs) ? usableFix : null}
          onSetAnchor={(center) => {
            // The user has confirmed by submitting, so an armed anchor moves at once.
            (ring === null ? editor : anchorWatch).moveAnchor(center);
            closeSheet();
          }}
        />
        <RadiusSuggestionForm
          onSetRadius={(radiusM) => {
            anchorWatch.setRadius(radiusM);
            closeSheet();
          }}
        />
      </Sheet>
    );
  }
  if (sheet === 'readiness' || arming.step === 'review') {
    const isReady = checks.every((check) => check.isReady);
    return (
      <Sheet title={t('anchor.readiness.title')} onClose={closeSheet}>
        <ReadinessList
          checks={checks}
          device={watch.device}
          onTestAlarm={anchorWatch.startAlarmTest}
        />
        {arming.step === 'review' && (
          <Button
            variant={isReady ? 'primary' : 'outlined'}
            label={t(isReady ? 'anchor.arm' : 'anchor.armAnyway')}
            onPress={arming.armAnyway}
          />
        )}
      </Sheet>
    );
  }
  if (arming.step === 'disclosure') {
    return <DisclosureDialog onAccept={arming.acceptDisclosure} onClose={arming.cancelArming} />;
  }
  if (arming.step !== null && arming.step !== 'test') {
    return <ArmingFailureModal failure={arming.step} onClose={arming.cancelArming} />;
  }
  return null;
}
