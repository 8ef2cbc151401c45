import { buildParkingZone } from '../../dev/fixtures/city';
import { containsPoint, getBounds } from '../../src/domain/geo';
import { getMapArea, getZoneStatus, listMapZones, projectZone } from '../../src/domain/parking';
import { MINUTE_MS } from '../../src/domain/time';

const NOW_MS = Date.parse('2027-01-09T12:00:00Z');

function buildShape(name: string, free: number, ageMinutes: number) {
  const updatedAt = new Date(NOW_MS - ageMinutes * MINUTE_MS).toISOString();
  return projectZone({ ...buildParkingZone(name), free, updatedAt });
}

test.each([
  [10, 10 * MINUTE_MS, 'available'],
  [10, 10 * MINUTE_MS + 1, 'stale'],
  [9, 0, 'almostFull'],
  [0, 0, 'full'],
  [null, null, 'unknown'],
])('free=%s of 60 with ageMs=%s is %s', (free, ageMs, expectedStatus) => {
  expect(getZoneStatus(free, 60, ageMs)).toBe(expectedStatus);
});

test.each([
  [1, 7],
  [3, 24],
])('a zone read 2 minutes ago with a polled count %s minutes old shows free=%s', (ageMinutes, expectedFree) => {
  const [zone] = listMapZones([buildShape('A', 24, 2)], [buildShape('A', 7, ageMinutes)], null, NOW_MS);

  expect(zone.free).toBe(expectedFree);
});

test('a stale count does not rank a zone as having the most free spaces', () => {
  const zones = listMapZones([buildShape('Stale', 50, 11), buildShape('Current', 2, 0)], [], null, NOW_MS);

  expect(zones.map(zone => zone.name)).toEqual(['Current', 'Stale']);
});

test('the map area reaches zones that lie outside the bundled tiles', () => {
  const tileBounds = getBounds([buildShape('Inside', 1, 0).center], 0.0001);
  const shape = projectZone(buildParkingZone('Outside', { lat: 55.75, lon: 37.62 }));

  expect(containsPoint(getMapArea(tileBounds, [shape]), shape.center)).toBe(true);
});
