import { createDetailBlocks, createShopBlocks, createVehicleBlocks } from './blocks.ts';
import {
  COLORS,
  createLabel,
  drawBlocks,
  getContentColumn,
  MARGINS,
  measureWidth,
  type Column,
  type Pdf,
  type TextBlock,
} from './drawing.ts';
import type { PdfContent } from './pdfContent.ts';

const SECTION_GAP = 26;
const NUMBER_COLUMN_WIDTH = 150;
const PANEL = { height: 78, padding: 18, dateWidth: 118 };
const BADGE = { height: 18, padding: 9 };

/** Draws a pill at the right edge of `column`, and returns the y coordinate below it. */
function drawBadge(pdf: Pdf, badge: PdfContent['badge'], column: Column, top: number): number {
  if (!badge) return top;
  const color = COLORS[badge.tone];
  const label = createLabel(badge.text, color);
  const width = measureWidth(pdf, [label]) + 2 * BADGE.padding;
  const x = column.x + column.width - width;
  pdf.save().fillOpacity(0.12);
  pdf.roundedRect(x, top, width, BADGE.height, BADGE.height / 2).fill(color);
  pdf.restore();
  drawBlocks(pdf, [label], { x, width, align: 'center' }, top + 4);
  return top + BADGE.height;
}

function drawLetterhead(pdf: Pdf, { kind, number, shop, badge }: PdfContent): void {
  const { x, width } = getContentColumn(pdf);
  const shopColumn = { x, width: width - NUMBER_COLUMN_WIDTH - SECTION_GAP };
  const shopBottom = drawBlocks(pdf, createShopBlocks(shop), shopColumn, MARGINS.top);

  const numberColumn: Column = {
    x: x + width - NUMBER_COLUMN_WIDTH,
    width: NUMBER_COLUMN_WIDTH,
    align: 'right',
  };
  const title: TextBlock = { text: `${kind} #${number}`, style: 'total', color: COLORS.accent };
  const titleBottom = drawBlocks(pdf, [title], numberColumn, MARGINS.top + 5);
  const badgeBottom = drawBadge(pdf, badge, numberColumn, titleBottom + 4);
  pdf.y = Math.max(shopBottom, badgeBottom) + SECTION_GAP;
}

function drawHeadlinePanel(pdf: Pdf, { headline, dates }: PdfContent): void {
  const { x, width } = getContentColumn(pdf);
  const top = pdf.y;
  const textTop = top + PANEL.padding;
  pdf.roundedRect(x, top, width, PANEL.height, 10).fill(COLORS.panel);

  // The dates start above the vehicle column.
  const datesX = x + (width + SECTION_GAP) / 2;
  const headlineColumn = { x: x + PANEL.padding, width: datesX - x - PANEL.padding };
  const figure: TextBlock = { text: headline.value, style: 'display' };
  if (measureWidth(pdf, [figure]) > headlineColumn.width) figure.style = 'total';
  drawBlocks(pdf, [createLabel(headline.label), figure], headlineColumn, textTop);

  dates.forEach(({ label, value }, index) => {
    const column = { x: datesX + index * PANEL.dateWidth, width: PANEL.dateWidth };
    drawBlocks(pdf, [createLabel(label), { text: value, style: 'strong' }], column, textTop + 8);
  });
  pdf.y = top + PANEL.height + SECTION_GAP;
}

function drawClientAndVehicle(pdf: Pdf, { kind, client, vehicle }: PdfContent): void {
  const { x, width } = getContentColumn(pdf);
  const columnWidth = (width - SECTION_GAP) / 2;
  const top = pdf.y;
  const clientBlocks = [
    createLabel(kind === 'Invoice' ? 'Billed to' : 'Prepared for'),
    ...createDetailBlocks([client.name], 'strong'),
    ...createDetailBlocks([client.address, client.phone, client.email], 'body'),
  ];
  const vehicleBlocks = createVehicleBlocks(vehicle);
  const vehicleX = x + columnWidth + SECTION_GAP;
  const clientBottom = drawBlocks(pdf, clientBlocks, { x, width: columnWidth }, top);
  const vehicleBottom = drawBlocks(pdf, vehicleBlocks, { x: vehicleX, width: columnWidth }, top);
  pdf.y = Math.max(clientBottom, vehicleBottom) + SECTION_GAP;
}

/** Draws everything above the lines on the first page. */
export function drawHeader(pdf: Pdf, content: PdfContent): void {
  drawLetterhead(pdf, content);
  drawHeadlinePanel(pdf, content);
  drawClientAndVehicle(pdf, content);
}
