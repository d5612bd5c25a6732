import sharp from 'sharp';
import {
  createSignaturePath,
  MARK_RADIUS,
  SIGNATURE_SIZE,
  type Signature,
} from '../../domain/inspections.ts';
import type { Point } from '../../domain/vehicleAreas.ts';
import { OUTLINE_SIZE, OUTLINE_VIEWS, type OutlineMaterial } from '../../domain/vehicleOutline.ts';

// Mail clients do not show SVG, so the drawings are sent as PNG.

const MATERIAL_ATTRIBUTES: Record<OutlineMaterial, string> = {
  body: 'fill="#f8fafc" stroke="#334155" stroke-width="1.6"',
  glass: 'fill="#dbe4f3" stroke="#64748b"',
  seam: 'fill="none" stroke="#94a3b8"',
  tire: 'fill="#475569"',
  rim: 'fill="#f1f5f9" stroke="#64748b"',
  headlamp: 'fill="#fef3c7" stroke="#64748b"',
  tailLamp: 'fill="#fecaca" stroke="#64748b"',
};

/** The digits 0 to 9 as strokes in an 8 by 12 box, because the server may have no fonts. */
const DIGIT_PATHS = [
  'M4 0C-.6 0-.6 12 4 12C8.6 12 8.6 0 4 0Z',
  'M1.5 2.5L5 0V12',
  'M.5 3C1-1 7.5-1 7.5 3.2C7.5 6 3 8.5 .5 12H7.7',
  'M.7 2.2C2-1 7.2-.6 7.2 2.9C7.2 5 5 5.7 3.5 5.7C9.3 5.7 8.4 12 4 12C2.3 12 1 11.2 .4 9.7',
  'M6 12V0L0 8.6H8',
  'M7 0H1.6L1 5.6C4 3.2 7.6 5 7.6 8.2C7.6 12.6 2 13 .5 10',
  'M6.8 1C3-1.8 .4 2 .4 8C.4 13.4 7.6 13.4 7.6 8.2C7.6 3.8 1 3.6 .4 8',
  'M.4 0H7.6L2.8 12',
  'M4 5.6C-.2 5.6-.2 0 4 0C8.2 0 8.2 5.6 4 5.6C-.9 5.6-.9 12 4 12C8.9 12 8.9 5.6 4 5.6Z',
  'M1.2 11C5 13.8 7.6 10 7.6 4C7.6-1.4 .4-1.4 .4 3.8C.4 8.2 7 8.4 7.6 4',
];
const DIGIT_ADVANCE = 10.5;

/** Twice the displayed size, for high-density screens. */
const DENSITY_DPI = 144;

function renderPng(size: { width: number; height: number }, content: string): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size.width}" height="${size.height}"
    stroke-linecap="round" stroke-linejoin="round">${content}</svg>`;
  return sharp(Buffer.from(svg), { density: DENSITY_DPI })
    .flatten({ background: '#ffffff' })
    .png()
    .toBuffer();
}

function drawMark({ x, y }: Point, markNumber: number): string {
  const digits = [...String(markNumber)].map(Number);
  const left = x - 4 - (DIGIT_ADVANCE * (digits.length - 1)) / 2;
  const digitElements = digits.map(
    (digit, index) =>
      `<path transform="translate(${left + index * DIGIT_ADVANCE} ${y - 6})" d="${DIGIT_PATHS[digit]}"/>`,
  );
  return `<g fill="none" stroke="#ffffff" stroke-width="2">
    <circle cx="${x}" cy="${y}" r="${MARK_RADIUS}" fill="#c2410c"/>${digitElements.join('')}</g>`;
}

/** Returns a PNG of the vehicle outline with `marks` numbered from 1. */
export function renderOutlineImage(marks: readonly Point[]): Promise<Buffer> {
  const views = OUTLINE_VIEWS.map(({ transform, paths }) => {
    const elements = paths.map(
      ({ material, d }) => `<path ${MATERIAL_ATTRIBUTES[material]} d="${d}"/>`,
    );
    return `<g transform="${transform}">${elements.join('')}</g>`;
  });
  const markElements = marks.map((mark, index) => drawMark(mark, index + 1));
  return renderPng(OUTLINE_SIZE, [...views, ...markElements].join(''));
}

export function renderSignatureImage(signature: Signature): Promise<Buffer> {
  const d = createSignaturePath(signature);
  return renderPng(
    SIGNATURE_SIZE,
    `<path fill="none" stroke="#0f172a" stroke-width="5" d="${d}"/>`,
  );
}
