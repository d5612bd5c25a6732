import type { ShopContext } from '../context.ts';
import { Problem } from '../http/problem.ts';
import { enforceRateLimit, type RateLimit } from '../http/rateLimit.ts';
import { getUser } from '../modules/auth/users.ts';
import type { PdfFile } from '../pdf/pdfContent.ts';
import { renderEmail, type EmailContent } from './renderEmail.ts';

export const CLIENT_EMAILS_PER_SHOP: RateLimit = {
  name: 'client_emails_per_shop',
  requestCount: 200,
  durationSeconds: 3600,
};

export interface ClientMessage extends Omit<EmailContent, 'to' | 'shop'> {
  pdf: PdfFile;
}

/**
 * Emails a document to a client on the shop's behalf. Replies go to the shop's address or, while
 * it has none, to the member who sends. `createMessage` runs only if the email may be sent.
 */
export async function sendClientEmail(
  context: ShopContext,
  to: string | null,
  createMessage: () => Promise<ClientMessage>,
): Promise<void> {
  const { shop } = context;
  if (!to) throw new Problem(422, 'client_email_missing', 'The client has no email address.');
  await enforceRateLimit(context, CLIENT_EMAILS_PER_SHOP, shop.id);

  const { pdf, ...content } = await createMessage();
  const replyAddress = shop.email ?? (await getUser(context, context.userId)).email;
  await context.mailer.sendEmail({
    ...renderEmail({ ...content, to, shop }),
    replyTo: { name: shop.name, address: replyAddress },
    attachments: [{ filename: pdf.fileName, content: pdf.content, contentType: 'application/pdf' }],
  });
}
