import LocateOff from 'lucide-react-native/icons/locate-off';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useRuntime } from '../../app/useRuntime';
import { NoticeBanner } from './NoticeBanner';

export function PermissionBanner() {
  const { t } = useTranslation();
  const { permissionStore, services } = useRuntime();
  const access = useStore(permissionStore, (state) => state.access);
  if (access === 'precise') {
    return null;
  }

  const openSettings = () => void services.locationPermissions.openSettings();
  const action =
    access === 'undetermined'
      ? { label: t('map.permission.request'), onPress: permissionStore.requestForeground }
      : { label: t('common.openSettings'), onPress: openSettings };
  return (
    <NoticeBanner
      tone="warning"
      icon={LocateOff}
      title={t(`map.permission.${access}.title`)}
      message={t(`map.permission.${access}.message`)}
      action={action}
    />
  );
}
