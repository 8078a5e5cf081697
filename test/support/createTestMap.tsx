import { useEffect, useImperativeHandle, useRef } from 'react';
import { Text, View } from 'react-native';

import { calculateMetresPerDp } from '../../src/features/map/mapScale';
import { calculateBounds } from '../../src/features/map/viewport';
import { getBoundsCenter } from '../../src/geo/bounds';
import { calculateDistanceM } from '../../src/geo/sphere';

/** The simulated view is a square of this size. */
const VIEW_SIZE_DP = 400;

export function createRegion(camera) {
  const halfSizeM = (calculateMetresPerDp(camera) * VIEW_SIZE_DP) / 2;
  return { ...camera, bounds: calculateBounds([camera.center], halfSizeM) };
}

function calculateFittingCamera(bounds) {
  const [west, south, east, north] = bounds;
  const center = getBoundsCenter(bounds);
  const diagonalM = calculateDistanceM({ lat: south, lon: west }, { lat: north, lon: east });
  const worldViewSizeM = calculateMetresPerDp({ center, zoom: 0 }) * VIEW_SIZE_DP;
  return { center, zoom: Math.log2(worldViewSizeM / diagonalM) };
}

/**
 * Returns a `MapView` that lists its markers as text and records its use. Its root, test ID `map`,
 * carries its props, so `fireEvent(map, 'longPress', position)` reaches the screen. A camera move
 * ends at once and reports its region.
 */
export function createTestMap() {
  const recording = { cameraMoves: [], region: null, renderCount: 0 };

  function TestMap(props) {
    recording.renderCount += 1;
    const camera = useRef(props.initialCamera);

    function reportCamera(nextCamera) {
      camera.current = nextCamera;
      recording.region = createRegion(nextCamera);
      props.onRegionChange?.(recording.region);
    }

    useImperativeHandle(props.cameraRef, () => ({
      moveTo(target) {
        recording.cameraMoves.push(target);
        reportCamera({ ...camera.current, ...target });
      },
      fitBounds(bounds) {
        recording.cameraMoves.push({ bounds });
        reportCamera(calculateFittingCamera(bounds));
      },
    }));
    useEffect(() => {
      props.onLoad?.();
      reportCamera(props.initialCamera);
      // eslint-disable-next-line react-hooks/exhaustive-deps -- a map loads once
    }, []);

    return (
      <View testID="map" {...props}>
        {props.markers.map(({ key, icon, label }) => (
          <Text key={key} testID={`marker-${icon}`}>
            {label}
          </Text>
        ))}
      </View>
    );
  }

  return { TestMap, recording };
}
