import type { MapBounds, MapPoint } from '../../../../domain/geo';
import streetMapJson from '../../../assets/map/streetMap.generated.json';
import { DARK_MAP_COLORS, LIGHT_MAP_COLORS, type MapColors } from '../../../constants/mapColors';
import { useIsDark } from '../../../providers/PaletteContext';

export type LayerName =
  | 'sea'
  | 'parks'
  | 'water'
  | 'squares'
  | 'buildings'
  | 'rivers'
  | 'railways'
  | 'paths'
  | 'serviceRoads'
  | 'minorRoads'
  | 'majorRoads';

export interface MapLabel extends MapPoint {
  text: string;
  kind: 'street' | 'park' | 'landmark';
  angleDegrees: number;
  minZoom: number;
}

/** The output of `npm run build:map`. */
interface StreetMap {
  bounds: MapBounds;
  minZoom: number;
  maxZoom: number;
  /** A tile's side, in the units of its paths. */
  extent: number;
  /** Keyed `zoom/x/y`; each value is an SVG path. */
  tiles: Record<string, Partial<Record<LayerName, string>> | undefined>;
  labels: MapLabel[];
}

export const STREET_MAP = streetMapJson as StreetMap;

export function useMapColors(): MapColors {
  return useIsDark() ? DARK_MAP_COLORS : LIGHT_MAP_COLORS;
}
