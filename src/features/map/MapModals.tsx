import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { LatLon } from '../../../contracts/common';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { LayersSheet } from '../zones/LayersSheet';
import { ZoneSheet } from '../zones/ZoneSheet';
import type { Place } from './places';
import { PlacesSheet } from './PlacesSheet';

export type MapModal =
  | { kind: 'layers' }
  | { kind: 'zones'; position: LatLon }
  | { kind: 'places'; places: Place[] }
  | { kind: 'position_unknown' };

export function MapModals({ modal, onClose }: { modal: MapModal; onClose(): void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function addPoint(position: LatLon): void {
    onClose();
    navigation.navigate('PointEditor', { position });
  }

  function showPorts(): void {
    onClose();
    navigation.navigate('Home', { screen: 'Ports' });
  }

  switch (modal.kind) {
    case 'layers':
      return <LayersSheet onClose={onClose} />;
    case 'zones':
      return (
        <ZoneSheet
          position={modal.position}
          onClose={onClose}
          onAddPoint={() => addPoint(modal.position)}
        />
      );
    case 'places':
      return <PlacesSheet places={modal.places} onClose={onClose} />;
    case 'position_unknown':
      return (
        <Dialog
          title={t('goTo.positionUnknown.title')}
          message={t('goTo.positionUnknown.message')}
          onClose={onClose}
        >
          <Button variant="primary" label={t('goTo.positionUnknown.action')} onPress={showPorts} />
          <Button variant="text" label={t('common.close')} onPress={onClose} />
        </Dialog>
      );
  }
}
