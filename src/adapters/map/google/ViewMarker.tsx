import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { type MapMarkerProps, Marker } from 'react-native-maps';

import type { LatLon } from '../../../../contracts/common';
import { toLatLng } from './conversions';

const CENTER = { x: 0.5, y: 0.5 };

interface ViewMarkerProps extends Omit<MapMarkerProps, 'coordinate'> {
  position: LatLon;
  children: ReactNode;
}

/** Google draws `children` into a bitmap once. To change them, give the marker a new key. */
export function ViewMarker({ position, children, ...markerProps }: ViewMarkerProps) {
  const [isLaidOut, setIsLaidOut] = useState(false);
  return (
    <Marker
      coordinate={toLatLng(position)}
      anchor={CENTER}
      tracksViewChanges={!isLaidOut}
      {...markerProps}
    >
      <View collapsable={false} onLayout={() => setIsLaidOut(true)}>
        {children}
      </View>
    </Marker>
  );
}
