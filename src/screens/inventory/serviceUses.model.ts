import Big from 'big.js';
import { sumDecimals, toQuantityString } from '@domain/decimal';
import { calculateConcentrateAmount } from '@domain/dilution';
import { calculateAvailableQty } from '@domain/stock';
import type { Product, Service } from '@/backend/types';

export interface ServiceUse {
  service: Service;
  concentratePerJob: string;
  /** How many more jobs the available stock covers. Null when a job takes none of the product. */
  coveredJobCount: number | null;
}

/** Returns the services whose recipe has `product`, by name. */
export function listServiceUses(product: Product, services: readonly Service[]): ServiceUse[] {
  const availableQty = calculateAvailableQty(product);
  return services
    .flatMap((service) => {
      const amounts = service.recipeLines
        .filter((line) => line.productId === product.id)
        .map((line) => calculateConcentrateAmount(line.rtuAmount, line.dilutionN));
      if (amounts.length === 0) return [];
      const concentratePerJob = toQuantityString(sumDecimals(amounts));
      const coveredJobCount =
        concentratePerJob === '0'
          ? null
          : Math.max(availableQty.div(concentratePerJob).round(0, Big.roundDown).toNumber(), 0);
      return { service, concentratePerJob, coveredJobCount };
    })
    .sort((a, b) => a.service.name.localeCompare(b.service.name));
}
