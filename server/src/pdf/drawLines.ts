import { calculateLineTotal } from '../domain/totals.ts';
import { formatMoney } from '../formats.ts';
import {
  COLORS,
  createLabel,
  drawBlocks,
  drawRule,
  getContentColumn,
  hasRoomFor,
  joinLines,
  measureHeight,
  measureWidth,
  type Column,
  type Pdf,
  type TextBlock,
} from './drawing.ts';
import type { PdfContent } from './pdfContent.ts';

const COLUMN_NAMES = ['description', 'qty', 'unitPrice', 'amount'] as const;
type ColumnName = (typeof COLUMN_NAMES)[number];
type TableRow = Record<ColumnName, TextBlock>;
type TableColumns = Record<ColumnName, Column>;

const COLUMN_GAP = 26;
const ROW_PADDING = 6;

const HEADER_ROW: TableRow = {
  description: createLabel('Service'),
  qty: createLabel('Qty'),
  unitPrice: createLabel('Price'),
  amount: createLabel('Amount'),
};

function createRow(line: PdfContent['lines'][number], currency: string): TableRow {
  return {
    description: { text: joinLines(line.description), style: 'body', color: COLORS.heading },
    qty: { text: String(line.qty), style: 'body' },
    unitPrice: { text: formatMoney(line.unitPrice ?? '0', currency), style: 'body' },
    amount: { text: formatMoney(calculateLineTotal(line, currency), currency), style: 'strong' },
  };
}

/** Each figure column is as wide as its widest cell. The description takes the remaining width. */
function layOutColumns(pdf: Pdf, rows: TableRow[]): TableColumns {
  function createFigureColumn(name: ColumnName, right: number): Column {
    const cells = [HEADER_ROW, ...rows].map((row) => row[name]);
    const width = measureWidth(pdf, cells);
    return { x: right - width, width, align: 'right' };
  }

  const { x, width } = getContentColumn(pdf);
  const amount = createFigureColumn('amount', x + width);
  const unitPrice = createFigureColumn('unitPrice', amount.x - COLUMN_GAP);
  const qty = createFigureColumn('qty', unitPrice.x - COLUMN_GAP);
  return { description: { x, width: qty.x - COLUMN_GAP - x }, qty, unitPrice, amount };
}

function measureRowHeight(pdf: Pdf, row: TableRow, columns: TableColumns): number {
  return measureHeight(pdf, row.description, columns.description) + 2 * ROW_PADDING;
}

function drawRow(pdf: Pdf, row: TableRow, columns: TableColumns): void {
  const top = pdf.y;
  const bottom = top + measureRowHeight(pdf, row, columns);
  for (const name of COLUMN_NAMES) {
    drawBlocks(pdf, [row[name]], columns[name], top + ROW_PADDING + 1);
  }
  drawRule(pdf, getContentColumn(pdf), bottom, row === HEADER_ROW ? COLORS.heading : COLORS.rule);
  pdf.y = bottom;
}

/** Draws the table of lines. A row never splits, and the header row repeats on every page. */
export function drawLines(pdf: Pdf, { lines, shop }: PdfContent): void {
  const rows = lines.map((line) => createRow(line, shop.currency));
  const columns = layOutColumns(pdf, rows);
  drawRow(pdf, HEADER_ROW, columns);
  for (const row of rows) {
    if (!hasRoomFor(pdf, measureRowHeight(pdf, row, columns))) {
      pdf.addPage();
      drawRow(pdf, HEADER_ROW, columns);
    }
    drawRow(pdf, row, columns);
  }
}
