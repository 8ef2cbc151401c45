import GeoJsonTileIndex from 'geojson-vt';

export const MIN_ZOOM = 12;
export const MAX_ZOOM = 16;
export const TILE_EXTENT = 4096;
// Wider than half of the widest road, so that a road just outside a tile still paints its edge.
const TILE_BUFFER = 160;
const SIMPLIFICATION_TOLERANCE = 6;
const POLYGON_TYPE = 3;

const isOneOf = (value, values) => values.split(' ').includes(value);

/** A feature belongs to the first layer that matches its tags. */
const LAYERS = [
  { name: 'sea', isArea: true, matches: tags => tags.place === 'sea' },
  { name: 'buildings', isArea: true, minZoom: 15, matches: tags => tags.building && tags.building !== 'roof' },
  {
    name: 'water',
    isArea: true,
    matches: tags => isOneOf(tags.natural, 'water bay') || isOneOf(tags.landuse, 'basin pond reservoir'),
  },
  {
    name: 'parks',
    isArea: true,
    matches: tags =>
      isOneOf(tags.leisure, 'park garden pitch playground') ||
      isOneOf(tags.landuse, 'grass forest meadow cemetery') ||
      isOneOf(tags.natural, 'wood scrub heath'),
  },
  {
    name: 'squares',
    isArea: true,
    minZoom: 14,
    matches: tags =>
      tags.place === 'square' ||
      (tags.highway === 'pedestrian' && (tags.area === 'yes' || tags.type === 'multipolygon')),
  },
  { name: 'rivers', matches: tags => isOneOf(tags.waterway, 'river canal stream') },
  { name: 'railways', matches: tags => tags.railway === 'rail' },
  { name: 'majorRoads', matches: tags => /^(motorway|trunk|primary|secondary)(_link)?$/.test(tags.highway) },
  {
    name: 'minorRoads',
    minZoom: 13,
    matches: tags => isOneOf(tags.highway, 'tertiary tertiary_link residential unclassified living_street pedestrian'),
  },
  { name: 'serviceRoads', minZoom: 15, matches: tags => tags.highway === 'service' },
  {
    name: 'paths',
    minZoom: 16,
    matches: tags => isOneOf(tags.highway, 'footway path') && !isOneOf(tags.footway, 'sidewalk crossing'),
  },
];

/** Projects a GeoJSON position to Web Mercator, in which the world spans 0 to 1 on both axes. */
export function projectPosition([lon, lat]) {
  return [lon / 360 + 0.5, 0.5 - Math.atanh(Math.sin((lat * Math.PI) / 180)) / (2 * Math.PI)];
}

export function findLayer({ geometry, tags }) {
  const isUnderground = tags.tunnel === 'yes' || tags.location === 'underground' || tags.indoor === 'yes';
  const layer = LAYERS.find(({ matches }) => matches(tags));
  const hasLayerGeometry = layer?.isArea ? geometry.type !== 'Point' : geometry.type === 'LineString';
  return hasLayerGeometry && !isUnderground ? layer : undefined;
}

/** An area whose first node lies outside the extract arrives as an open line. */
function closeArea(geometry) {
  const { type, coordinates } = geometry;
  return type === 'LineString' ? { type: 'Polygon', coordinates: [[...coordinates, coordinates[0]]] } : geometry;
}

function formatPath(points, isClosed) {
  const steps = points.slice(1).map(([x, y], index) => `${x - points[index][0]} ${y - points[index][1]}`);
  return steps.length ? `M${points[0].join(' ')}l${steps.join(' ').replaceAll(' -', '-')}${isClosed ? 'z' : ''}` : '';
}

function formatTile(tileFeatures, zoom) {
  const pathByLayer = {};
  for (const { type, geometry, tags: layer } of tileFeatures) {
    if (zoom >= (layer.minZoom ?? MIN_ZOOM)) {
      const path = geometry.map(points => formatPath(points, type === POLYGON_TYPE)).join('');
      pathByLayer[layer.name] = (pathByLayer[layer.name] ?? '') + path;
    }
  }
  return pathByLayer;
}

/** Returns the tiles that cover `bounds`, keyed `zoom/x/y`. A tile holds one SVG path for each of its layers. */
export function buildTiles(features, bounds) {
  const layerFeatures = features.flatMap(feature => {
    const layer = findLayer(feature);
    const geometry = layer?.isArea ? closeArea(feature.geometry) : feature.geometry;
    return layer ? [{ type: 'Feature', geometry, properties: layer }] : [];
  });
  const tileIndex = new GeoJsonTileIndex(
    { type: 'FeatureCollection', features: layerFeatures },
    { maxZoom: MAX_ZOOM, extent: TILE_EXTENT, buffer: TILE_BUFFER, tolerance: SIMPLIFICATION_TOLERANCE },
  );

  const tiles = {};
  for (let zoom = MIN_ZOOM; zoom <= MAX_ZOOM; zoom++) {
    const tileCount = 2 ** zoom;
    for (let x = Math.floor(bounds.left * tileCount); x < bounds.right * tileCount; x++) {
      for (let y = Math.floor(bounds.top * tileCount); y < bounds.bottom * tileCount; y++) {
        tiles[`${zoom}/${x}/${y}`] = formatTile(tileIndex.getTile(zoom, x, y)?.features ?? [], zoom);
      }
    }
  }
  return tiles;
}
