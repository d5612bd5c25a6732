import { Platform } from 'react-native';
import { createLocationAdapter } from './location';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  getCurrentPositionAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));
jest.mock('./buildSettings', () => ({ isServiceConfigured: jest.fn() }));
jest.mock('./MapView', () => ({ MapView: 'MapView' }));

const library = jest.requireMock('expo-location');
const { isServiceConfigured } = jest.requireMock('./buildSettings');
const { getCurrentLocation } = createLocationAdapter();

beforeEach(() => library.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true }));

it('returns the coordinates', async () => {
  library.getCurrentPositionAsync.mockResolvedValue({ coords: { latitude: 30, longitude: -97 } });

  expect(await getCurrentLocation()).toEqual({ status: 'success', value: { lat: 30, lng: -97 } });
});

it('reports a denied permission', async () => {
  library.requestForegroundPermissionsAsync.mockResolvedValue({
    granted: false,
    canAskAgain: false,
  });

  expect(await getCurrentLocation()).toEqual({ status: 'denied', canAskAgain: false });
});

it('throws when location services are off', async () => {
  library.getCurrentPositionAsync.mockRejectedValue(new Error('Location services are disabled'));

  await expect(getCurrentLocation()).rejects.toThrow('disabled');
});

it('times out when no position arrives', async () => {
  library.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));

  const result = Promise.all([getCurrentLocation(), jest.advanceTimersByTimeAsync(20_000)]);

  await expect(result).rejects.toThrow('No position arrived within 20000 ms.');
});

it('offers a map without a Google Maps key on iOS only', () => {
  isServiceConfigured.mockReturnValue(false);

  expect(createLocationAdapter().MapView).toBe(Platform.select({ ios: 'MapView', android: null }));
});

it('offers a map with a Google Maps key', () => {
  isServiceConfigured.mockReturnValue(true);

  expect(createLocationAdapter().MapView).toBe('MapView');
});
