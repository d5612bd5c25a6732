import Big from 'big.js';
import type { EstimateLine } from './estimates.ts';
import { getServiceTerms, type Service } from './services.ts';

/**
 * Returns `lines` after the vehicle's size changes from `fromSizeId` to `toSizeId`. A line at the
 * old size's price takes the new size's price. Custom lines and overridden prices stay.
 */
export function repriceLines(
  lines: readonly EstimateLine[],
  services: ReadonlyMap<string, Service>,
  { fromSizeId, toSizeId }: { fromSizeId: string | null; toSizeId: string | null },
): EstimateLine[] {
  return lines.map((line) => {
    const service = line.serviceItemId ? services.get(line.serviceItemId) : undefined;
    if (!service) return line;
    const isOverridden = !new Big(line.unitPrice).eq(getServiceTerms(service, fromSizeId).price);
    return isOverridden ? line : { ...line, unitPrice: getServiceTerms(service, toSizeId).price };
  });
}
