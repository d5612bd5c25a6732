import { useMemo } from 'react';
import type { EstimateLine } from '@domain/estimates';
import { useReplica } from '@/hooks/useReplica';
import { calculateEstimateCosts, type EstimateCosts } from './estimateCosts.model';

export function useEstimateCosts(
  lines: readonly EstimateLine[],
  sizeId: string | null,
): EstimateCosts {
  const services = useReplica((replica) => replica.services);
  const sops = useReplica((replica) => replica.sops);
  const products = useReplica((replica) => replica.products);
  return useMemo(
    () => calculateEstimateCosts(lines, sizeId, { services, sops, products }),
    [lines, sizeId, services, sops, products],
  );
}
