import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from '../../app/useRuntime';
import { useReducedMotion } from '../../ui/useReducedMotion';
import { type CameraController, createCameraController } from './cameraController';
import { startCameraUpdates } from './startCameraUpdates';

export function useCameraController(): CameraController {
  const runtime = useRuntime();
  const [controller] = useState(createCameraController);
  const isFocused = useIsFocused();
  const isForeground = useStore(runtime.services.appLifecycle, (state) => state.isForeground);
  const isVisible = isFocused && isForeground;
  const isMotionReduced = useReducedMotion();

  useEffect(
    () => controller.setDisplay({ isVisible, isMotionReduced }),
    [controller, isVisible, isMotionReduced],
  );
  useEffect(() => startCameraUpdates(runtime, controller), [runtime, controller]);
  return controller;
}
