import { expect, it } from 'vitest';
import { renderEmail } from './renderEmail.ts';

it.each(['\n', '\r\n'])('keeps the lines of an address with %j apart in the footer', (newline) => {
  const address = `12 Mill Road${newline}Austin, TX`;
  const shop = { name: 'Shine Works', email: null, phone: null, address };

  const { html } = renderEmail({
    to: 'dana@client.example',
    subject: 'Invoice',
    heading: 'Invoice',
    paragraphs: [],
    shop,
  });

  expect(html).toMatch(/<div>12 Mill Road<\/div>\s*<div>Austin, TX<\/div>/);
});
