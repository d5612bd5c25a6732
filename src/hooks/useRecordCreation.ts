import { useEffect, useEffectEvent, useState } from 'react';
import { useDevice } from '@/device/DeviceContext';
import type { Collection, RecordOf } from '@/sync/replica';
import { useRecord } from './useReplica';

/**
 * Returns a function that reserves the id of a record that another screen will create.
 * `onCreate` runs once, when that record is in the replica.
 */
export function useRecordCreation<Name extends Collection>(
  collection: Name,
  onCreate: (record: RecordOf<Name>) => void,
): () => string {
  const { createId } = useDevice();
  const [reservedId, setReservedId] = useState<string>();
  const record = useRecord(collection, reservedId);
  const createdId = record?.id;
  const reportRecord = useEffectEvent(() => record && onCreate(record));

  useEffect(() => {
    reportRecord();
  }, [createdId]);

  return () => {
    const id = createId();
    setReservedId(id);
    return id;
  };
}
