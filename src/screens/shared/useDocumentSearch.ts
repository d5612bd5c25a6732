import { useMemo } from 'react';
import { getVehicleTitle } from '@domain/vehicles';
import { createSearchIndex } from '@/components/list/searchIndex';
import { useSearch } from '@/components/list/useSearch';
import { useReplica } from '@/hooks/useReplica';

/** Matches the estimates or invoices of any of `vehicleIds`, and the one that has `number`. */
export interface DocumentSearch {
  vehicleIds: readonly string[];
  number: number | null;
}

/** Returns the number in a query such as "42" or "#42". */
function parseDocumentNumber(query: string): number | null {
  const digits = /^\s*#?(\d{1,9})\s*$/.exec(query)?.[1];
  return digits ? Number(digits) : null;
}

/**
 * Turns `query` into criteria for SQLite, or null when it is blank. A vehicle matches by its owner's
 * name, its title or its plate, even after it was deleted.
 */
export function useDocumentSearch(query: string): DocumentSearch | null {
  const clients = useReplica((replica) => replica.clients);
  const vehicles = useReplica((replica) => replica.vehicles);
  const index = useMemo(
    () =>
      createSearchIndex([...vehicles.values()], (vehicle) => {
        const clientName = clients.get(vehicle.clientId)?.name ?? '';
        return `${clientName} ${getVehicleTitle(vehicle)} ${vehicle.plate ?? ''}`;
      }),
    [clients, vehicles],
  );
  const matches = useSearch(index, query);

  return useMemo(() => {
    if (query.trim() === '') return null;
    return { vehicleIds: matches.map(({ id }) => id), number: parseDocumentNumber(query) };
  }, [query, matches]);
}
