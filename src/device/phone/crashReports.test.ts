import { createCrashReportsAdapter } from './crashReports';

jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(() => ({ isCrashlyticsCollectionEnabled: true })),
  recordError: jest.fn(),
  setUserId: jest.fn(async () => null),
}));
jest.mock('./buildSettings', () => ({ isServiceConfigured: jest.fn() }));

const library = jest.requireMock('@react-native-firebase/crashlytics');
const { isServiceConfigured } = jest.requireMock('./buildSettings');

function createErrorWithUserContent() {
  const error = new RangeError('Invalid note: Ana parks\n  at 12 Oak Street');
  error.stack = `RangeError: ${error.message}\n    at saveJob (index.bundle:1:20)`;
  return error;
}

beforeEach(() => {
  jest.clearAllMocks();
  isServiceConfigured.mockReturnValue(true);
});

it("records an error's type and frames without its message", () => {
  createCrashReportsAdapter().recordCrash(createErrorWithUserContent());

  expect(library.recordError.mock.lastCall[1]).toMatchObject({
    message: 'RangeError',
    stack: 'RangeError\n    at saveJob (index.bundle:1:20)',
  });
});

it.each([
  ['error', createErrorWithUserContent(), 'RangeError'],
  ['string', 'ana@shop.test', 'A value of type string was thrown.'],
])("redacts an uncaught %s before Firebase's handler", (_type, thrownValue, expectedMessage) => {
  const firebaseHandler = jest.fn();
  jest.spyOn(ErrorUtils, 'getGlobalHandler').mockReturnValue(firebaseHandler);
  const setGlobalHandler = jest.spyOn(ErrorUtils, 'setGlobalHandler');
  createCrashReportsAdapter();

  setGlobalHandler.mock.lastCall?.[0](thrownValue, true);

  expect(firebaseHandler).toHaveBeenCalledWith(new Error(expectedMessage), true);
});

it('clears the user id at sign-out', () => {
  createCrashReportsAdapter().setUserId(null);

  expect(library.setUserId.mock.lastCall[1]).toBe('');
});

it('does not start Firebase when it is not configured', () => {
  isServiceConfigured.mockReturnValue(false);

  createCrashReportsAdapter().setUserId('user-1');

  expect(library.getCrashlytics).not.toHaveBeenCalled();
});
