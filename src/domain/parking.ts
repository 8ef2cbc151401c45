import type { ParkingCountResponse, ParkingZoneResponse } from './api';
import {
  containsPoint,
  getBounds,
  projectPoint,
  sortByDistance,
  type GeoPoint,
  type MapBounds,
  type MapPoint,
  type WithDistance,
} from './geo';
import { MINUTE_MS } from './time';

const MAX_COUNT_AGE_MS = 10 * MINUTE_MS;
const ALMOST_FULL_FREE_FRACTION = 0.15;
// 400 m at the equator, in the units of `MapPoint`.
const MAP_AREA_PADDING = 0.00001;

export type ZoneStatus = 'available' | 'almostFull' | 'full' | 'stale' | 'unknown';

/** A zone's projected polygon. `lat`, `lon` and `center` are the mean of its vertices. */
interface ZoneShape extends ParkingZoneResponse, GeoPoint {
  center: MapPoint;
  vertices: MapPoint[];
  bounds: MapBounds;
}

export type MapZone = WithDistance<ZoneShape & { status: ZoneStatus; ageMs: number | null }>;

export function projectZone(zone: ParkingZoneResponse): ZoneShape {
  const vertices = zone.polygon.map(([lat, lon]) => projectPoint({ lat, lon }));
  const getMean = (axis: 0 | 1) => zone.polygon.reduce((sum, vertex) => sum + vertex[axis], 0) / zone.polygon.length;
  const position = { lat: getMean(0), lon: getMean(1) };
  return { ...zone, ...position, center: projectPoint(position), vertices, bounds: getBounds(vertices) };
}

export function getZoneStatus(free: number | null, capacity: number, ageMs: number | null): ZoneStatus {
  if (free === null || ageMs === null) {
    return 'unknown';
  }
  if (ageMs > MAX_COUNT_AGE_MS) {
    return 'stale';
  }
  if (free === 0) {
    return 'full';
  }
  return free <= Math.ceil(capacity * ALMOST_FULL_FREE_FRACTION) ? 'almostFull' : 'available';
}

function getUpdatedAtMs({ updatedAt }: ParkingCountResponse): number {
  return updatedAt ? Date.parse(updatedAt) : 0;
}

/** Gives each zone its newest count. Sorts by distance from `origin`, or without it by current free spaces. */
export function listMapZones(
  shapes: ZoneShape[],
  counts: ParkingCountResponse[],
  origin: GeoPoint | null,
  nowMs: number,
): MapZone[] {
  const countsById = new Map(counts.map(count => [count.id, count]));
  const zones = shapes.map(shape => {
    const polledCount = countsById.get(shape.id) ?? shape;
    const count = getUpdatedAtMs(polledCount) > getUpdatedAtMs(shape) ? polledCount : shape;
    const ageMs = count.updatedAt ? nowMs - getUpdatedAtMs(count) : null;
    return { ...shape, ...count, ageMs, status: getZoneStatus(count.free, shape.capacity, ageMs) };
  });
  const getCurrentFreeCount = ({ status, free }: (typeof zones)[number]) => (status === 'stale' ? 0 : (free ?? 0));
  zones.sort((first, second) => getCurrentFreeCount(second) - getCurrentFreeCount(first));
  return sortByDistance(zones, origin);
}

/** Returns the area that the map may show: that of its tiles, unless some zones lie outside them. */
export function getMapArea(tileBounds: MapBounds, shapes: ZoneShape[]): MapBounds {
  const centers = shapes.map(shape => shape.center);
  return centers.every(center => containsPoint(tileBounds, center)) ? tileBounds : getBounds(centers, MAP_AREA_PADDING);
}
