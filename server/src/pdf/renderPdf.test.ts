import { describe, expect, it } from 'vitest';
import { readPdfPages, readPdfText } from '../../test/readPdf.ts';
import type { PdfContent } from './pdfContent.ts';
import { renderPdf } from './renderPdf.ts';

const contact = { email: null, phone: null, address: null };

async function renderEstimate(fields: Partial<PdfContent> = {}) {
  const { content } = await renderPdf({
    kind: 'Estimate',
    number: 7,
    shop: { ...contact, name: 'Shine Works', currency: 'USD' },
    client: { ...contact, name: 'Test Client' },
    vehicle: { year: 2021, make: 'Toyota', model: 'Tacoma', color: null, plate: null },
    headline: { label: 'Estimated total', value: '$150.00' },
    dates: [{ label: 'Valid until', value: 'July 3, 2030' }],
    lines: [{ description: 'Full Detail', qty: 1, unitPrice: '150' }],
    ...fields,
  });
  return content;
}

describe('renderPdf', () => {
  it.each([
    '<b>Zoë & Łukasz</b>',
    'Дмитрий Ёлкин',
    'Nguyễn Thị Ánh',
    '王秀英',
    '陳美麗',
    'さくら タナカ',
    '김민준',
    'Dana 🚗',
    'שרה',
    'حسن',
    'สมชาย',
  ])('prints the name %s exactly', async (name) => {
    const pdf = await renderEstimate({ client: { ...contact, name } });

    expect(await readPdfText(pdf)).toContain(name);
  });

  it('prints a tab in a description as a space', async () => {
    const lines = [{ description: 'Wash\tand wax', qty: 1, unitPrice: '150' }];

    expect(await readPdfText(await renderEstimate({ lines }))).toContain('Wash and wax');
  });

  it('prints rupee amounts with their symbol', async () => {
    const pdf = await renderEstimate({ shop: { ...contact, name: 'Chamak', currency: 'INR' } });

    expect(await readPdfText(pdf)).toContain('Full Detail 1 ₹150.00 ₹150.00');
  });

  it('prints the subtotal, discount, tax and total', async () => {
    const text = await readPdfText(await renderEstimate({ discount: '50', taxRate: '8.25' }));

    expect(text).toContain('Subtotal $150.00\nDiscount −$50.00\nTax (8.25%) $8.25\nTotal $108.25');
  });

  it('prints payments and the balance under the total', async () => {
    const settlement = {
      payments: [{ label: 'Cash', value: '−$100.00' }],
      balance: { label: 'Balance due', value: '$50.00' },
    };

    const text = await readPdfText(await renderEstimate({ kind: 'Invoice', settlement }));

    expect(text).toContain('Total $150.00\nCash −$100.00\nBalance due $50.00');
  });

  describe('with 100 lines', () => {
    const lines = Array.from({ length: 100 }, (_, index) => ({
      description: `Line ${index + 1}`,
      qty: 2,
      unitPrice: '10',
    }));

    it('prints every line whole', async () => {
      const text = await readPdfText(await renderEstimate({ lines }));

      expect(text.match(/Line \d+ 2 \$10\.00 \$20\.00/g)).toHaveLength(100);
    });

    it('repeats the column headings and numbers the pages', async () => {
      const pages = await readPdfPages(await renderEstimate({ lines }));

      expect(pages[1]).toMatch(/^SERVICE QTY PRICE AMOUNT\n.*Page 2 of 5$/s);
    });
  });

  it('continues long Chinese notes on the next page', async () => {
    const notes = `${'请保持涂层干燥。'.repeat(300)}\n谢谢`;

    const pages = await readPdfPages(await renderEstimate({ notes }));

    expect(pages.at(-1)).toMatch(/谢谢.*Page 2 of 2$/s);
  });

  it('continues long notes on the next page', async () => {
    const notes = `${'Keep the coating dry for four hours. '.repeat(130)}Thank you.`;

    const pages = await readPdfPages(await renderEstimate({ notes }));

    expect(pages[1]).toContain('Thank you.');
  });
});
