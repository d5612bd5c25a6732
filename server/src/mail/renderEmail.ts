import Handlebars from 'handlebars';
import type { ShopRow } from '../modules/shops/tables.ts';
import { HTML_TEMPLATE, TEXT_TEMPLATE } from './emailTemplates.ts';
import type { Email } from './mailer.ts';

/** Plain text throughout: the HTML version escapes every value. Parts appear in this order. */
export interface EmailContent {
  to: string;
  subject: string;
  /** The shop on whose behalf the email goes. It heads and signs the email. */
  shop?: Pick<ShopRow, 'name' | 'email' | 'phone' | 'address'>;
  heading: string;
  paragraphs: string[];
  /** A one-time code, in large type. */
  code?: string;
  rows?: { label: string; value: string; isEmphasized?: boolean }[];
  action?: { label: string; url: string };
  footnote?: string;
}

const renderHtml = Handlebars.compile(HTML_TEMPLATE);
const renderText = Handlebars.compile(TEXT_TEMPLATE, { noEscape: true });

function getFooterLines(shop: EmailContent['shop']): string[] {
  if (!shop) return ['Glossbay · Run your detailing shop'];
  const contactLines = [shop.address, shop.phone, shop.email].flatMap(
    (detail) => detail?.split(/[\r\n]+/) ?? [],
  );
  return [shop.name, ...contactLines, 'Sent with Glossbay'];
}

export function renderEmail(content: EmailContent): Email {
  const { to, subject, shop } = content;
  const values = { ...content, footerLines: getFooterLines(shop) };
  return { to, subject, html: renderHtml(values), text: renderText(values) };
}
