import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { TRANSITION_DURATION_MS } from '../../constants/layout';

const MAX_ZOOM_SCALE = 5;
const DOUBLE_TAP_ZOOM_SCALE = 2.5;

function clampOffset(offset: number, size: number, scale: number): number {
  'worklet';
  const maxOffset = (size * (scale - 1)) / 2;
  return clamp(offset, -maxOffset, maxOffset);
}

/** Fills its parent. Pinch or double-tap to zoom, and drag to move the zoomed picture. */
export function ZoomableView({ children }: PropsWithChildren) {
  const size = useSharedValue({ width: 0, height: 0 });
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  const pinchGesture = usePinchGesture({
    onUpdate: event => scale.set(clamp(scale.get() * event.scaleChange, 1, MAX_ZOOM_SCALE)),
  });
  const panGesture = usePanGesture({
    onUpdate: event => {
      offsetX.set(clampOffset(offsetX.get() + event.changeX, size.get().width, scale.get()));
      offsetY.set(clampOffset(offsetY.get() + event.changeY, size.get().height, scale.get()));
    },
  });
  const doubleTapGesture = useTapGesture({
    numberOfTaps: 2,
    onActivate: () =>
      scale.set(withTiming(scale.get() > 1 ? 1 : DOUBLE_TAP_ZOOM_SCALE, { duration: TRANSITION_DURATION_MS })),
  });
  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: clampOffset(offsetX.get(), size.get().width, scale.get()) },
      { translateY: clampOffset(offsetY.get(), size.get().height, scale.get()) },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={useSimultaneousGestures(pinchGesture, panGesture, doubleTapGesture)}>
      <View
        collapsable={false}
        style={StyleSheet.absoluteFill}
        onLayout={({ nativeEvent: { layout } }) => size.set({ width: layout.width, height: layout.height })}
      >
        <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}
