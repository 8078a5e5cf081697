import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from '../../app/useRuntime';
import { useReducedMotion } from '../../ui/useReducedMotion';
import { usePack } from '../content-pack/usePack';
import { type CameraController, createCameraController } from './cameraController';
import { getLakePosition } from './getLakePosition';
import { calculateOverviewBounds } from './viewport';

/** Returns a controller that shows the whole lake until there is a vessel on it to follow. */
export function useCameraController(): CameraController {
  const runtime = useRuntime();
  const { lake } = usePack().content;
  const [controller] = useState(() => createCameraController(calculateOverviewBounds(lake.bounds)));
  const isFocused = useIsFocused();
  const isForeground = useStore(runtime.services.appLifecycle, (state) => state.isForeground);
  const isVisible = isFocused && isForeground;
  const isMotionReduced = useReducedMotion();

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
