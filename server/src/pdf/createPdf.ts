import { buffer } from 'node:stream/consumers';
import { COLORS, drawBlocks, drawRule, getContentColumn, MARGINS, type Pdf } from './drawing.ts';

/** The currencies of the countries that print on US Letter. The others print on A4. */
const LETTER_CURRENCIES = ['USD', 'CAD', 'MXN'];

/** Draws the top band and the footer of every page. Runs last, because it needs the page count. */
function drawPageFrames(pdf: Pdf, title: string): void {
  const pageCount = pdf.bufferedPageRange().count;
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
    pdf.switchToPage(pageIndex);
    // PDFKit starts a new page for text inside the bottom margin.
    pdf.page.margins.bottom = 0;
    const column = getContentColumn(pdf);
    const ruleY = pdf.page.height - MARGINS.bottom + 20;
    const pageLabel = `Page ${pageIndex + 1} of ${pageCount}`;
    pdf.rect(0, 0, pdf.page.width, 8).fill(COLORS.brand);
    drawRule(pdf, column, ruleY);
    drawBlocks(pdf, [{ text: title, style: 'caption' }], column, ruleY + 8);
    drawBlocks(
      pdf,
      [{ text: pageLabel, style: 'caption' }],
      { ...column, align: 'right' },
      ruleY + 8,
    );
  }
}

/** Returns the bytes of the shop's document whose content `drawContent` draws. */
export async function createPdf(
  shop: { name: string; currency: string },
  title: string,
  drawContent: (pdf: Pdf) => void,
): Promise<Buffer> {
  // Loaded on first use: PDFKit takes about 15 MB.
  const { createDocument } = await import('./createDocument.ts');
  const pdf = createDocument({
    size: LETTER_CURRENCIES.includes(shop.currency) ? 'LETTER' : 'A4',
    margins: MARGINS,
    bufferPages: true,
    displayTitle: true,
    lang: 'en',
    info: { Title: title, Author: shop.name, Creator: 'Glossbay' },
  });
  drawContent(pdf);
  drawPageFrames(pdf, title);
  pdf.end();
  return buffer(pdf);
}
