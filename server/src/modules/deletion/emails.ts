import type { Email } from '../../mail/mailer.ts';
import { renderEmail } from '../../mail/renderEmail.ts';
import type { ShopRow } from '../shops/tables.ts';

export function renderShopDeletionEmail(
  to: string,
  shop: ShopRow,
  requesterName: string,
  purgeAt: string,
): Email {
  const { name, timeZone } = shop;
  const purgeTime = new Date(purgeAt).toLocaleString('en-US', {
    dateStyle: 'full',
    timeStyle: 'short',
    timeZone,
  });
  return renderEmail({
    to,
    subject: `${name} is scheduled for deletion`,
    heading: `${name} will be deleted`,
    paragraphs: [
      `${requesterName} asked Glossbay to delete ${name}. The shop is now closed to everyone on the team.`,
      `Its clients, jobs, inventory and photos will be erased for good on ${purgeTime}.`,
      `To keep the shop, sign in to the Glossbay app as ${to} before then and choose “Cancel deletion”.`,
    ],
    footnote: 'You’re getting this email because you own the shop.',
  });
}
