import { createPdf } from './createPdf.ts';
import { drawHeader } from './drawHeader.ts';
import { drawSection } from './drawing.ts';
import { drawLines } from './drawLines.ts';
import { drawTotals } from './drawTotals.ts';
import type { PdfContent, PdfFile } from './pdfContent.ts';

/** Renders an estimate or an invoice as a file with a name such as `Estimate-12.pdf`. */
export async function renderPdf(document: PdfContent): Promise<PdfFile> {
  const { shop, kind, number, notes } = document;
  const content = await createPdf(shop, `${kind} #${number}`, (pdf) => {
    drawHeader(pdf, document);
    drawLines(pdf, document);
    drawTotals(pdf, document);
    if (notes) drawSection(pdf, 'Notes', [{ text: notes, style: 'body' }]);
  });
  return { fileName: `${kind}-${number}.pdf`, content };
}
