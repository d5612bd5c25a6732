import {
  getMarkTitle,
  INSPECTION_AGREEMENT,
  INSPECTION_LIMITS,
  type DamageMark,
  type Signature,
} from '../../domain/inspections.ts';
import { createDetailBlocks, createShopBlocks, createVehicleBlocks } from '../../pdf/blocks.ts';
import { createPdf } from '../../pdf/createPdf.ts';
import {
  COLORS,
  createLabel,
  drawBlocks,
  drawRule,
  drawSection,
  getContentColumn,
  hasRoomFor,
  MARGINS,
  measureHeight,
  type Pdf,
  type TextBlock,
} from '../../pdf/drawing.ts';
import type { PdfContent, PdfFile } from '../../pdf/pdfContent.ts';
import { BADGE_RADIUS, drawMarkBadge, drawOutline, drawSignature } from './drawFigures.ts';

export interface InspectionReport {
  shop: PdfContent['shop'];
  clientName: string;
  vehicle: PdfContent['vehicle'];
  /** `photos` holds JPEG bytes. */
  marks: (DamageMark & { photos: Buffer[] })[];
  notes: string;
  signerName: string;
  signature: Signature;
  signedAtText: string;
}

const SUMMARY_WIDTH = 180;
const SECTION_GAP = 20;
const ROW_GAP = 10;
const PHOTO_HEIGHT = 108;

function createParagraph(text: string): TextBlock {
  return { text, style: 'body' };
}

function drawSummary(pdf: Pdf, report: InspectionReport): void {
  const { shop, vehicle } = report;
  const page = getContentColumn(pdf);
  const column = { x: page.x, width: SUMMARY_WIDTH };
  const letterhead: TextBlock[] = [
    createLabel('Check-in inspection', COLORS.accent),
    ...createShopBlocks(shop),
  ];
  const top = drawBlocks(pdf, letterhead, page, MARGINS.top) + SECTION_GAP;
  const outlineBottom = drawOutline(pdf, report.marks, page.x + SUMMARY_WIDTH + 26, top);

  const clientBlocks = [
    createLabel('Client'),
    ...createDetailBlocks([report.clientName], 'strong'),
  ];
  const signerBlocks = [
    ...createDetailBlocks([report.signerName], 'strong'),
    ...createDetailBlocks([report.signedAtText], 'caption'),
  ];
  let y = drawBlocks(pdf, clientBlocks, column, top) + SECTION_GAP;
  y = drawBlocks(pdf, createVehicleBlocks(vehicle), column, y) + SECTION_GAP;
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
    ...createDetailBlocks([getMarkTitle(mark)], 'strong'),
    ...createDetailBlocks([mark.note.replace(/\s+/g, ' ')], 'body'),
    ...createDetailBlocks(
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

export async function renderInspectionPdf(report: InspectionReport): Promise<PdfFile> {
  const { shop, marks, notes } = report;
  const content = await createPdf(shop, 'Check-in inspection', (pdf) => {
    drawSummary(pdf, report);
    drawSection(
      pdf,
      'Existing damage',
      marks.length > 0 ? [] : [createParagraph('None was found.')],
    );
    marks.forEach((mark, index) => drawMarkRow(pdf, mark, index));
    if (notes) drawSection(pdf, 'Notes', [createParagraph(notes)]);
  });
  return { fileName: 'Check-in-inspection.pdf', content };
}
