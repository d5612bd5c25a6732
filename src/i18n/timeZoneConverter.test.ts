import { createTimeZoneConverter } from './timeZoneConverter';

it.each([
  ['America/Chicago', '2026-01-15', '00:00', '2026-01-15T06:00:00.000Z'],
  ['America/Chicago', '2026-03-08', '03:00', '2026-03-08T08:00:00.000Z'],
  ['Asia/Kathmandu', '2026-06-02', '09:30', '2026-06-02T03:45:00.000Z'],
  ['Pacific/Auckland', '2026-09-27', '09:00', '2026-09-26T20:00:00.000Z'],
])('converts %s %s %s to %s', (timeZone, date, time, expected) => {
  expect(createTimeZoneConverter(timeZone).toInstant(date, time)).toBe(expected);
});

const chicago = createTimeZoneConverter('America/Chicago');

it('moves a time that daylight saving skips forward by an hour', () => {
  expect(chicago.toInstant('2026-03-08', '02:30')).toBe('2026-03-08T08:30:00.000Z');
});

it('takes the first of a time that occurs twice', () => {
  expect(chicago.toInstant('2026-11-01', '01:30')).toBe('2026-11-01T06:30:00.000Z');
});

it('writes the hour after midnight as 00', () => {
  expect(chicago.toLocalTime(new Date('2026-01-15T06:05:00Z'))).toBe('00:05');
});
