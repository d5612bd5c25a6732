import type { ShopScope } from '../../context.ts';
import { getRow } from '../../db/records.ts';
import { getLocalDate } from '../../domain/dates.ts';
import { formatDate, formatTotal } from '../../formats.ts';
import type { PdfFile } from '../../pdf/pdfContent.ts';
import { renderPdf } from '../../pdf/renderPdf.ts';
import { clients, type ClientRow } from '../clients/tables.ts';
import type { ShopRow } from '../shops/tables.ts';
import { vehicles, type VehicleRow } from '../vehicles/tables.ts';
import { estimates, type EstimateRow } from './tables.ts';

/** The records that the email, the PDF and the client's page show. None holds a cost. */
export interface EstimateDocument {
  shop: ShopRow;
  estimate: EstimateRow;
  client: ClientRow;
  vehicle: VehicleRow;
}

export async function loadEstimateDocument(
  scope: ShopScope,
  id: string,
): Promise<EstimateDocument> {
  const estimate = await getRow(scope, estimates, id);
  return {
    shop: scope.shop,
    estimate,
    client: await getRow(scope, clients, estimate.clientId),
    vehicle: await getRow(scope, vehicles, estimate.vehicleId),
  };
}

export function renderEstimatePdf(
  { shop, estimate, client, vehicle }: EstimateDocument,
  issuedAt: string,
): Promise<PdfFile> {
  const { number, lines, discount, taxRate, notes } = estimate;
  return renderPdf({
    kind: 'Estimate',
    number,
    shop,
    client,
    vehicle,
    headline: { label: 'Estimated total', value: formatTotal(estimate, shop.currency) },
    dates: [
      { label: 'Issued', value: formatDate(getLocalDate(issuedAt, shop.timeZone)) },
      { label: 'Valid until', value: formatDate(estimate.validUntil) },
    ],
    lines,
    discount,
    taxRate,
    notes,
  });
}

export async function downloadEstimatePdf(scope: ShopScope, id: string): Promise<PdfFile> {
  const document = await loadEstimateDocument(scope, id);
  const { sentAt, updatedAt } = document.estimate;
  return renderEstimatePdf(document, sentAt ?? updatedAt);
}
