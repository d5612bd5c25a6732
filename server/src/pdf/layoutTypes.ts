export type Pdf = PDFKit.PDFDocument;

export interface Column {
  x: number;
  width: number;
  align?: 'left' | 'right' | 'center';
}
