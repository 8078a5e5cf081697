import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useTranslation } from 'react-i18next';

import { OverboardBanner } from '../emergency/OverboardBanner';
import { ZoneBanner } from '../zones/ZoneBanner';
import { NoticeBanner } from './NoticeBanner';
import { PermissionBanner } from './PermissionBanner';
import type { BannerKind } from './selectBanner';

export function MapBanner({ kind, onShowLake }: { kind: BannerKind; onShowLake(): void }) {
  const { t } = useTranslation();
  switch (kind) {
    case 'zone':
      return <ZoneBanner />;
    case 'overboard':
      return <OverboardBanner />;
    case 'permission':
      return <PermissionBanner />;
    case 'coverage':
      return (
        <NoticeBanner
          tone="neutral"
          icon={MapPinOff}
          title={t('map.outsideCoverage')}
          action={{ label: t('map.showLake'), onPress: onShowLake }}
        />
      );
  }
}
