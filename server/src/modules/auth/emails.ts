import { CODE_LIFETIME_MINUTES } from '../../domain/signIn.ts';
import type { Email } from '../../mail/mailer.ts';
import { renderEmail } from '../../mail/renderEmail.ts';

export function renderCodeEmail(to: string, code: string): Email {
  return renderEmail({
    to,
    subject: `${code} is your Glossbay code`,
    heading: 'Your sign-in code',
    paragraphs: [
      `Enter this code in Glossbay. It works once, for ${CODE_LIFETIME_MINUTES} minutes.`,
    ],
    code,
    footnote: 'Didn’t ask for a code? Ignore this email, and don’t share the code with anyone.',
  });
}
