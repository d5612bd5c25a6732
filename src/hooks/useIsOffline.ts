import { useStore } from 'zustand';
import { useRuntime } from './useRuntime';

/** True when the phone has no network, or the API did not answer the last request. */
export function useIsOffline(): boolean {
  const { connection } = useRuntime();
  return useStore(connection, ({ isConnected, isReachable }) => !isConnected || !isReachable);
}
