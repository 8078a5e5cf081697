import { useEffect, useImperativeHandle } from 'react';
import { Text, View } from 'react-native';

const LAKE_BOUNDS = [8.2, 46.85, 8.7, 47.12];

/**
 * Returns a `MapView` that lists its markers as text and records its use. Its root, test ID `map`,
 * carries its props, so `fireEvent(map, 'longPress', position)` reaches the screen.
 */
export function createTestMap() {
  const recording = { cameraMoves: [], renderCount: 0 };

  function TestMap(props) {
    recording.renderCount += 1;
    useImperativeHandle(props.cameraRef, () => ({
      moveTo: (target) => recording.cameraMoves.push(target),
      fitBounds: (bounds) => recording.cameraMoves.push({ bounds }),
    }));
    useEffect(() => {
      props.onLoad?.();
      props.onRegionChange?.({ ...props.initialCamera, bounds: LAKE_BOUNDS });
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
