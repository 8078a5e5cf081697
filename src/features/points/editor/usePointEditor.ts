import { zodResolver } from '@hookform/resolvers/zod';
import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Bounds } from '../../../../contracts/common';
import { useRuntime } from '../../../app/useRuntime';
import { useExclusiveTask } from '../../../ui/useExclusiveTask';
import type { WriteResult } from '../pointStore';
import type { PointDraft, UserPoint } from '../userPoint';
import { createPointFormSchema, toFormValues } from './pointForm';

type EditorFailure = 'limit_reached' | 'storage_failed' | 'delete_failed';

/** The editor's state. `existingPoint` is undefined for a new point. */
export function usePointEditor(
  initialDraft: PointDraft,
  existingPoint: UserPoint | undefined,
  lakeArea: Bounds,
) {
  const { t } = useTranslation();
  const { pointStore } = useRuntime();
  const navigation = useNavigation();
  const form = useForm({
    defaultValues: toFormValues(initialDraft),
    resolver: zodResolver(createPointFormSchema(initialDraft, lakeArea, t)),
  });
  const { isRunning, runTask } = useExclusiveTask();
  const [failure, setFailure] = useState<EditorFailure | null>(null);
  const [isFinished, setIsFinished] = useState(false);
  const [blockedNavigation, setBlockedNavigation] = useState<NavigationAction | null>(null);

  usePreventRemove(form.formState.isDirty && !isFinished, ({ data }) =>
    setBlockedNavigation(data.action),
  );
  // Leaving in an effect lets `usePreventRemove` see `isFinished` first.
  useEffect(() => {
    if (isFinished) {
      navigation.goBack();
    }
  }, [isFinished, navigation]);

  function applyResult(result: WriteResult | 'delete_failed'): void {
    setFailure(result === 'saved' ? null : result);
    setIsFinished(result === 'saved');
  }

  const submitForm = form.handleSubmit(async (draft) =>
    applyResult(
      await (existingPoint
        ? pointStore.updatePoint(existingPoint, draft)
        : pointStore.createPoint(draft)),
    ),
  );

  async function deletePoint(id: string): Promise<void> {
    const result = await pointStore.deletePoints([id]);
    applyResult(result === 'saved' ? result : 'delete_failed');
  }

  return {
    form,
    failure,
    isBusy: isRunning || isFinished,
    savePoint: () => runTask(submitForm),
    deletePoint: (id: string) => runTask(() => deletePoint(id)),
    isConfirmingDiscard: blockedNavigation !== null,
    discardChanges: () => blockedNavigation && navigation.dispatch(blockedNavigation),
    keepEditing: () => setBlockedNavigation(null),
  };
}

export type PointEditor = ReturnType<typeof usePointEditor>;
