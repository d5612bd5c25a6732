import type { EstimateLine } from '@domain/estimates';
import { LIMITS } from '@domain/limits';
import { getServiceTerms } from '@domain/services';
import type { Service } from '@/backend/types';

/** Adds `line`, or replaces the line that has its id. */
export function withLine(lines: readonly EstimateLine[], line: EstimateLine): EstimateLine[] {
  if (!lines.some(({ id }) => id === line.id)) return [...lines, line];
  return lines.map((candidate) => (candidate.id === line.id ? line : candidate));
}

/** Adds `service` at its price for `sizeId`. A line that has it at that price gains one instead. */
export function withService(
  lines: readonly EstimateLine[],
  service: Service,
  { sizeId, newLineId }: { sizeId: string | null; newLineId: string },
): EstimateLine[] {
  const { price: unitPrice } = getServiceTerms(service, sizeId);
  const line = lines.find(
    (candidate) =>
      candidate.serviceItemId === service.id &&
      candidate.unitPrice === unitPrice &&
      candidate.qty < LIMITS.lineQty,
  );
  return withLine(
    lines,
    line
      ? { ...line, qty: line.qty + 1 }
      : { id: newLineId, serviceItemId: service.id, description: service.name, qty: 1, unitPrice },
  );
}
