// OpenStreetMap has no sea polygons, only coastlines that run with the water on their right.

const SIDE_COUNT = 4;

/** Returns the coastline's connected runs of nodes. A run ends where the extract lacks the next node. */
function listCoastlines(elements) {
  const nodesById = new Map(elements.filter(({ type }) => type === 'node').map(node => [node.id, node]));
  const nextByNode = new Map();
  for (const way of elements.filter(({ type, tags }) => type === 'way' && tags?.natural === 'coastline')) {
    const nodes = way.nodes.map(id => nodesById.get(id));
    nodes.forEach((node, index) => node && nodes[index + 1] && nextByNode.set(node, nodes[index + 1]));
  }

  const continuedNodes = new Set(nextByNode.values());
  const openStarts = [...nextByNode.keys()].filter(node => !continuedNodes.has(node));
  // After the open runs, only the closed rings of islands remain.
  return [...openStarts, ...nextByNode.keys()].flatMap(start => {
    const run = [start];
    while (nextByNode.has(run.at(-1))) {
      run.push(nextByNode.get(run.at(-1)));
      nextByNode.delete(run.at(-2));
    }
    return run.length > 1 ? [{ isClosed: start === run.at(-1), points: run.map(({ lon, lat }) => [lon, lat]) }] : [];
  });
}

/** Returns the nearest position on the border of `bounds`: 0 to 4, clockwise from the north-western corner. */
function toBorderPosition([lon, lat], { minlon, minlat, maxlon, maxlat }) {
  const x = Math.min(Math.max((lon - minlon) / (maxlon - minlon), 0), 1);
  const y = Math.min(Math.max((maxlat - lat) / (maxlat - minlat), 0), 1);
  const sideDistances = [y, 1 - x, 1 - y, x];
  return [x, 1 + y, 3 - x, 4 - y][sideDistances.indexOf(Math.min(...sideDistances))];
}

function fromBorderPosition(position, { minlon, minlat, maxlon, maxlat }) {
  const side = Math.floor(position) % SIDE_COUNT;
  const fraction = position % 1;
  const x = [fraction, 1, 1 - fraction, 0][side];
  const y = [0, fraction, 1, 1 - fraction][side];
  return [minlon + x * (maxlon - minlon), maxlat - y * (maxlat - minlat)];
}

/** Follows a coastline to the border, the border clockwise to the next coastline, and so on until the ring closes. */
function traceSeaRing(firstCoastline, unusedCoastlines, bounds) {
  const ring = [];
  let coastline = firstCoastline;
  do {
    const exit = toBorderPosition(coastline.points.at(-1), bounds);
    const getGap = ({ points }) => (toBorderPosition(points[0], bounds) - exit + SIDE_COUNT) % SIDE_COUNT;
    const [nextCoastline] = [...unusedCoastlines].sort((first, second) => getGap(first) - getGap(second));
    const entry = exit + getGap(nextCoastline);
    const corners = Array.from({ length: Math.floor(entry) - Math.floor(exit) }, (_, i) => Math.floor(exit) + i + 1);
    ring.push(...coastline.points, ...[exit, ...corners, entry].map(position => fromBorderPosition(position, bounds)));
    unusedCoastlines.delete(nextCoastline);
    coastline = nextCoastline;
  } while (coastline !== firstCoastline);
  return [...ring, ring[0]];
}

/** Returns the sea within the extract as one feature, whose rings are filled by the even-odd rule. */
export function buildSeaFeatures({ elements, bounds }) {
  const coastlines = listCoastlines(elements);
  const unusedCoastlines = new Set(coastlines.filter(({ isClosed }) => !isClosed));
  const seaRings = [];
  for (const coastline of unusedCoastlines) {
    seaRings.push(traceSeaRing(coastline, unusedCoastlines, bounds));
  }
  const islandRings = coastlines.filter(({ isClosed }) => isClosed).map(({ points }) => points);
  const geometry = { type: 'MultiPolygon', coordinates: [...seaRings, ...islandRings].map(ring => [ring]) };
  return seaRings.length > 0 ? [{ geometry, tags: { place: 'sea' } }] : [];
}
