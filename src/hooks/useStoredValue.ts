import { useCallback, useMemo } from 'react';
import { useStore } from 'zustand';
import { parseStoredValue, type StoredValue } from '@/storage/storedValues';
import { useRuntime } from './useRuntime';

/** Reads and writes a value on this phone. `storedValue` must be a constant or memoized. */
export function useStoredValue<Value>(
  storedValue: StoredValue<Value>,
): [Value, (value: Value) => Promise<void>] {
  const { values } = useRuntime();
  const json = useStore(values.store, (jsonByKey) => jsonByKey[storedValue.key]);
  return [
    useMemo(() => parseStoredValue(storedValue, json), [storedValue, json]),
    useCallback((value) => values.setValue(storedValue, value), [values, storedValue]),
  ];
}
