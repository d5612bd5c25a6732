import { getRegionSettings } from './regionSettings';

jest.mock('expo-localization', () => ({
  getLocales: jest.fn(),
  getCalendars: () => [{ timeZone: 'Europe/London', uses24hourClock: true }],
}));

const { getLocales } = jest.requireMock('expo-localization');

it.each([
  ['us', 'oz'],
  ['uk', 'ml'],
  ['metric', 'ml'],
])('maps the measurement system %s to %s', (measurementSystem, expectedUnitSystem) => {
  getLocales.mockReturnValue([{ languageTag: 'en', currencyCode: 'GBP', measurementSystem }]);

  expect(getRegionSettings().unitSystem).toBe(expectedUnitSystem);
});
