import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useFocusedWallTime } from '../../app/useFocusedWallTime';
import { useRuntime } from '../../app/useRuntime';
import { DATE_LOCALES } from '../../i18n/formatDate';
import { useLanguage } from '../../i18n/useLanguage';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { Notice } from '../../ui/Notice';
import type { Fix } from '../position/fix';
import { hasLocationAccess } from '../position/permissionStore';
import { PositionDetails } from './PositionDetails';

function FixAge({ fix, isStale }: { fix: Fix; isStale: boolean }) {
  const { t } = useTranslation();
  const locale = DATE_LOCALES[useLanguage()];
  const { clock } = useRuntime().services;
  const wallTimeMs = useFocusedWallTime(1_000);
  // The monotonic clock can stop while the phone sleeps, so a stale fix takes the larger age.
  const ageMs = Math.max(
    clock.getMonotonicTimeMs() - fix.receivedAtMs,
    isStale ? wallTimeMs - fix.timestampMs : 0,
  );
  const text = t('emergency.position.fixAge', {
    age: formatDistanceStrict(0, ageMs, { locale, addSuffix: true }),
    accuracy: Math.round(fix.accuracyM),
  });
  if (isStale) {
    return <Notice tone="warning" title={t('emergency.position.lastKnown')} message={text} />;
  }
  return (
    <AppText
      variant="caption"
      color={fix.isUsable ? 'textSecondary' : 'warningText'}
      hasTabularDigits
    >
      {text}
    </AppText>
  );
}

function MissingPosition() {
  const { t } = useTranslation();
  const { permissionStore, services } = useRuntime();
  const permission = useStore(permissionStore);
  const action =
    permission.access === 'denied'
      ? {
          label: t('common.openSettings'),
          onPress: () => void services.locationPermissions.openSettings(),
        }
      : {
          label: t('emergency.position.allowLocation'),
          onPress: () => void permissionStore.requestForeground(),
        };
  const hasAccess = hasLocationAccess(permission);
  return (
    <Notice
      tone="warning"
      title={t(hasAccess ? 'emergency.position.waiting' : 'emergency.position.noAccess')}
      message={t('emergency.position.describeSurroundings')}
      action={hasAccess ? undefined : action}
    />
  );
}

export function OwnPositionCard() {
  const { fix, quality } = useStore(useRuntime().positionTracker);
  if (fix === null) {
    return <MissingPosition />;
  }
  // The warning comes first, so that nobody reads out an old position as the current one.
  const isStale = quality === 'stale';
  return (
    <Card>
      {isStale && <FixAge fix={fix} isStale />}
      <PositionDetails position={fix} />
      {!isStale && <FixAge fix={fix} isStale={false} />}
    </Card>
  );
}
