import { type Ref, useImperativeHandle, useRef } from 'react';

import type { MapCamera } from '../../services/MapView';

const INSTANT = { durationMs: 0 };

/**
 * Exposes `camera` through `cameraRef`. Both native maps throw or ignore a move until they are
 * ready, so earlier moves wait for the returned function and then run without animation.
 */
export function useDeferredCamera(cameraRef: Ref<MapCamera> | undefined, camera: MapCamera) {
  const latestCamera = useRef(camera);
  latestCamera.current = camera;
  /** Null once the map is ready. */
  const pendingMoves = useRef<(() => void)[] | null>([]);

  useImperativeHandle(cameraRef, (): MapCamera => {
    function runMove<Motion>(move: (motion: Motion | typeof INSTANT) => void, motion: Motion) {
      if (pendingMoves.current === null) {
        move(motion);
      } else {
        pendingMoves.current.push(() => move(INSTANT));
      }
    }
    return {
      moveTo: (target, motion) =>
        runMove((actual) => latestCamera.current.moveTo(target, actual), motion),
      fitBounds: (bounds, motion) =>
        runMove((actual) => latestCamera.current.fitBounds(bounds, actual), motion),
    };
  }, []);

  return function releaseCamera(): void {
    const moves = pendingMoves.current ?? [];
    pendingMoves.current = null;
    moves.forEach((move) => move());
  };
}
