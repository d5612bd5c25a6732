import { eq } from 'drizzle-orm';
import type { ShopContext } from '../../context.ts';
import { createNotFoundProblem, getRow } from '../../db/records.ts';
import { writeShop } from '../../db/writeShop.ts';
import { isEstimateClosed } from '../../domain/estimates.ts';
import { calculateLineTotal } from '../../domain/totals.ts';
import { getVehicleTitle } from '../../domain/vehicles.ts';
import { Problem } from '../../http/problem.ts';
import { enforceRateLimit } from '../../http/rateLimit.ts';
import type { Email } from '../../mail/mailer.ts';
import { renderEmail } from '../../mail/renderEmail.ts';
import { formatDate, formatMoney, formatSubtotalRows, formatTotal } from '../../pdf/formats.ts';
import { users } from '../auth/tables.ts';
import { createEstimateLink } from '../estimatePage/links.ts';
import { loadEstimateDocument, renderEstimatePdf, type EstimateDocument } from './document.ts';
import { assertEstimateOpen, assertNotExpired, getEstimate } from './service.ts';
import { estimates, type EstimateRow } from './tables.ts';
import { saveAsSent } from './transitions.ts';

export const SEND_LIMIT = { name: 'estimate_email', requestCount: 60, durationSeconds: 3600 };

function renderEstimateEmail(document: EstimateDocument, to: string, pageUrl: string): Email {
  const { shop, estimate, client, vehicle } = document;
  const lineRows = estimate.lines.map((line) => ({
    label: line.qty === 1 ? line.description : `${line.qty} × ${line.description}`,
    value: formatMoney(calculateLineTotal(line, shop.currency), shop.currency),
  }));
  const totalRow = { label: 'Total', value: formatTotal(estimate, shop.currency) };
  return renderEmail({
    to,
    shop,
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
    action: { label: 'Review and reply', url: pageUrl },
    footnote: 'A PDF copy is attached. Questions? Just reply to this email.',
  });
}

/** Replies go to the shop's address or, while it has none, to the member who sends the email. */
async function getReplyTo({ db, shop, userId }: ShopContext): Promise<Email['replyTo']> {
  if (shop.email) return { name: shop.name, address: shop.email };
  const [sender] = await db.select().from(users).where(eq(users.id, userId));
  return sender && { name: shop.name, address: sender.email };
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
  if (!client.email) {
    throw new Problem(422, 'client_email_missing', `Client ${client.id} has no email.`);
  }
  await enforceRateLimit(context, SEND_LIMIT, context.shop.id);

  const pdf = await renderEstimatePdf(document, context.editedAt);
  const pageUrl = await createEstimateLink(context, estimate);
  await context.mailer.sendEmail({
    ...renderEstimateEmail(document, client.email, pageUrl),
    replyTo: await getReplyTo(context),
    attachments: [{ filename: pdf.fileName, content: pdf.content, contentType: 'application/pdf' }],
  });
  await recordSent(context, estimate);
  return getEstimate(context, id);
}
