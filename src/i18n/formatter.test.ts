import { createFormatter } from './formatter';

const settings = {
  locale: 'en-US',
  currency: 'USD',
  unitSystem: 'oz',
  timeZone: 'America/Chicago',
  uses24HourClock: false,
};
const format = createFormatter(settings);
const now = new Date('2027-01-12T03:00:00Z');

describe('numbers', () => {
  it.each([
    ['money', '1.005', '$1.01'],
    ['money', '-0.001', '$0.00'],
    ['money', '999999999.99', '$999,999,999.99'],
    ['unitCost', '0.01775', '$0.0178'],
    ['unitCost', '0.000046', '< $0.0001'],
    ['unitCost', '0', '$0.0000'],
    ['decimal', '2.500', '2.5'],
    ['percent', '42.55', '42.6%'],
    ['percent', null, '—'],
    ['ratio', '10.000', '1:10'],
    ['ratio', '0', 'Neat'],
    ['duration', 45, '45 min'],
    ['duration', 120, '2 h'],
    ['duration', 90, '1 h 30 min'],
  ])('formats %s %p as %s', (method, value, expected) => {
    expect(format[method](value)).toBe(expected);
  });

  it('rounds money to the minor unit of the currency', () => {
    expect(createFormatter({ ...settings, currency: 'JPY' }).money('1250.5')).toBe('¥1,251');
  });

  it('finds a currency symbol that follows the amount', () => {
    expect(createFormatter({ ...settings, locale: 'de-DE', currency: 'EUR' }).currencySymbol).toBe(
      '€',
    );
  });

  it('converts a quantity to the unit system of the shop', () => {
    expect(format.quantity('1000', 'ml')).toBe('33.81 oz');
  });

  it.each([
    ['9999', '9,999 ml'],
    ['10000', '10 L'],
    ['-355178.09', '-355.18 L'],
  ])('formats %s ml as %s in a metric shop', (amount, expected) => {
    expect(createFormatter({ ...settings, unitSystem: 'ml' }).quantity(amount, 'ml')).toBe(
      expected,
    );
  });

  it('does not convert a count', () => {
    expect(format.quantity('12', 'each')).toBe('12 each');
  });
});

describe('dates', () => {
  it('shows an instant in the time zone of the shop', () => {
    expect(format.dateTime(now)).toBe('Jan 11, 2027, 9:00 PM');
  });

  it('does not shift a calendar date', () => {
    expect(format.date('2027-03-01')).toBe('Mar 1, 2027');
  });

  it('follows the 24-hour clock setting', () => {
    expect(createFormatter({ ...settings, uses24HourClock: true }).time('00:05')).toBe('00:05');
  });

  it.each([
    ['2027-01-11T15:00:00Z', 'Today'],
    ['2027-01-12', 'Tomorrow'],
    ['2027-01-10', 'Yesterday'],
    ['2027-01-14', 'Thu, Jan 14'],
    ['2026-12-30', 'Wed, Dec 30, 2026'],
  ])('names the day of %s as %s', (value, expected) => {
    expect(format.relativeDay(value, now)).toBe(expected);
  });

  it.each([
    ['2027-01-12T03:02:00Z', 'Just now'],
    ['2027-01-12T02:55:00Z', '5 min ago'],
    ['2027-01-12T02:00:00Z', '1 hour ago'],
    ['2027-01-10T02:00:00Z', '2 days ago'],
    ['2027-01-01T18:00:00Z', 'Jan 1, 2027'],
  ])('gives the age of %s as %s', (instant, expected) => {
    expect(format.timeAgo(instant, now)).toBe(expected);
  });

  it.each([
    ['2027-03-13', '2027-03-13T15:30:00.000Z'],
    ['2027-03-14', '2027-03-14T14:30:00.000Z'],
  ])('converts 09:30 on %s with the UTC offset of that day', (date, expected) => {
    expect(format.toInstant(date, '09:30')).toBe(expected);
  });
});
