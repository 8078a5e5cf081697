import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../ui/Notice';
import { useBackendStatus } from '../online/useBackendStatus';

/** Explains why values are missing or not current. Renders nothing while they are. */
export function ConditionsNotice({ query }: { query: UseQueryResult }) {
  const { t } = useTranslation();
  const backendStatus = useBackendStatus();
  const hasValues = query.data !== undefined;
  if (backendStatus === 'absent') {
    return <Notice tone="neutral" icon={CloudOff} message={t('conditions.noBackend')} />;
  }
  if (backendStatus === 'offline') {
    return (
      <Notice
        tone="neutral"
        icon={CloudOff}
        title={hasValues ? undefined : t('conditions.neverLoaded.title')}
        message={t(hasValues ? 'conditions.offline' : 'conditions.neverLoaded.message')}
      />
    );
  }
  if (query.isError && !query.isFetching) {
    return (
      <Notice
        tone="warning"
        message={t(hasValues ? 'conditions.refreshFailed' : 'conditions.loadFailed')}
        action={{ label: t('common.retry'), onPress: () => void query.refetch() }}
      />
    );
  }
  return hasValues && !query.isError ? null : (
    <Notice tone="neutral" icon={RefreshCw} message={t('conditions.loading')} />
  );
}
