const EARTH_RADIUS_METERS = 6_371_000;
const RADIANS_PER_DEGREE = Math.PI / 180;

export interface GeoPoint {
  lat: number;
  lon: number;
}

/** A Web Mercator position: the world spans 0 to 1 from west to east, and from north to south. */
export interface MapPoint {
  x: number;
  y: number;
}

export interface MapBounds {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export type WithDistance<Item> = Item & { distanceMeters: number | null };

/** The haversine distance. */
export function getDistanceMeters(from: GeoPoint, to: GeoPoint): number {
  const latitudeTerm = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2;
  const longitudeTerm = Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2) ** 2;
  const longitudeWeight = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.sqrt(latitudeTerm + longitudeWeight * longitudeTerm));
}

/** Sorts nearest first. Without `origin`, the order is kept and every distance is null. */
export function sortByDistance<Item extends GeoPoint>(items: Item[], origin: GeoPoint | null): WithDistance<Item>[] {
  if (!origin) {
    return items.map(item => ({ ...item, distanceMeters: null }));
  }
  return items
    .map(item => ({ ...item, distanceMeters: getDistanceMeters(origin, item) }))
    .sort((first, second) => first.distanceMeters - second.distanceMeters);
}

export function projectPoint({ lat, lon }: GeoPoint): MapPoint {
  return { x: lon / 360 + 0.5, y: 0.5 - Math.atanh(Math.sin(lat * RADIANS_PER_DEGREE)) / (2 * Math.PI) };
}

export function getBounds(points: MapPoint[], padding = 0): MapBounds {
  const xValues = points.map(point => point.x);
  const yValues = points.map(point => point.y);
  return {
    left: Math.min(...xValues) - padding,
    top: Math.min(...yValues) - padding,
    right: Math.max(...xValues) + padding,
    bottom: Math.max(...yValues) + padding,
  };
}

export function getBoundsCenter({ left, top, right, bottom }: MapBounds): MapPoint {
  return { x: (left + right) / 2, y: (top + bottom) / 2 };
}

export function containsPoint({ left, top, right, bottom }: MapBounds, { x, y }: MapPoint): boolean {
  return x >= left && x <= right && y >= top && y <= bottom;
}

export function hasOverlap(first: MapBounds, second: MapBounds): boolean {
  return (
    first.left <= second.right && second.left <= first.right && first.top <= second.bottom && second.top <= first.bottom
  );
}
