import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { View } from 'react-native';

import { useRuntime } from '../../app/useRuntime';
import { findNearest } from '../../geo/findNearest';
import { createThemedStyles } from '../../ui/theme/useTheme';
import { usePack } from '../content-pack/usePack';
import { getLakePosition, getReliableLakePosition } from './getLakePosition';
import { keepScreenAwakeUnderWay } from './keepScreenAwakeUnderWay';
import { MapControls } from './MapControls';
import { MapFooter } from './MapFooter';
import { type MapModal, MapModals } from './MapModals';
import { MapPanel } from './MapPanel';
import { MapToolbar } from './MapToolbar';
import { MarkerMap } from './MarkerMap';
import { PanelActions } from './PanelActions';
import { PanelFrame } from './PanelFrame';
import { StatusBarScrim } from './StatusBarScrim';
import { useCameraController } from './useCameraController';
import { useMapPadding } from './useMapPadding';

export default function MapScreen() {
  const styles = useStyles();
  const runtime = useRuntime();
  const navigation = useNavigation();
  const { ports } = usePack().content;
  const cameraController = useCameraController();
  const { padding, handleControlsLayout, handlePanelLayout } = useMapPadding();
  const [modal, setModal] = useState<MapModal | null>(null);

  // The map stays mounted under every other screen.
  useEffect(() => keepScreenAwakeUnderWay(runtime.positionTracker, runtime.services), [runtime]);

  function centerMap(): void {
    const position = getLakePosition(runtime);
    if (position === null) {
      cameraController.showLake();
    } else {
      cameraController.followVessel(position);
    }
  }

  function goToNearestPort(): void {
    const position = getReliableLakePosition(runtime);
    const port = position && findNearest(position, ports);
    if (port === null) {
      setModal({ kind: 'position_unknown' });
    } else {
      runtime.goToStore.setDestination(port);
    }
  }

  function addPoint(): void {
    const { followMode, region } = cameraController.getState();
    const position =
      (followMode === 'on' ? getReliableLakePosition(runtime) : null) ?? region?.center;
    if (position !== undefined) {
      navigation.navigate('PointEditor', { position: { lat: position.lat, lon: position.lon } });
    }
  }

  return (
    <View style={styles.screen}>
      <MarkerMap cameraController={cameraController} padding={padding} onOpenModal={setModal} />
      <StatusBarScrim />
      <MapControls
        toolbar={<MapToolbar onGoToNearestPort={goToNearestPort} onAddPoint={addPoint} />}
        onZoom={cameraController.changeZoom}
        onLayout={handleControlsLayout}
      />
      <PanelFrame
        onPanelLayout={handlePanelLayout}
        footer={<MapFooter cameraController={cameraController} />}
        panel={
          <MapPanel onShowLake={cameraController.showLake}>
            <PanelActions
              cameraController={cameraController}
              onOpenLayers={() => setModal({ kind: 'layers' })}
              onCenter={centerMap}
            />
          </MapPanel>
        }
      />
      {modal !== null && <MapModals modal={modal} onClose={() => setModal(null)} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.land },
}));
