import { createPhoneDevice } from './createPhoneDevice';

jest.mock('@dr.pogodin/react-native-fs', () => ({}));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-calendar', () => ({}));
jest.mock('expo-constants', () => ({ expoConfig: { version: '1.2.3' } }));
jest.mock('expo-sqlite', () => ({}));
jest.mock('react-native-maps', () => ({}));
jest.mock('react-native-share', () => ({}));

// Firebase is not mocked: as in a build without it, loading it would throw.
it('starts without Firebase', () => {
  expect(createPhoneDevice().appVersion).toBe('1.2.3');
});
