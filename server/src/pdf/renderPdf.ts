import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import { drawHeader } from './drawHeader.ts';
import {
  COLORS,
  createLabel,
  drawBlocks,
  drawRule,
  getContentColumn,
  hasRoomFor,
  MARGINS,
  type Pdf,
} from './drawing.ts';
import { drawLines } from './drawLines.ts';
import { drawTotals } from './drawTotals.ts';
import type { PdfContent } from './pdfContent.ts';

/** The currencies of the countries that print on US Letter. The others print on A4. */
const LETTER_CURRENCIES = ['USD', 'CAD', 'MXN'];

/** The height of the notes' label with their first two lines, which stay on one page. */
const MIN_NOTES_HEIGHT = 50;

function drawNotes(pdf: Pdf, notes: string): void {
  pdf.y += 20;
  if (!hasRoomFor(pdf, MIN_NOTES_HEIGHT)) pdf.addPage();
  // Inter has no glyph for a tab or a carriage return.
  const text = notes.replaceAll('\t', ' ').replace(/\r\n?/g, '\n');
  drawBlocks(pdf, [createLabel('Notes'), { text, style: 'body' }], getContentColumn(pdf), pdf.y);
}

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

/** Returns a file name such as `Estimate-12.pdf`. */
export function getPdfFileName({ kind, number }: Pick<PdfContent, 'kind' | 'number'>): string {
  return `${kind}-${number}.pdf`;
}

export function renderPdf(content: PdfContent): Promise<Buffer> {
  const title = `${content.kind} #${content.number}`;
  const pdf = new PDFDocument({
    size: LETTER_CURRENCIES.includes(content.shop.currency) ? 'LETTER' : 'A4',
    margins: MARGINS,
    bufferPages: true,
    displayTitle: true,
    lang: 'en',
    info: { Title: title, Author: content.shop.name, Creator: 'Glossbay' },
  });
  drawHeader(pdf, content);
  drawLines(pdf, content);
  drawTotals(pdf, content);
  if (content.notes) drawNotes(pdf, content.notes);
  drawPageFrames(pdf, title);
  pdf.end();
  return buffer(pdf);
}
