import { useCallback, useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useReplica, useSyncState } from '@/hooks/useReplica';
import { useToday } from '@/hooks/useToday';
import type { JobHistory } from '@/screens/billing/history/storedJobs';
import { useJobHistoryQuery } from '@/screens/billing/history/useJobHistoryQuery';
import { getBookedKeys, getDueVehicles, type DueVehicle } from './due/dueVehicles.model';
import { listLastServices } from './due/lastServices';

/** Returns the vehicles that are due, upcoming or lapsed, in that order; undefined while loading. */
export function useDueVehicles(): DueVehicle[] | undefined {
  const today = useToday();
  const isLoaded = useSyncState((state) => state.isLoaded);
  const services = useReplica((replica) => replica.services);
  const vehicles = useReplica((replica) => replica.vehicles);
  const clients = useReplica((replica) => replica.clients);
  const bookedKeys = useReplica(useShallow(getBookedKeys));

  const lastServices = useJobHistoryQuery(
    useCallback(
      (history: JobHistory) => {
        const repeatingServices = [...services.values()].filter(
          (service) => service.repeatIntervalDays,
        );
        return listLastServices(
          history,
          repeatingServices.map((service) => service.id),
        );
      },
      [services],
    ),
  );

  return useMemo(
    () =>
      lastServices && isLoaded
        ? getDueVehicles(lastServices, { services, vehicles, clients }, bookedKeys, today)
        : undefined,
    [lastServices, isLoaded, services, vehicles, clients, bookedKeys, today],
  );
}
