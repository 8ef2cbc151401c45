import { clamp } from 'react-native-reanimated';
import type { MapBounds, MapPoint } from '../../../../domain/geo';

export const TILE_SIZE = 256;
const MAX_ZOOM = 19;
// Lets a marker on the edge of the map's area come fully into view.
const EDGE_OVERSCROLL = 24;

export interface MapSize {
  width: number;
  height: number;
}

/** The point at the middle of the map's view. Each step of `zoom` doubles the scale. */
export interface MapCamera extends MapPoint {
  zoom: number;
}

/** Returns the width of the whole world in screen points. */
export function getWorldSize(zoom: number): number {
  'worklet';
  return TILE_SIZE * 2 ** zoom;
}

/** Limits `zoom` to the range in which `area` fills the view. */
export function clampZoom(zoom: number, area: MapBounds, size: MapSize): number {
  'worklet';
  const minWorldSize = Math.max(size.width / (area.right - area.left), size.height / (area.bottom - area.top));
  return clamp(zoom, Math.log2(minWorldSize / TILE_SIZE), MAX_ZOOM);
}

export function clampCamera(camera: MapCamera, area: MapBounds, size: MapSize): MapCamera {
  'worklet';
  const zoom = clampZoom(camera.zoom, area, size);
  const marginX = (size.width / 2 - EDGE_OVERSCROLL) / getWorldSize(zoom);
  const marginY = (size.height / 2 - EDGE_OVERSCROLL) / getWorldSize(zoom);
  return {
    x: clamp(camera.x, area.left + marginX, area.right - marginX),
    y: clamp(camera.y, area.top + marginY, area.bottom - marginY),
    zoom,
  };
}

/** Changes the zoom while the map stays still under `focus`, a point of the view. */
export function zoomAroundPoint(camera: MapCamera, zoom: number, focus: MapPoint, size: MapSize): MapCamera {
  'worklet';
  const shift = 1 / getWorldSize(camera.zoom) - 1 / getWorldSize(zoom);
  return {
    x: camera.x + (focus.x - size.width / 2) * shift,
    y: camera.y + (focus.y - size.height / 2) * shift,
    zoom,
  };
}

export function getVisibleBounds({ x, y, zoom }: MapCamera, size: MapSize, margin: number): MapBounds {
  const halfWidth = (size.width / 2 + margin) / getWorldSize(zoom);
  const halfHeight = (size.height / 2 + margin) / getWorldSize(zoom);
  return { left: x - halfWidth, top: y - halfHeight, right: x + halfWidth, bottom: y + halfHeight };
}
