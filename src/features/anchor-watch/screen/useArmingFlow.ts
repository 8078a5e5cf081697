import { useState } from 'react';

import { useRuntime } from '../../../app/useRuntime';
import { listReadinessChecks } from '../rules/readiness';
import type { ArmingFailure } from '../watch/arming';
import type { RingEditor } from './useRingEditor';

/**
 * `disclosure`: the stores require an explanation before the background location prompt.
 * `test`: the alarm must be heard first. `review`: a readiness check has failed.
 */
type ArmingStep = 'disclosure' | 'test' | 'review' | ArmingFailure;

export interface ArmingFlow {
  step: ArmingStep | null;
  startArming(): void;
  acceptDisclosure(): void;
  /** Arms despite the failed readiness checks, except a missing alarm test. */
  armAnyway(): void;
  endAlarmTest(wasHeard: boolean): void;
  cancelArming(): void;
}

/** Runs the steps after "Arm": permissions, the alarm test and the readiness checks. */
export function useArmingFlow({ center, radiusM }: RingEditor): ArmingFlow {
  const { anchorWatch, permissionStore } = useRuntime();
  const [step, setStep] = useState<ArmingStep | null>(null);

  async function continueArming({ hasReviewed }: { hasReviewed: boolean }): Promise<void> {
    const { device, hasConfirmedAlarmTest } = anchorWatch.getState();
    const checks = listReadinessChecks(device, permissionStore.getState(), hasConfirmedAlarmTest);
    const failedIds = checks.filter(({ isReady }) => !isReady).map(({ id }) => id);
    if (failedIds.includes('alarmTest')) {
      setStep('test');
      anchorWatch.startAlarmTest();
    } else if (failedIds.length > 0 && !hasReviewed) {
      setStep('review');
    } else {
      setStep(null);
      setStep(center === null ? 'noFix' : await anchorWatch.armWatch({ center, radiusM }));
    }
  }

  async function requestPermissionsAndArm(): Promise<void> {
    setStep(null);
    if (await anchorWatch.requestPermissions()) {
      await continueArming({ hasReviewed: false });
    } else {
      setStep('permission');
    }
  }

  return {
    step,
    startArming() {
      if (permissionStore.getState().isBackgroundGranted) {
        void requestPermissionsAndArm();
      } else {
        setStep('disclosure');
      }
    },
    acceptDisclosure: () => void requestPermissionsAndArm(),
    armAnyway: () => void continueArming({ hasReviewed: true }),
    endAlarmTest(wasHeard) {
      anchorWatch.endAlarmTest({ wasHeard });
      if (step === 'test' && wasHeard) {
        void continueArming({ hasReviewed: false });
      } else if (step === 'test') {
        setStep(null);
      }
    },
    cancelArming: () => setStep(null),
  };
}
