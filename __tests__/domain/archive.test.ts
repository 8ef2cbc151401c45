import { getPositionAtTime, getTimeAtPosition, listArchiveDays } from '../../src/domain/archive';

const SPANS = [
  { positionSeconds: 0, startedAt: '2027-01-06T12:00:00Z', durationSeconds: 60 },
  { positionSeconds: 60, startedAt: '2027-01-06T12:10:00Z', durationSeconds: 60 },
];

test('maps a position after a gap to its wall-clock time', () => {
  expect(getTimeAtPosition(SPANS, 65)).toBe(Date.parse('2027-01-06T12:10:05Z'));
});

test('maps a time inside a gap to the footage after it', () => {
  expect(getPositionAtTime(SPANS, Date.parse('2027-01-06T12:05:00Z'))).toBe(60);
});

test('lists days in the building’s time zone', () => {
  const archiveWindow = { startMs: Date.parse('2027-01-07T22:00:00Z'), endMs: Date.parse('2027-01-09T22:00:00Z') };

  expect(listArchiveDays(archiveWindow, 'Europe/Moscow')).toEqual(['2027-01-08', '2027-01-09', '2027-01-10']);
});
