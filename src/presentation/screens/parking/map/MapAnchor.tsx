import type { PropsWithChildren } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import type { MapPoint } from '../../../../domain/geo';
import { getWorldSize, type MapCamera } from './mapCamera';

interface MapAnchorProps {
  camera: SharedValue<MapCamera>;
  point: MapPoint;
  /** Negative margins choose which part of the children sits on `point`. */
  style: StyleProp<ViewStyle>;
}

/** Keeps its children on a point of the map, at a constant size. */
export function MapAnchor({ camera, point: { x, y }, style, children }: PropsWithChildren<MapAnchorProps>) {
  const positionStyle = useAnimatedStyle(() => {
    const center = camera.get();
    const worldSize = getWorldSize(center.zoom);
    return { transform: [{ translateX: (x - center.x) * worldSize }, { translateY: (y - center.y) * worldSize }] };
  });
  return <Animated.View style={[styles.anchor, style, positionStyle]}>{children}</Animated.View>;
}

const styles = StyleSheet.create({ anchor: { position: 'absolute', left: '50%', top: '50%' } });
