import { getCurrencyOptions, getTimeZoneOptions } from './regionOptions';

it('offers only currencies that the server accepts', () => {
  const acceptedCodes = Intl.supportedValuesOf('currency');

  expect(getCurrencyOptions('USD').filter(({ value }) => !acceptedCodes.includes(value))).toEqual(
    [],
  );
});

it('lists the current currency first and once', () => {
  const codes = getCurrencyOptions('EUR').map(({ value }) => value);

  expect(codes.lastIndexOf('EUR')).toBe(0);
});

it('offers a current time zone that the list lacks', () => {
  expect(getTimeZoneOptions('America/Boise')[0]).toEqual({
    value: 'America/Boise',
    label: 'Boise',
  });
});
