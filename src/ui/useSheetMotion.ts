import { useEffect, useRef, useState } from 'react';
import { Animated, Easing, type GestureResponderEvent, type ViewProps } from 'react-native';

import { useReducedMotion } from './useReducedMotion';

const ENTRY_OFFSET = 160;
const DURATION_MS = 220;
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

  // A `PanResponder` would lose the dragged distance whenever a new `onClose` recreated it.
  const touchStartY = useRef(0);
  const getDragDistance = ({ nativeEvent }: GestureResponderEvent) =>
    Math.max(0, nativeEvent.pageY - touchStartY.current);

  const dragHandlers: ViewProps = {
    onStartShouldSetResponder: () => true,
    onResponderGrant({ nativeEvent }) {
      touchStartY.current = nativeEvent.pageY;
    },
    onResponderMove: (event) => offset.setValue(getDragDistance(event)),
    onResponderRelease: (event) =>
      getDragDistance(event) > DRAG_CLOSE_DISTANCE ? onClose() : animateToRest(offset, durationMs),
    onResponderTerminate: () => animateToRest(offset, durationMs),
  };
  return { offset, dragHandlers };
}
