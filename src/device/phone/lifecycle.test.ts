import { AppState } from 'react-native';
import { createLifecycleAdapter } from './lifecycle';

const NetInfo = jest.requireMock('@react-native-community/netinfo');

it("turns off NetInfo's reachability probe", () => {
  createLifecycleAdapter();

  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

it.each([
  [true, true],
  [false, false],
  [null, true],
])('reports isConnected %s as %s', (isConnected, expectedValue) => {
  const listener = jest.fn();
  createLifecycleAdapter().subscribeToConnection(listener);

  NetInfo.addEventListener.mock.lastCall[0]({ isConnected });

  expect(listener).toHaveBeenLastCalledWith(expectedValue);
});

it('reports the current foreground state, then each change', () => {
  const listener = jest.fn();
  createLifecycleAdapter().subscribeToForeground(listener);

  jest.mocked(AppState.addEventListener).mock.lastCall?.[1]('background');

  expect(listener.mock.calls).toEqual([[true], [false]]);
});

it('reads the network state again when the app returns to the foreground', () => {
  createLifecycleAdapter();

  jest.mocked(AppState.addEventListener).mock.lastCall?.[1]('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
