import type { Column, Pdf } from './layoutTypes.ts';
import type { BaseFont } from './fonts.ts';
import { splitIntoGraphemes, splitIntoRuns, type TextRun } from './textRuns.ts';

// PDFKit sets a text in one font and from left to right. This module sets any other text.

/** Text in several fonts or directions. `pdf` must already have its font size and color. */
export interface MixedText {
  text: string;
  font: BaseFont;
  color: string;
  lineHeight: number;
}

/** Inter's baseline, as a fraction of its line height from the top. */
const BASELINE_RATIO = 0.8;

/** The fraction of a line's unused width that is left of it. */
const OFFSET_RATIOS = { left: 0, center: 0.5, right: 1 };

function measureRun(pdf: Pdf, run: TextRun, font: BaseFont): number {
  return pdf.font(run.fallbackFont ?? font).widthOfString(run.text);
}

export function measureMixedLine(pdf: Pdf, line: string, font: BaseFont): number {
  return splitIntoRuns(line).reduce((width, run) => width + measureRun(pdf, run, font), 0);
}

/** Breaks at spaces, and anywhere in a word that is wider than `maxWidth`, as CJK text often is. */
function wrapParagraph(pdf: Pdf, paragraph: string, font: BaseFont, maxWidth: number): string[] {
  const measure = (text: string): number => measureMixedLine(pdf, text, font);
  const tokens = paragraph
    .split(/( )/)
    .flatMap((word) => (measure(word) > maxWidth ? splitIntoGraphemes(word) : word));
  const lines: string[] = [];
  let line = '';
  let lineWidth = 0;
  for (const token of tokens) {
    const tokenWidth = measure(token);
    if (token.trim() !== '' && lineWidth + tokenWidth > maxWidth) {
      lines.push(line.trimEnd());
      line = '';
      lineWidth = 0;
    }
    line += token;
    lineWidth += tokenWidth;
  }
  return [...lines, line.trimEnd()];
}

function wrapLines(pdf: Pdf, { text, font }: MixedText, column: Column): string[] {
  return text.split('\n').flatMap((paragraph) => wrapParagraph(pdf, paragraph, font, column.width));
}

export function measureMixedHeight(pdf: Pdf, mixedText: MixedText, column: Column): number {
  return wrapLines(pdf, mixedText, column).length * mixedText.lineHeight;
}

function drawLine(pdf: Pdf, line: string, font: BaseFont, column: Column, top: number): void {
  const baselineY = top + BASELINE_RATIO * pdf.font(font).currentLineHeight();
  const unusedWidth = column.width - measureMixedLine(pdf, line, font);
  let x = column.x + unusedWidth * OFFSET_RATIOS[column.align ?? 'left'];
  for (const run of splitIntoRuns(line)) {
    pdf.font(run.fallbackFont ?? font);
    pdf.text(run.text, x, baselineY, { baseline: 'alphabetic', lineBreak: false });
    x += measureRun(pdf, run, font);
  }
}

/** Draws from `top`, continues on new pages, and leaves `pdf.y` below the last line. */
export function drawMixedText(pdf: Pdf, mixedText: MixedText, column: Column, top: number): void {
  const { font, lineHeight, color } = mixedText;
  let y = top;
  for (const line of wrapLines(pdf, mixedText, column)) {
    if (y + lineHeight > pdf.page.maxY()) y = pdf.addPage().fillColor(color).y;
    drawLine(pdf, line, font, column, y);
    y += lineHeight;
  }
  pdf.y = y;
}
