import { useNavigation } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import type { LatLon } from '../../../contracts/common';
import { getBoundsCenter } from '../../geo/bounds';
import type { MapContentProps } from '../../services/MapView';
import { LakeMap } from '../chart/LakeMap';
import { usePack } from '../content-pack/usePack';
import type { CameraController } from './cameraController';
import type { MapModal } from './MapModals';
import { listMarkers } from './markers';
import { resolveMapPress } from './resolveMapPress';
import { useCameraRequests } from './useCameraRequests';
import { useMapOverlays } from './useMapOverlays';
import { useOpenPlace } from './useOpenPlace';
import { usePlaces } from './usePlaces';
import { useSearchedBan } from './useSearchedBan';

const INITIAL_ZOOM = 9.5;

interface MarkerMapProps {
  cameraController: CameraController;
  padding: MapContentProps['padding'];
  onOpenModal(modal: MapModal): void;
}

/** The lake with its markers and overlays, and what touching them does. */
export function MarkerMap({ cameraController, padding, onOpenModal }: MarkerMapProps) {
  const navigation = useNavigation();
  const openPlace = useOpenPlace();
  const { lake } = usePack().content;
  const [initialCamera] = useState({ center: getBoundsCenter(lake.bounds), zoom: INITIAL_ZOOM });
  const markerWindow = useStore(cameraController, (state) => state.markerWindow);
  const places = usePlaces();
  const markers = useMemo(
    () => (markerWindow === null ? [] : listMarkers(places, markerWindow)),
    [places, markerWindow],
  );
  const overlays = useMapOverlays();
  const searchedBan = useSearchedBan();
  useEffect(() => cameraController.handlePaddingChange(), [cameraController, padding]);
  useCameraRequests(cameraController, places);

  function handlePress(position: LatLon): void {
    const { zoom } = cameraController.getState().region ?? initialCamera;
    const action = resolveMapPress(position, zoom, markers);
    switch (action.kind) {
      case 'open_place':
        return openPlace(action.place);
      case 'expand_cluster':
        return cameraController.showPosition(action.camera);
      case 'list_places':
        return onOpenModal({ kind: 'places', places: action.places });
      case 'show_zones':
        return onOpenModal({ kind: 'zones', position });
    }
  }

  return (
    <LakeMap
      cameraRef={cameraController.setCamera}
      initialCamera={initialCamera}
      padding={padding}
      markers={markers}
      overlays={overlays}
      searchedBan={searchedBan}
      onPress={handlePress}
      onLongPress={(position) => navigation.navigate('PointEditor', { position })}
      onGestureStart={cameraController.handleGestureStart}
      onRegionChange={cameraController.handleRegionChange}
    />
  );
}
