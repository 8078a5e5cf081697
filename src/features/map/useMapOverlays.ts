import { useEffect, useState } from 'react';
import { createStore } from 'zustand/vanilla';

import type { Runtime } from '../../app/runtime';
import { useRuntime } from '../../app/useRuntime';
import type { MapOverlays } from '../../services/MapView';
import type { ReadableStore } from '../../services/ReadableStore';

function readOverlays(runtime: Runtime): MapOverlays {
  const { fix, quality, headingDeg, speedMps, isUnderWay } = runtime.positionTracker.getState();
  const { destination, hasArrived } = runtime.goToStore.getState();
  return {
    vessel: fix && {
      lat: fix.lat,
      lon: fix.lon,
      accuracyM: fix.accuracyM,
      headingDeg: isUnderWay ? headingDeg : null,
      speedMps: isUnderWay ? speedMps : null,
      isStale: quality !== 'good',
    },
    anchorRing: runtime.anchorWatch.getState().ring,
    goToLine: fix && destination && !hasArrived ? { from: fix, to: destination } : null,
    overboardMark: runtime.overboardStore.getState().mark,
  };
}

/** Returns a store of what moves on the map. Its changes do not re-render the caller. */
export function useMapOverlays(): ReadableStore<MapOverlays> {
  const runtime = useRuntime();
  const [overlays] = useState(() => createStore(() => readOverlays(runtime)));
  useEffect(() => {
    const { anchorWatch, goToStore, overboardStore, positionTracker } = runtime;
    const updateOverlays = () => overlays.setState(readOverlays(runtime));
    const subscriptions = [
      ...[positionTracker, goToStore, overboardStore].map((store) =>
        store.subscribe(updateOverlays),
      ),
      // The watch changes with every fix, also all night in the background.
      anchorWatch.subscribe(({ ring }, previous) => ring !== previous.ring && updateOverlays()),
    ];
    updateOverlays();
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [runtime, overlays]);
  return overlays;
}
