import { openSync } from 'fontkit';
import PDFDocument from 'pdfkit';
import { BASE_FONT_FILES } from './fonts.ts';

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- @types/pdfkit declares a namespace.
  namespace PDFKit.Mixins {
    interface PDFFont {
      /** PDFKit also takes a font that fontkit has opened, which its types omit. */
      registerFont(name: string, font: ReturnType<typeof openSync>): this;
    }
  }
}

// Decoding a font's tables takes most of a document's time, so all documents share these fonts.
const baseFonts = Object.entries(BASE_FONT_FILES).map(([name, file]) => ({
  name,
  font: openSync(file),
}));

/** Returns an empty document in which each `BaseFont` is registered. */
export function createDocument(options: PDFKit.PDFDocumentOptions): PDFKit.PDFDocument {
  const pdf = new PDFDocument(options);
  for (const { name, font } of baseFonts) pdf.registerFont(name, font);
  return pdf;
}
