import { useMemo } from 'react';
import { useActiveRecords } from '@/hooks/useReplica';
import { createClientEntries, type ClientEntry } from './clientList.model';

export function useClientEntries(): ClientEntry[] {
  const clients = useActiveRecords('clients');
  const vehicles = useActiveRecords('vehicles');
  return useMemo(() => createClientEntries(clients, vehicles), [clients, vehicles]);
}
