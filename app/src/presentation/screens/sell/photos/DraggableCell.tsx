import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const DRAG_DELAY_MS = 300;
/** A press inside the cell counts as long just before its drag starts. */
export const LONG_PRESS_MS = DRAG_DELAY_MS - 75;
const DRAGGED_SCALE = 1.08;
const TIMING_CONFIG = { duration: 180 };

export interface Point {
  x: number;
  y: number;
}

interface DraggableCellProps {
  size: number;
  /** Where a drag of this cell starts. */
  origin: Point;
  /** Where the cell rests, which differs from `origin` while it makes room for a dragged cell. */
  position: Point;
  onDrag: (position: Point) => void;
  /** `position` is `null` if the system cancelled the drag. */
  onDrop: (position: Point | null) => void;
  children: ReactNode;
}

/** An absolutely positioned square that follows the finger after a long press. */
export function DraggableCell({
  size,
  origin,
  position,
  onDrag,
  onDrop,
  children,
}: DraggableCellProps): ReactElement {
  const dragPosition = useSharedValue<Point | null>(null);
  const { x, y } = position;

  const gesture = usePanGesture({
    activateAfterLongPress: DRAG_DELAY_MS,
    onActivate: () => {
      dragPosition.set(origin);
      scheduleOnRN(onDrag, origin);
    },
    onUpdate: event => {
      const point = { x: origin.x + event.translationX, y: origin.y + event.translationY };
      dragPosition.set(point);
      scheduleOnRN(onDrag, point);
    },
    onDeactivate: event => {
      scheduleOnRN(onDrop, event.canceled ? null : dragPosition.get());
      dragPosition.set(null);
    },
  });

  const animatedStyle = useAnimatedStyle(() => {
    const point = dragPosition.get();
    return {
      zIndex: point ? 1 : 0,
      transform: [
        { translateX: point ? point.x : withTiming(x, TIMING_CONFIG) },
        { translateY: point ? point.y : withTiming(y, TIMING_CONFIG) },
        { scale: withTiming(point ? DRAGGED_SCALE : 1, TIMING_CONFIG) },
      ],
    };
  });

  // The detector goes inside the translated view. On Android its touchable frame follows a child's
  // layout only, so a child that is translated to another cell would receive no touches.
  return (
    <Animated.View style={[styles.cell, { width: size, height: size }, animatedStyle]}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.content}>
          {children}
        </View>
      </GestureDetector>
    </Animated.View>
  );
}

const styles = StyleSheet.create({ cell: { position: 'absolute' }, content: { flex: 1 } });
