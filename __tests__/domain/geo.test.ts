import { getDistanceMeters, projectPoint } from '../../src/domain/geo';

test('measures Moscow to Saint Petersburg as 634 km', () => {
  const distanceMeters = getDistanceMeters({ lat: 55.7539, lon: 37.6208 }, { lat: 59.939, lon: 30.3158 });

  expect(Math.floor(distanceMeters / 1000)).toBe(634);
});

test('projects the north-eastern limit of Web Mercator to the top right corner', () => {
  expect(projectPoint({ lat: 85.051129, lon: 180 })).toEqual({ x: 1, y: expect.closeTo(0, 6) });
});
