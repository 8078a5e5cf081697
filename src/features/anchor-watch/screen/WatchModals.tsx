import { useTranslation } from 'react-i18next';

import { useRuntime } from '../../../app/useRuntime';
import { calculateDistanceM } from '../../../geo/sphere';
import { Button } from '../../../ui/Button';
import { Dialog } from '../../../ui/Dialog';
import { SharedModal } from '../../../ui/ModalLayer';
import { Sheet } from '../../../ui/Sheet';
import { isFreshFix } from '../rules/freshFix';
import { AnchorPositionForm } from './AnchorPositionForm';
import { ArmingFailureModal } from './ArmingFailureModal';
import { DisclosureDialog } from './DisclosureDialog';
import { RadiusSuggestionForm } from './RadiusSuggestionForm';
import { ReadinessList } from './ReadinessList';
import type { ScreenModel } from './ScreenModel';

/** The sheets and dialogs replace one another in one native modal, as iOS presents only one. */
export function WatchModals(model: ScreenModel) {
  const { watch, editor, arming, sheet, setSheet } = model;
  const isMovePending = watch.ring !== null && editor.pendingCenter !== null;
  const hasArmingModal = arming.step !== null && arming.step !== 'test';

  function closeModal(): void {
    if (watch.isTestingAlarm) {
      arming.endAlarmTest(false);
    } else if (isMovePending) {
      editor.moveAnchor(null);
    } else {
      setSheet(null);
      arming.cancelArming();
    }
  }

  const isOpen = watch.isTestingAlarm || isMovePending || sheet !== null || hasArmingModal;
  return (
    isOpen && (
      <SharedModal onClose={closeModal}>
        <ModalContent model={model} onClose={closeModal} />
      </SharedModal>
    )
  );
}

function ModalContent({ model, onClose }: { model: ScreenModel; onClose(): void }) {
  const { watch, checks, editor, arming, sheet } = model;
  const { t } = useTranslation();
  const { anchorWatch } = useRuntime();
  const { ring, usableFix, nowMs } = watch;

  if (watch.isTestingAlarm) {
    return (
      <Dialog title={t('anchor.test.title')} message={t('anchor.test.message')} onClose={onClose}>
        <Button
          variant="primary"
          label={t('anchor.test.heard')}
          onPress={() => arming.endAlarmTest(true)}
        />
        <Button label={t('anchor.test.end')} onPress={onClose} />
      </Dialog>
    );
  }
  if (ring !== null && editor.pendingCenter !== null) {
    const distance = Math.round(calculateDistanceM(ring.center, editor.pendingCenter));
    return (
      <Dialog
        title={t('anchor.move.title', { distance })}
        message={t('anchor.move.message')}
        onClose={onClose}
      >
        <Button variant="primary" label={t('anchor.move.confirm')} onPress={editor.confirmMove} />
        <Button label={t('common.cancel')} onPress={onClose} />
      </Dialog>
    );
  }
  if (sheet === 'adjust') {
    return (
      <Sheet title={t('anchor.adjust.title')} onClose={onClose}>
        <AnchorPositionForm
          boatPosition={isFreshFix(usableFix, nowMs) ? usableFix : null}
          onSetAnchor={(center) => {
            // The user has confirmed by submitting, so an armed anchor moves at once.
            (ring === null ? editor : anchorWatch).moveAnchor(center);
            onClose();
          }}
        />
        <RadiusSuggestionForm
          onSetRadius={(radiusM) => {
            anchorWatch.setRadius(radiusM);
            onClose();
          }}
        />
      </Sheet>
    );
  }
  if (sheet === 'readiness' || arming.step === 'review') {
    const isReady = checks.every((check) => check.isReady);
    return (
      <Sheet title={t('anchor.readiness.title')} onClose={onClose}>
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
    return <DisclosureDialog onAccept={arming.acceptDisclosure} onClose={onClose} />;
  }
  if (arming.step !== null && arming.step !== 'test') {
    return <ArmingFailureModal failure={arming.step} onClose={onClose} />;
  }
  return null;
}
