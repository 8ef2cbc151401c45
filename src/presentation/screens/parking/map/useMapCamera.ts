import { useState } from 'react';
import { usePanGesture, usePinchGesture, useSimultaneousGestures, useTapGesture } from 'react-native-gesture-handler';
import { Easing, useAnimatedReaction, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { MapBounds } from '../../../../domain/geo';
import { SECOND_MS } from '../../../../domain/time';
import {
  clampCamera,
  clampZoom,
  getVisibleBounds,
  getWorldSize,
  zoomAroundPoint,
  type MapCamera,
  type MapSize,
} from './mapCamera';

const MOVE_TIMING = { duration: 250 };
const FLING_TIMING = { duration: 600, easing: Easing.out(Easing.cubic) };
// A cubic ease-out starts at three times its mean speed, so this travel continues the finger's speed.
const FLING_TRAVEL_SECONDS = FLING_TIMING.duration / SECOND_MS / 3;
// React renders again only after the camera has moved this many points or changed its zoom by this step.
const RENDER_DISTANCE = 64;
const RENDER_ZOOM_STEP = 0.25;

export interface MapView {
  /** Changes on every frame, on the UI thread. */
  camera: SharedValue<MapCamera>;
  /** The camera's zoom, rounded down to `RENDER_ZOOM_STEP`. */
  zoom: number;
  /** What is on screen, with a margin. Only this is rendered. */
  bounds: MapBounds;
}

function roundZoomDown(zoom: number): number {
  'worklet';
  return Math.floor(zoom / RENDER_ZOOM_STEP) * RENDER_ZOOM_STEP;
}

/** Pan, fling, pinch and double-tap for a map of `size` that stays within `area`. */
export function useMapCamera(initialCamera: MapCamera, area: MapBounds, size: MapSize, onPanStart: () => void) {
  const [renderedCamera, setRenderedCamera] = useState(() => clampCamera(initialCamera, area, size));
  const camera = useSharedValue(renderedCamera);
  const reportedCamera = useSharedValue(renderedCamera);

  useAnimatedReaction(
    () => camera.get(),
    current => {
      const reported = reportedCamera.get();
      const distance = Math.hypot(current.x - reported.x, current.y - reported.y) * getWorldSize(current.zoom);
      if (distance > RENDER_DISTANCE || roundZoomDown(current.zoom) !== roundZoomDown(reported.zoom)) {
        reportedCamera.set(current);
        scheduleOnRN(setRenderedCamera, current);
      }
    },
  );

  function animateCamera(change: Partial<MapCamera>, timing: { duration: number }) {
    'worklet';
    camera.set(withTiming({ ...clampCamera({ ...camera.get(), ...change }, area, size) }, timing));
  }

  const panGesture = usePanGesture({
    averageTouches: true,
    onActivate: () => scheduleOnRN(onPanStart),
    onUpdate: ({ changeX, changeY }) => {
      const { x, y, zoom } = camera.get();
      const worldSize = getWorldSize(zoom);
      camera.set(clampCamera({ x: x - changeX / worldSize, y: y - changeY / worldSize, zoom }, area, size));
    },
    onDeactivate: ({ velocityX, velocityY }) => {
      const { x, y, zoom } = camera.get();
      const travel = FLING_TRAVEL_SECONDS / getWorldSize(zoom);
      animateCamera({ x: x - velocityX * travel, y: y - velocityY * travel }, FLING_TIMING);
    },
  });
  const pinchGesture = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      const zoom = clampZoom(camera.get().zoom + Math.log2(scaleChange), area, size);
      camera.set(clampCamera(zoomAroundPoint(camera.get(), zoom, { x: focalX, y: focalY }, size), area, size));
    },
  });
  const doubleTapGesture = useTapGesture({
    numberOfTaps: 2,
    maxDistance: 24,
    onActivate: ({ x, y }) => {
      const zoom = clampZoom(camera.get().zoom + 1, area, size);
      animateCamera(zoomAroundPoint(camera.get(), zoom, { x, y }, size), MOVE_TIMING);
    },
  });

  const renderedZoom = roundZoomDown(renderedCamera.zoom);
  const bounds = getVisibleBounds({ ...renderedCamera, zoom: renderedZoom }, size, 2 * RENDER_DISTANCE);
  return {
    view: { camera, zoom: renderedZoom, bounds } satisfies MapView,
    gesture: useSimultaneousGestures(panGesture, pinchGesture, doubleTapGesture),
    moveCamera: (change: Partial<MapCamera>) => animateCamera(change, MOVE_TIMING),
  };
}
