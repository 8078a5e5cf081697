import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useRuntime } from '../../../app/useRuntime';
import { Notice } from '../../../ui/Notice';
import { hasWatchPermission } from '../rules/readiness';
import type { LiveWatch } from '../useLiveWatch';
import { useOpenSettings } from './useOpenSettings';

/** The most severe fault of a running watch, if it has one. */
export function WatchNotices({ watch }: { watch: LiveWatch }) {
  const { t } = useTranslation();
  const openSettings = useOpenSettings();
  const isPermitted = useStore(useRuntime().permissionStore, hasWatchPermission);
  const faults = [
    ['permissionLost', !isPermitted],
    ['serviceLost', watch.isInterrupted],
    ['watchdogFailing', watch.isWatchdogFailing],
    ['saveFailing', watch.isSaveFailing],
  ] as const;
  const fault = faults.find(([, isPresent]) => isPresent)?.[0];
  if (watch.state === 'off' || fault === undefined) {
    return null;
  }
  const action = { label: t('common.openSettings'), onPress: () => openSettings('location') };
  return (
    <Notice
      tone="warning"
      isAnnounced
      message={t(`anchor.notice.${fault}`)}
      action={fault === 'permissionLost' ? action : undefined}
    />
  );
}
