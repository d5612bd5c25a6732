import type { ShopContext } from '../../context.ts';
import { createNotFoundProblem, getRow } from '../../db/records.ts';
import { writeShop } from '../../db/writeShop.ts';
import { isEstimateClosed } from '../../domain/estimates.ts';
import { calculateLineTotal } from '../../domain/totals.ts';
import { getVehicleTitle } from '../../domain/vehicles.ts';
import { formatDate, formatMoney, formatSubtotalRows, formatTotal } from '../../formats.ts';
import { Problem } from '../../http/problem.ts';
import { sendClientEmail, type ClientMessage } from '../../mail/clientEmail.ts';
import { createEstimateLink } from '../estimatePage/links.ts';
import { loadEstimateDocument, renderEstimatePdf, type EstimateDocument } from './document.ts';
import { assertEstimateOpen, assertNotExpired, getEstimate } from './service.ts';
import { estimates, type EstimateRow } from './tables.ts';
import { saveAsSent } from './transitions.ts';

async function createMessage(
  context: ShopContext,
  document: EstimateDocument,
): Promise<ClientMessage> {
  const { shop, estimate, client, vehicle } = document;
  const lineRows = estimate.lines.map((line) => ({
    label: line.qty === 1 ? line.description : `${line.qty} × ${line.description}`,
    value: formatMoney(calculateLineTotal(line, shop.currency), shop.currency),
  }));
  const totalRow = { label: 'Total', value: formatTotal(estimate, shop.currency) };
  return {
    subject: `Estimate #${estimate.number} from ${shop.name}`,
    heading: `Your estimate: ${totalRow.value}`,
    paragraphs: [
      `Hello ${client.name},`,
      `Here is estimate #${estimate.number} for your ${getVehicleTitle(vehicle)}. It is valid until ${formatDate(estimate.validUntil)}.`,
      ...(estimate.notes ? [estimate.notes] : []),
    ],
    rows: [
      ...lineRows,
      ...formatSubtotalRows(estimate, shop.currency),
      { ...totalRow, isEmphasized: true },
    ],
    action: { label: 'Review and reply', url: await createEstimateLink(context, estimate) },
    footnote: 'A PDF copy is attached. Questions? Just reply to this email.',
    pdf: await renderEstimatePdf(document, context.editedAt),
  };
}

/** Marks the estimate as sent, unless it was edited or closed while the email was in transit. */
async function recordSent(context: ShopContext, emailedEstimate: EstimateRow): Promise<void> {
  const { id, revision } = emailedEstimate;
  await writeShop(context, async (write) => {
    const estimate = await getRow(write, estimates, id);
    if (estimate.revision !== revision) {
      const detail = `Revision ${revision} of estimate ${id} was emailed, but the current revision is ${estimate.revision}.`;
      throw new Problem(409, 'estimate_edited_while_sending', detail);
    }
    if (!isEstimateClosed(estimate)) await saveAsSent(write, estimate);
    return id;
  });
}

export async function sendEstimate(context: ShopContext, id: string): Promise<EstimateRow> {
  const document = await loadEstimateDocument(context, id);
  const { estimate, client } = document;
  if (estimate.archivedAt || client.archivedAt) throw createNotFoundProblem(estimates, id);
  assertEstimateOpen(estimate);
  assertNotExpired(context, estimate);
  await sendClientEmail(context, client.email, () => createMessage(context, document));
  await recordSent(context, estimate);
  return getEstimate(context, id);
}
