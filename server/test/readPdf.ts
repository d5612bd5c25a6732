import { extractText } from 'unpdf';

/** Returns the text of each page of a PDF. */
export async function readPdfPages(pdf: Buffer) {
  return (await extractText(new Uint8Array(pdf))).text;
}

export async function readPdfText(pdf: Buffer) {
  return (await readPdfPages(pdf)).join('\n');
}
