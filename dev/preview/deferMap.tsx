import { type ComponentType, useEffect, useRef, useState } from 'react';

import type { MapViewProps } from '../../src/services/MapView';

const POLL_INTERVAL_MS = 700;
const PLACEHOLDER_STYLE = { position: 'absolute', inset: 0 } as const;

/**
 * Returns a map that starts only once it has stayed on screen. Without a GPU, the map behind
 * another screen would take most of a screenshot's time.
 */
export function deferMap(MapView: ComponentType<MapViewProps>): ComponentType<MapViewProps> {
  return function DeferredMap(props) {
    const placeholder = useRef<HTMLDivElement>(null);
    const [isStarted, setIsStarted] = useState(false);
    useEffect(() => {
      const interval = setInterval(() => {
        if (placeholder.current?.checkVisibility()) {
          setIsStarted(true);
        }
      }, POLL_INTERVAL_MS);
      return () => clearInterval(interval);
    }, []);
    return isStarted ? (
      <MapView {...props} />
    ) : (
      <div ref={placeholder} data-busy="true" style={PLACEHOLDER_STYLE} />
    );
  };
}
