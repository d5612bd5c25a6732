import Big from 'big.js';
import { useMembership } from '@/hooks/useMembership';
import { useActiveRecords, useSyncState } from '@/hooks/useReplica';
import { useStorageQuery } from '@/hooks/useStorageQuery';
import type { Storage } from '@/storage/storage';

export type SetupStepId = 'name' | 'products' | 'stock' | 'services' | 'clients' | 'estimates';

export interface SetupStep {
  id: SetupStepId;
  isDone: boolean;
}

async function selectHasSentEstimate(storage: Storage): Promise<boolean> {
  const rows = await storage.query(
    "SELECT 1 FROM records WHERE collection = 'estimates' AND status <> 'draft' LIMIT 1",
  );
  return rows.length > 0;
}

/** Returns null until the shop's records are on the phone, so that no step shows as open in error. */
export function useSetupSteps(): SetupStep[] | null {
  const { shop } = useMembership();
  const isComplete = useSyncState(({ isLoaded, download }) => isLoaded && download === null);
  const products = useActiveRecords('products');
  const services = useActiveRecords('services');
  const clients = useActiveRecords('clients');
  const estimates = useActiveRecords('estimates');
  const hasStoredSentEstimate = useStorageQuery(selectHasSentEstimate);
  if (!isComplete || hasStoredSentEstimate === undefined) return null;

  const hasSentEstimate =
    hasStoredSentEstimate || estimates.some(({ status }) => status !== 'draft');
  // The starter kit's products have no stock, so all of them are low until they are counted.
  const needsCount =
    products.length > 0 && products.every(({ qtyOnHand }) => new Big(qtyOnHand).lte(0));
  const steps: SetupStep[] = [
    needsCount ? { id: 'stock', isDone: false } : { id: 'products', isDone: products.length > 0 },
    { id: 'services', isDone: services.length > 0 },
    { id: 'clients', isDone: clients.length > 0 },
    { id: 'estimates', isDone: hasSentEstimate },
  ];
  return shop.needsNameReview ? [{ id: 'name', isDone: false }, ...steps] : steps;
}
