import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Rect } from 'react-native-svg';
import type { MapBounds } from '../../../../domain/geo';
import { getWorldSize, TILE_SIZE } from './mapCamera';
import { useMapColors } from './streetMap';
import { StreetTile, type TileAddress } from './StreetTile';
import type { MapView } from './useMapCamera';

// Each tile overlaps the next by a point, which hides the seams at fractional scales.
const DRAWN_TILE_SIZE = TILE_SIZE + 1;

interface TileLayerProps {
  view: MapView;
  /** Returns SVG elements to draw over a tile's streets, in points from its corner. */
  renderOverlay(tile: TileAddress): ReactNode;
}

function listTiles({ left, top, right, bottom }: MapBounds, zoom: number): TileAddress[] {
  const tileCount = 2 ** zoom;
  const tiles = [];
  for (let y = Math.floor(top * tileCount); y < bottom * tileCount; y++) {
    for (let x = Math.floor(left * tileCount); x < right * tileCount; x++) {
      tiles.push({ zoom, x, y });
    }
  }
  return tiles;
}

/** The visible tiles of the nearest whole zoom. */
export function TileLayer(props: TileLayerProps) {
  const tileZoom = Math.round(props.view.zoom);
  return <TileGrid key={tileZoom} tileZoom={tileZoom} {...props} />;
}

function TileGrid({ view: { camera, bounds }, tileZoom, renderOverlay }: TileLayerProps & { tileZoom: number }) {
  const colors = useMapColors();
  const tiles = listTiles(bounds, tileZoom);
  // Native layout uses 32-bit floats, which cannot hold offsets from the corner of the world.
  const [origin] = useState(tiles[0]);
  const cameraStyle = useAnimatedStyle(() => {
    const { x, y, zoom } = camera.get();
    return {
      transform: [
        { scale: 2 ** (zoom - tileZoom) },
        { translateX: origin.x * TILE_SIZE - x * getWorldSize(tileZoom) },
        { translateY: origin.y * TILE_SIZE - y * getWorldSize(tileZoom) },
      ],
    };
  });

  return (
    <Animated.View aria-hidden style={[styles.grid, cameraStyle]}>
      {tiles.map(tile => {
        const offset = { marginLeft: (tile.x - origin.x) * TILE_SIZE, marginTop: (tile.y - origin.y) * TILE_SIZE };
        return (
          <View key={`${tile.x}/${tile.y}`} style={[styles.tile, offset]}>
            <Svg width={DRAWN_TILE_SIZE} height={DRAWN_TILE_SIZE}>
              <Rect width={DRAWN_TILE_SIZE} height={DRAWN_TILE_SIZE} fill={colors.land} />
              <StreetTile {...tile} />
              {renderOverlay(tile)}
            </Svg>
          </View>
        );
      })}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  grid: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  tile: { position: 'absolute', left: '50%', top: '50%', width: DRAWN_TILE_SIZE, height: DRAWN_TILE_SIZE },
});
