import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import {
  getMarkTitle,
  INSPECTION_AGREEMENT,
  INSPECTION_LIMITS,
  type DamageMark,
  type Signature,
} from '../../domain/inspections.ts';
import { getVehicleTitle } from '../../domain/vehicles.ts';
import {
  COLORS,
  createLabel,
  drawBlocks,
  drawRule,
  getContentColumn,
  hasRoomFor,
  joinLines,
  MARGINS,
  measureHeight,
  type Pdf,
  type TextBlock,
} from '../../pdf/drawing.ts';
import type { PdfContent, PdfParty } from '../../pdf/pdfContent.ts';
import { BADGE_RADIUS, drawMarkBadge, drawOutline, drawSignature } from './drawFigures.ts';

export interface InspectionReport {
  shop: PdfParty;
  clientName: string;
  vehicle: PdfContent['vehicle'];
  /** `photos` holds JPEG bytes. */
  marks: (DamageMark & { photos: Buffer[] })[];
  notes: string;
  signerName: string;
  signature: Signature;
  signedAtText: string;
}

/** The width of A4 and the height of US Letter, which prints on either. */
const PAGE_SIZE = [595, 792];
const SUMMARY_WIDTH = 180;
const SECTION_GAP = 20;
const ROW_GAP = 10;
const PHOTO_HEIGHT = 108;
/** The height of a label with the first lines below it, which stay on one page. */
const MIN_SECTION_HEIGHT = 60;

function createLines(lines: (string | null)[], style: TextBlock['style']): TextBlock[] {
  return lines.flatMap((line) => (line ? { text: joinLines(line), style } : []));
}

/** Inter has no glyph for a tab or a carriage return. */
function createParagraph(text: string): TextBlock {
  return { text: text.replace(/[\t\r]/g, ' '), style: 'body' };
}

function drawSummary(pdf: Pdf, report: InspectionReport): void {
  const { shop, vehicle } = report;
  const page = getContentColumn(pdf);
  const column = { x: page.x, width: SUMMARY_WIDTH };
  const letterhead: TextBlock[] = [
    createLabel('Check-in inspection', COLORS.accent),
    ...createLines([shop.name], 'title'),
    ...createLines([shop.address, shop.phone, shop.email], 'caption'),
  ];
  const top = drawBlocks(pdf, letterhead, page, MARGINS.top) + SECTION_GAP;
  const outlineBottom = drawOutline(pdf, report.marks, page.x + SUMMARY_WIDTH + 26, top);

  const clientBlocks = [createLabel('Client'), ...createLines([report.clientName], 'strong')];
  const vehicleBlocks = [
    createLabel('Vehicle'),
    ...createLines([getVehicleTitle(vehicle)], 'strong'),
    ...createLines([vehicle.color, vehicle.plate && `Plate ${vehicle.plate}`], 'body'),
  ];
  const signerBlocks = [
    ...createLines([report.signerName], 'strong'),
    ...createLines([report.signedAtText], 'caption'),
  ];
  let y = drawBlocks(pdf, clientBlocks, column, top) + SECTION_GAP;
  y = drawBlocks(pdf, vehicleBlocks, column, y) + SECTION_GAP;
  y = drawBlocks(pdf, [createLabel('Signature'), createParagraph(INSPECTION_AGREEMENT)], column, y);
  y = drawSignature(pdf, report.signature, column, y);
  drawRule(pdf, column, y, COLORS.heading);
  pdf.y = Math.max(drawBlocks(pdf, signerBlocks, column, y + 6), outlineBottom);
}

function drawMarkRow(pdf: Pdf, mark: InspectionReport['marks'][number], index: number): void {
  const page = getContentColumn(pdf);
  const indent = 2 * BADGE_RADIUS + ROW_GAP;
  const column = { x: page.x + indent, width: page.width - indent };
  const isPhotoMissing = mark.photos.length < mark.photoKeys.length;
  const blocks = [
    ...createLines([getMarkTitle(mark)], 'strong'),
    ...createLines([mark.note.replace(/\s+/g, ' ')], 'body'),
    ...createLines(
      [isPhotoMissing ? 'Not every photo was available for this copy.' : null],
      'caption',
    ),
  ];
  const textHeight = blocks.reduce((total, block) => total + measureHeight(pdf, block, column), 0);
  const photosHeight = mark.photos.length > 0 ? PHOTO_HEIGHT + 4 : 0;
  if (!hasRoomFor(pdf, textHeight + photosHeight + 2 * ROW_GAP)) pdf.addPage();

  drawRule(pdf, page, pdf.y);
  const top = pdf.y + ROW_GAP;
  drawMarkBadge(pdf, { x: page.x + BADGE_RADIUS, y: top + 6 }, index);
  const textBottom = drawBlocks(pdf, blocks, column, top);
  const photoAdvance = column.width / INSPECTION_LIMITS.photosPerMark;
  mark.photos.forEach((photo, photoIndex) => {
    const x = column.x + photoIndex * photoAdvance;
    pdf.image(photo, x, textBottom + 4, { fit: [photoAdvance - 6, PHOTO_HEIGHT] });
  });
  pdf.y = textBottom + photosHeight + ROW_GAP;
}

function drawSection(pdf: Pdf, label: string, blocks: TextBlock[]): void {
  pdf.y += ROW_GAP;
  if (!hasRoomFor(pdf, MIN_SECTION_HEIGHT)) pdf.addPage();
  pdf.y = drawBlocks(pdf, [createLabel(label), ...blocks], getContentColumn(pdf), pdf.y) + 4;
}

export function renderInspectionPdf(report: InspectionReport): Promise<Buffer> {
  const pdf = new PDFDocument({
    size: PAGE_SIZE,
    margins: MARGINS,
    displayTitle: true,
    lang: 'en',
    info: { Title: 'Check-in inspection', Author: report.shop.name, Creator: 'Glossbay' },
  });
  pdf.rect(0, 0, pdf.page.width, 8).fill(COLORS.brand);
  drawSummary(pdf, report);
  const emptyBlocks = report.marks.length === 0 ? [createParagraph('None was found.')] : [];
  drawSection(pdf, 'Existing damage', emptyBlocks);
  report.marks.forEach((mark, index) => drawMarkRow(pdf, mark, index));
  if (report.notes) drawSection(pdf, 'Notes', [createParagraph(report.notes)]);
  pdf.end();
  return buffer(pdf);
}
