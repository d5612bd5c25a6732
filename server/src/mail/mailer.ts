import nodemailer from 'nodemailer';
import type { Logger } from 'pino';
import type { Config } from '../config.ts';
import { Problem } from '../http/problem.ts';
import { describeError } from '../logging.ts';

const SMTP_TIMEOUT_MS = 10_000;

export interface Email {
  to: string;
  subject: string;
  text: string;
  html: string;
  replyTo?: { name: string; address: string };
  attachments?: { filename: string; content: Buffer; contentType: string }[];
}

export interface Mailer {
  /** Resolves when the SMTP server accepts `email`, else throws an `email_failed` problem. */
  sendEmail(email: Email): Promise<void>;
}

export function createMailer(config: Config, logger: Logger): Mailer {
  const transport = nodemailer.createTransport({
    url: config.SMTP_URL,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendEmail(email) {
      try {
        await transport.sendMail({ ...email, from: config.MAIL_FROM });
      } catch (error) {
        logger.error({ error: describeError(error) }, 'email failed');
        throw new Problem(502, 'email_failed', 'The SMTP server did not accept the email.');
      }
    },
  };
}
