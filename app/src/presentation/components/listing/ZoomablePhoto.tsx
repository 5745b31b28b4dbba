import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { Photo } from '../common/Photo';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const MAX_TAP_DISTANCE = 20;
const MIN_SWIPE_DISTANCE = 60;

export interface DisplayedPhoto {
  id: string;
  url: string | undefined;
  thumbhash?: string;
}

interface ZoomablePhotoProps {
  photo: DisplayedPhoto;
  label: string;
  /** Called after a horizontal swipe while not zoomed: 1 is forwards and -1 is backwards. */
  onSwipe: (direction: number) => void;
}

/** Fills its parent. A pinch or a double tap zooms, and a drag pans. */
export function ZoomablePhoto({ photo, label, onSwipe }: ZoomablePhotoProps): ReactElement {
  const { width, height } = useSafeAreaFrame();
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  const setClampedOffset = (x: number, y: number): void => {
    'worklet';
    const overflowRatio = (scale.get() - 1) / 2;
    offsetX.set(clamp(x, -width * overflowRatio, width * overflowRatio));
    offsetY.set(clamp(y, -height * overflowRatio, height * overflowRatio));
  };

  const pinch = usePinchGesture({
    onUpdate: event => {
      scale.set(clamp(scale.get() * event.scaleChange, 1, MAX_SCALE));
      setClampedOffset(offsetX.get(), offsetY.get());
    },
  });
  const pan = usePanGesture({
    averageTouches: true,
    onUpdate: event => {
      if (scale.get() > 1) {
        setClampedOffset(offsetX.get() + event.changeX, offsetY.get() + event.changeY);
      } else {
        offsetX.set(offsetX.get() + event.changeX);
      }
    },
    onDeactivate: () => {
      if (scale.get() > 1) {
        return;
      }
      if (Math.abs(offsetX.get()) > MIN_SWIPE_DISTANCE) {
        scheduleOnRN(onSwipe, -Math.sign(offsetX.get()));
      }
      offsetX.set(withTiming(0));
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: MAX_TAP_DISTANCE,
    onActivate: event => {
      const nextScale = scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE;
      scale.set(withTiming(nextScale));
      offsetX.set(withTiming((width / 2 - event.x) * (nextScale - 1)));
      offsetY.set(withTiming((height / 2 - event.y) * (nextScale - 1)));
    },
  });
  const gesture = useSimultaneousGestures(pinch, pan, doubleTap);

  const transformStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <Animated.View style={[StyleSheet.absoluteFill, transformStyle]}>
          <Photo
            uri={photo.url}
            thumbhash={photo.thumbhash}
            label={label}
            fit="contain"
            style={StyleSheet.absoluteFill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
