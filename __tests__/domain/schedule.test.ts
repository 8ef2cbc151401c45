import { getDaySegments, MINUTES_PER_DAY } from '../../src/domain/schedule';

const SUNDAY_NIGHT_BLOCK = { startMinute: 7 * MINUTES_PER_DAY - 60, endMinute: 7 * MINUTES_PER_DAY + 420 };

test.each([
  [7, [{ startMinute: 1380, endMinute: 1440 }]],
  [1, [{ startMinute: 0, endMinute: 420 }]],
  [2, []],
])('gives weekday %i its part of a block that runs past Sunday', (weekday, expectedSegments) => {
  expect(getDaySegments([SUNDAY_NIGHT_BLOCK], weekday)).toEqual(expectedSegments);
});

test('gives the next day no part of a block that ends at midnight', () => {
  expect(getDaySegments([{ startMinute: 1260, endMinute: MINUTES_PER_DAY }], 2)).toEqual([]);
});
