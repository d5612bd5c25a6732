import { formatSubtotalRows, formatTotal, type LabeledValue } from '../formats.ts';
import {
  COLORS,
  drawBlocks,
  drawRule,
  getContentColumn,
  hasRoomFor,
  measureHeight,
  measureWidth,
  type Column,
  type Pdf,
} from './drawing.ts';
import type { PdfContent } from './pdfContent.ts';

const TOTALS_WIDTH = 270;
const ROW_GAP = 6;
/** The height of a subtotal, a discount, a tax and a total, which stay on one page. */
const TOTALS_HEIGHT = 120;
const SUM_HEIGHT = 40;

function drawRow(pdf: Pdf, row: LabeledValue, column: Column, style: 'body' | 'total'): void {
  const label = { text: row.label, style };
  const value = { text: row.value, style };
  const labelColumn = { ...column, width: column.width - measureWidth(pdf, [value]) - ROW_GAP };
  if (!hasRoomFor(pdf, measureHeight(pdf, label, labelColumn))) pdf.addPage();
  const top = pdf.y;
  const bottom = drawBlocks(pdf, [label], labelColumn, top);
  drawBlocks(pdf, [value], { ...column, align: 'right' }, top);
  pdf.y = bottom + ROW_GAP;
}

/** Draws `rows`, a rule, and their `sum` in large type. */
function drawSum(pdf: Pdf, rows: LabeledValue[], sum: LabeledValue, column: Column): void {
  for (const row of rows) drawRow(pdf, row, column, 'body');
  if (!hasRoomFor(pdf, SUM_HEIGHT)) pdf.addPage();
  drawRule(pdf, column, pdf.y + 2, COLORS.heading);
  pdf.y += 12;
  drawRow(pdf, sum, column, 'total');
}

export function drawTotals(pdf: Pdf, content: PdfContent): void {
  const { shop, settlement } = content;
  const { x, width } = getContentColumn(pdf);
  const column = { x: x + width - TOTALS_WIDTH, width: TOTALS_WIDTH };
  pdf.y += 16;
  if (!hasRoomFor(pdf, TOTALS_HEIGHT)) pdf.addPage();

  const total = { label: 'Total', value: formatTotal(content, shop.currency) };
  drawSum(pdf, formatSubtotalRows(content, shop.currency), total, column);
  if (settlement) drawSum(pdf, settlement.payments, settlement.balance, column);
}
