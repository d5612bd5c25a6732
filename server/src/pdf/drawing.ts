import { findFallbackFont } from './fonts.ts';
import type { Column, Pdf } from './layoutTypes.ts';
import {
  drawMixedText,
  measureMixedHeight,
  measureMixedLine,
  type MixedText,
} from './mixedText.ts';

export type { Column, Pdf };

export const MARGINS = { top: 52, right: 48, bottom: 68, left: 48 };

export const COLORS = {
  heading: '#0f172a',
  body: '#334155',
  muted: '#5b6b82',
  rule: '#e2e8f0',
  panel: '#f1f5f9',
  brand: '#f97316',
  accent: '#c2410c',
  success: '#047857',
  danger: '#b91c1c',
};

const TEXT_STYLES = {
  display: { font: 'semiBold', size: 24, color: COLORS.heading },
  title: { font: 'semiBold', size: 18, color: COLORS.heading },
  total: { font: 'semiBold', size: 13, color: COLORS.heading },
  strong: { font: 'semiBold', size: 10, color: COLORS.heading },
  body: { font: 'regular', size: 10, color: COLORS.body },
  caption: { font: 'regular', size: 9, color: COLORS.muted },
  label: { font: 'semiBold', size: 8, color: COLORS.muted },
} as const;

const LINE_GAP = 2.5;
const SECTION_MARGIN = 20;
/** The height of a section's label with the first lines below it, which stay on one page. */
const MIN_SECTION_HEIGHT = 60;

export interface TextBlock {
  text: string;
  style: keyof typeof TEXT_STYLES;
  color?: string;
}

/** Selects the block's font and color, and returns the options that lay its text out. */
function applyStyle(pdf: Pdf, block: TextBlock, column?: Column): PDFKit.Mixins.TextOptions {
  const { font, size, color } = TEXT_STYLES[block.style];
  pdf.font(font).fontSize(size);
  pdf.fillColor(block.color ?? color);
  return {
    width: column?.width,
    align: column?.align,
    lineGap: LINE_GAP,
    characterSpacing: block.style === 'label' ? 0.6 : 0,
    features: column?.align === 'right' ? ['tnum'] : undefined,
  };
}

/** Inter has no glyph for a control character, such as a tab or a carriage return. */
function getPrintableText({ text }: TextBlock): string {
  return text
    .normalize()
    .replace(/\r\n?/g, '\n')
    .replace(/(?!\n)\p{Control}/gu, ' ');
}

/** Returns the block, with its style selected, if it needs a fallback font. */
function selectMixedText(pdf: Pdf, block: TextBlock): MixedText | undefined {
  if (!findFallbackFont(block.text)) return undefined;
  const { font, color } = TEXT_STYLES[block.style];
  applyStyle(pdf, block);
  const lineHeight = pdf.currentLineHeight(true) + LINE_GAP;
  return { text: getPrintableText(block), font, color: block.color ?? color, lineHeight };
}

export function createLabel(text: string, color?: string): TextBlock {
  return { text: text.toUpperCase(), style: 'label', color };
}

export function getContentColumn(pdf: Pdf): Column {
  return { x: MARGINS.left, width: pdf.page.width - MARGINS.left - MARGINS.right };
}

/** Returns the width of a column that holds each of `blocks` on one line. */
export function measureWidth(pdf: Pdf, blocks: TextBlock[]): number {
  const widths = blocks.map((block) => {
    const mixedText = selectMixedText(pdf, block);
    if (mixedText) return measureMixedLine(pdf, mixedText.text, mixedText.font);
    return pdf.widthOfString(getPrintableText(block), {
      ...applyStyle(pdf, block),
      features: ['tnum'],
    });
  });
  return Math.ceil(Math.max(...widths)) + 2;
}

export function measureHeight(pdf: Pdf, block: TextBlock, column: Column): number {
  const mixedText = selectMixedText(pdf, block);
  if (mixedText) return measureMixedHeight(pdf, mixedText, column);
  return pdf.heightOfString(getPrintableText(block), applyStyle(pdf, block, column));
}

/** Draws `blocks` one under another from `top`, and returns the y coordinate below the last. */
export function drawBlocks(pdf: Pdf, blocks: TextBlock[], column: Column, top: number): number {
  let y = top;
  for (const block of blocks) {
    const mixedText = selectMixedText(pdf, block);
    if (mixedText) drawMixedText(pdf, mixedText, column, y);
    else pdf.text(getPrintableText(block), column.x, y, applyStyle(pdf, block, column));
    y = pdf.y + (block.style === 'label' ? 3 : 0);
  }
  return y;
}

export function drawRule(pdf: Pdf, column: Column, y: number, color = COLORS.rule): void {
  pdf.rect(column.x, y, column.width, 0.75).fill(color);
}

export function hasRoomFor(pdf: Pdf, height: number): boolean {
  return pdf.y + height <= pdf.page.height - MARGINS.bottom;
}

/** Draws `blocks` under `label`, across the page and below what is already drawn. */
export function drawSection(pdf: Pdf, label: string, blocks: TextBlock[]): void {
  pdf.y += SECTION_MARGIN;
  if (!hasRoomFor(pdf, MIN_SECTION_HEIGHT)) pdf.addPage();
  pdf.y = drawBlocks(pdf, [createLabel(label), ...blocks], getContentColumn(pdf), pdf.y) + 4;
}

/** Joins the lines of a name or an address, so that its height is bounded by its length. */
export function joinLines(text: string): string {
  return text.replace(/,?\s*[\r\n]\s*/g, ', ');
}
