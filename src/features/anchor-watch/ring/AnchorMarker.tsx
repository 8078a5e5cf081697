import Anchor from 'lucide-react-native/icons/anchor';
import { useRef } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';

import { Icon } from '../../../ui/Icon';
import type { ColorName } from '../../../ui/theme/colors';
import { TOUCH_TARGET } from '../../../ui/theme/metrics';
import { useTheme } from '../../../ui/theme/useTheme';
import type { Point } from './projection';

export const MARKER_SIZE = 38;
const MIN_DRAG_DISTANCE = 6;

interface AnchorMarkerProps {
  offset: Point;
  scale: number;
  color: ColorName;
  isDraggable: boolean;
  /** Called with null when the drag ends. */
  onDrag(offset: Point | null): void;
  onDrop(offset: Point): void;
}

export function AnchorMarker(props: AnchorMarkerProps) {
  const { offset, scale, color, isDraggable, onDrag, onDrop } = props;
  const { colors } = useTheme();
  const touchStart = useRef<Point>({ x: 0, y: 0 });

  function getDragOffset({ nativeEvent }: GestureResponderEvent): Point {
    const { x, y } = touchStart.current;
    return { x: nativeEvent.pageX - x, y: nativeEvent.pageY - y };
  }

  function startDrag({ nativeEvent }: GestureResponderEvent): void {
    touchStart.current = { x: nativeEvent.pageX, y: nativeEvent.pageY };
  }

  function endDrag(event: GestureResponderEvent): void {
    const dragOffset = getDragOffset(event);
    onDrag(null);
    if (Math.hypot(dragOffset.x, dragOffset.y) >= MIN_DRAG_DISTANCE) {
      onDrop(dragOffset);
    }
  }

  return (
    <View
      testID="anchor-marker"
      onStartShouldSetResponder={() => isDraggable}
      onResponderTerminationRequest={() => false}
      onResponderGrant={startDrag}
      onResponderMove={(event) => onDrag(getDragOffset(event))}
      onResponderRelease={endDrag}
      onResponderTerminate={() => onDrag(null)}
      style={[styles.target, { transform: [{ translateX: offset.x }, { translateY: offset.y }] }]}
    >
      <View
        style={[
          styles.marker,
          { borderColor: colors[color], backgroundColor: colors.surface, transform: [{ scale }] },
        ]}
      >
        <Icon glyph={Anchor} size={20} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  target: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: MARKER_SIZE / 2,
    borderWidth: 2,
  },
});
