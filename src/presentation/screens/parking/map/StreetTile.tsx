import { memo } from 'react';
import { G, Path, type FillRule } from 'react-native-svg';
import type { MapColors } from '../../../constants/mapColors';
import { TILE_SIZE } from './mapCamera';
import { STREET_MAP, useMapColors, type LayerName } from './streetMap';

const REFERENCE_ZOOM = 16;
// Less than 2, so that roads stay visible when far and do not cover their buildings when close.
const WIDTH_GROWTH_PER_ZOOM = 1.7;

interface LayerStyle {
  layer: LayerName;
  fill?: keyof MapColors;
  fillRule?: FillRule;
  stroke?: keyof MapColors;
  /** In points, at `REFERENCE_ZOOM`. */
  width?: number;
  /** In points, added to `width` at every zoom. */
  fixedWidth?: number;
}

/** In painting order. */
const LAYER_STYLES: LayerStyle[] = [
  { layer: 'sea', fill: 'water', fillRule: 'evenodd' },
  { layer: 'squares', fill: 'square' },
  { layer: 'parks', fill: 'park' },
  { layer: 'water', fill: 'water' },
  { layer: 'rivers', stroke: 'water', width: 2 },
  { layer: 'paths', stroke: 'path', width: 1.2 },
  { layer: 'railways', stroke: 'railway', width: 0.8 },
  { layer: 'serviceRoads', stroke: 'road', width: 2.6 },
  { layer: 'buildings', fill: 'building', stroke: 'buildingOutline', fixedWidth: 0.7 },
  { layer: 'minorRoads', stroke: 'roadCasing', width: 7, fixedWidth: 1.6 },
  { layer: 'majorRoads', stroke: 'majorRoadCasing', width: 10, fixedWidth: 1.6 },
  { layer: 'minorRoads', stroke: 'road', width: 7 },
  { layer: 'majorRoads', stroke: 'majorRoad', width: 10 },
];

export interface TileAddress {
  zoom: number;
  x: number;
  y: number;
}

/** Draws one tile's streets. Beyond the closest bundled zoom, it magnifies a part of the enclosing tile. */
export const StreetTile = memo(({ zoom, x, y }: TileAddress) => {
  const colors = useMapColors();
  const sourceZoom = Math.min(zoom, STREET_MAP.maxZoom);
  const magnification = 2 ** (zoom - sourceZoom);
  const paths = STREET_MAP.tiles[`${sourceZoom}/${Math.floor(x / magnification)}/${Math.floor(y / magnification)}`];
  const scale = (TILE_SIZE * magnification) / STREET_MAP.extent;
  const offset = [x, y].map(index => -(index % magnification) * TILE_SIZE).join(' ');
  const widthScale = WIDTH_GROWTH_PER_ZOOM ** (zoom - REFERENCE_ZOOM);

  return (
    <G transform={`translate(${offset}) scale(${scale})`} strokeLinecap="round" strokeLinejoin="round">
      {LAYER_STYLES.map(({ layer, fill, fillRule, stroke, width = 0, fixedWidth = 0 }, index) =>
        paths?.[layer] ? (
          <Path
            key={index}
            d={paths[layer]}
            fill={fill ? colors[fill] : 'none'}
            fillRule={fillRule}
            stroke={stroke && colors[stroke]}
            strokeWidth={(width * widthScale + fixedWidth) / scale}
          />
        ) : null,
      )}
    </G>
  );
});
