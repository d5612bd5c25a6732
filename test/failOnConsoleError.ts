// React reports invalid props, duplicate keys and updates outside `act` only through the console.
let logError: jest.SpyInstance;

beforeEach(() => {
  logError = jest.spyOn(console, 'error');
});

afterEach(() => {
  const errors = logError.mock.calls;
  logError.mockRestore();
  expect(errors).toEqual([]);
});
