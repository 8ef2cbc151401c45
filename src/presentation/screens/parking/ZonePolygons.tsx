import { Polygon } from 'react-native-svg';
import { hasOverlap } from '../../../domain/geo';
import type { MapZone } from '../../../domain/parking';
import { usePalette } from '../../providers/PaletteContext';
import { getWorldSize, TILE_SIZE } from './map/mapCamera';
import type { TileAddress } from './map/StreetTile';
import { ZONE_TONES } from './zoneAppearance';

const STROKE_WIDTH = 1.5;
const SELECTED_STROKE_WIDTH = 3;

interface ZonePolygonsProps {
  tile: TileAddress;
  zones: MapZone[];
  selectedZoneId?: string;
}

/** Draws the zones that reach into `tile`. */
export function ZonePolygons({ tile, zones, selectedZoneId }: ZonePolygonsProps) {
  const { tones } = usePalette();
  const worldSize = getWorldSize(tile.zoom);
  const [left, top] = [tile.x * TILE_SIZE, tile.y * TILE_SIZE];
  const tileBounds = {
    left: (left - SELECTED_STROKE_WIDTH) / worldSize,
    top: (top - SELECTED_STROKE_WIDTH) / worldSize,
    right: (left + TILE_SIZE + SELECTED_STROKE_WIDTH) / worldSize,
    bottom: (top + TILE_SIZE + SELECTED_STROKE_WIDTH) / worldSize,
  };

  return zones
    .filter(zone => hasOverlap(zone.bounds, tileBounds))
    .map(zone => (
      <Polygon
        key={zone.id}
        points={zone.vertices.map(({ x, y }) => `${x * worldSize - left},${y * worldSize - top}`).join(' ')}
        fill={tones[ZONE_TONES[zone.status]].text}
        fillOpacity={0.3}
        stroke={tones[ZONE_TONES[zone.status]].text}
        strokeWidth={zone.id === selectedZoneId ? SELECTED_STROKE_WIDTH : STROKE_WIDTH}
        strokeLinejoin="round"
      />
    ));
}
