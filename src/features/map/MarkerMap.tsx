import { type RouteProp, useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import type { LatLon } from '../../../contracts/common';
import type { DrawerRoutes } from '../../app/routes';
import { getBoundsCenter } from '../../geo/bounds';
import { SPACING, TOUCH_TARGET } from '../../ui/theme/metrics';
import { LakeMap } from '../chart/LakeMap';
import { usePack } from '../content-pack/usePack';
import type { CameraController } from './cameraController';
import type { MapModal } from './MapModals';
import { resolveMapPress } from './resolveMapPress';
import { useMapLayout } from './useMapLayout';
import { useMapOverlays } from './useMapOverlays';
import { useMarkers } from './useMarkers';
import { useOpenPlace } from './useOpenPlace';

const INITIAL_ZOOM = 9.5;
const TOP_ROW_HEIGHT = TOUCH_TARGET + 2 * SPACING.sm;
/** Without a banner. A constant, so that a banner or a longer rule never shifts the map. */
const BOTTOM_PANEL_HEIGHT = 230;

interface MarkerMapProps {
  cameraController: CameraController;
  onOpenModal(modal: MapModal): void;
}

/** The lake with its markers and overlays, and what touching them does. */
export function MarkerMap({ cameraController, onOpenModal }: MarkerMapProps) {
  const navigation = useNavigation();
  const openPlace = useOpenPlace();
  const focus = useRoute<RouteProp<DrawerRoutes, 'Map'>>().params?.focus;
  const { lake } = usePack().content;
  const [initialCamera] = useState({ center: getBoundsCenter(lake.bounds), zoom: INITIAL_ZOOM });
  const markerWindow = useStore(cameraController, (state) => state.markerWindow);
  const { markers, markerIndex } = useMarkers(markerWindow);
  const overlays = useMapOverlays();
  const insets = useSafeAreaInsets();
  const { panelPlacement, mapLeft } = useMapLayout();
  const padding = useMemo(
    () => ({
      top: insets.top + TOP_ROW_HEIGHT,
      right: insets.right,
      bottom: insets.bottom + (panelPlacement === 'bottom' ? BOTTOM_PANEL_HEIGHT : 0),
      left: mapLeft,
    }),
    [insets, panelPlacement, mapLeft],
  );

  const showFocus = useEffectEvent((center: LatLon) =>
    cameraController.showPosition({ center, zoom: markerIndex.getFocusZoom(center) }),
  );
  // Each request is a new object, so the same position can be shown twice.
  useEffect(() => focus && showFocus(focus), [focus]);

  function handlePress(position: LatLon): void {
    const { zoom } = cameraController.getState().region ?? initialCamera;
    const action = resolveMapPress(position, zoom, markers, markerIndex);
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
      onPress={handlePress}
      onLongPress={(position) => navigation.navigate('PointEditor', { position })}
      onGestureStart={cameraController.handleGestureStart}
      onRegionChange={cameraController.handleRegionChange}
    />
  );
}
