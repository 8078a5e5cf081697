import { useEffect, useMemo, useState } from 'react';
import { Animated, Easing, PanResponder } from 'react-native';

import { useReducedMotion } from './useReducedMotion';

const ENTRY_OFFSET = 160;
const DURATION_MS = 220;
const DRAG_START_DISTANCE = 8;
const DRAG_CLOSE_DISTANCE = 80;

function animateToRest(offset: Animated.Value, durationMs: number): void {
  Animated.timing(offset, {
    toValue: 0,
    duration: durationMs,
    easing: Easing.out(Easing.cubic),
    useNativeDriver: true,
  }).start();
}

/** Slides a sheet in, and lets a downward drag on its header close it. */
export function useSheetMotion(onClose: () => void) {
  const durationMs = useReducedMotion() ? 0 : DURATION_MS;
  const [offset] = useState(() => new Animated.Value(ENTRY_OFFSET));
  useEffect(() => animateToRest(offset, durationMs), [offset, durationMs]);

  const { panHandlers } = useMemo(
    () =>
      PanResponder.create({
        onStartShouldSetPanResponder: () => true,
        onMoveShouldSetPanResponder: (_event, { dy }) => dy > DRAG_START_DISTANCE,
        onPanResponderMove: (_event, { dy }) => offset.setValue(Math.max(0, dy)),
        onPanResponderRelease: (_event, { dy }) =>
          dy > DRAG_CLOSE_DISTANCE ? onClose() : animateToRest(offset, durationMs),
        onPanResponderTerminate: () => animateToRest(offset, durationMs),
      }),
    [offset, durationMs, onClose],
  );
  return { offset, panHandlers };
}
