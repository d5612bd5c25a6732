import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import type { LifecycleAdapter } from '../adapters';

export function createLifecycleAdapter(): LifecycleAdapter {
  // NetInfo would poll a third-party host. The sync loop finds out whether our server answers.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  // iOS reports no network change to an app in the background.
  AppState.addEventListener('change', (state) => {
    if (state === 'active') NetInfo.refresh().catch(console.warn);
  });

  return {
    subscribeToConnection(listener) {
      // An unknown state (null) counts as connected, so that a request is still attempted.
      return NetInfo.addEventListener((state) => listener(state.isConnected !== false));
    },
    subscribeToForeground(listener) {
      listener(AppState.currentState !== 'background');
      const subscription = AppState.addEventListener('change', (state) =>
        listener(state !== 'background'),
      );
      return () => subscription.remove();
    },
  };
}
