import { useIsFocused } from '@react-navigation/native';
import { useEffect, useLayoutEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from '../../app/useRuntime';
import { useReducedMotion } from '../../ui/useReducedMotion';
import { usePack } from '../content-pack/usePack';
import { type CameraController, createCameraController } from './cameraController';
import { getLakePosition } from './getLakePosition';
import { useMapLayout } from './useMapLayout';
import { calculateOverviewBounds } from './viewport';

/** Returns a controller that shows the whole lake until there is a vessel on it to follow. */
export function useCameraController(): CameraController {
  const runtime = useRuntime();
  const { lake } = usePack().content;
  const hasFloatingPanel = useMapLayout().panelPlacement === 'floating';
  const overviewBounds = calculateOverviewBounds(lake.bounds, hasFloatingPanel);
  const [controller] = useState(() => createCameraController(overviewBounds));
  const isFocused = useIsFocused();
  const isForeground = useStore(runtime.services.appLifecycle, (state) => state.isForeground);
  const isVisible = isFocused && isForeground;
  const isMotionReduced = useReducedMotion();

  // Before the effects of the map, which repeat the latest move for a new layout.
  useLayoutEffect(() => controller.setLakeBounds(overviewBounds));
  useEffect(
    () => controller.setDisplay({ isVisible, isMotionReduced }),
    [controller, isVisible, isMotionReduced],
  );
  useEffect(() => {
    function followFix(): void {
      // A poor fix can lie kilometres off.
      if (runtime.positionTracker.getState().quality === 'good') {
        controller.handleVesselChange(getLakePosition(runtime));
      }
    }
    followFix();
    return runtime.positionTracker.subscribe(followFix);
  }, [runtime, controller]);
  return controller;
}
