import type { StaffRole } from '../../domain/team.ts';
import type { Email } from '../../mail/mailer.ts';
import { renderEmail } from '../../mail/renderEmail.ts';
import type { NewInvitation } from './schemas.ts';

const ROLE_DESCRIPTIONS: Record<StaffRole, string> = {
  manager: 'You’ll run jobs, clients, estimates and inventory.',
  detailer: 'You’ll see your jobs, follow their checklists and add photos.',
};

export function renderInvitationEmail(
  { email, role }: NewInvitation,
  shopName: string,
  inviterName: string,
): Email {
  return renderEmail({
    to: email,
    subject: `${inviterName} invited you to ${shopName}`,
    heading: `Join ${shopName}`,
    paragraphs: [
      `${inviterName} invited you to join ${shopName} on Glossbay as a ${role}. ${ROLE_DESCRIPTIONS[role]}`,
      `To accept, open the Glossbay app on your phone and sign in with ${email}. You don’t need a password.`,
    ],
    footnote: 'Not expecting this? Ignore this email. You join only if you accept in the app.',
  });
}
