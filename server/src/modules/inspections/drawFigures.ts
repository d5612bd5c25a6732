import {
  createSignaturePath,
  MARK_RADIUS,
  SIGNATURE_SIZE,
  type Signature,
} from '../../domain/inspections.ts';
import type { Point } from '../../domain/vehicleAreas.ts';
import { OUTLINE_SIZE, OUTLINE_VIEWS, type OutlineMaterial } from '../../domain/vehicleOutline.ts';
import { COLORS, createLabel, drawBlocks, type Column, type Pdf } from '../../pdf/drawing.ts';

const MATERIAL_STYLES: Record<OutlineMaterial, { fill?: string; stroke: string; width: number }> = {
  body: { fill: '#f8fafc', stroke: '#334155', width: 1.6 },
  glass: { fill: '#dbe4f3', stroke: '#64748b', width: 1 },
  seam: { stroke: '#94a3b8', width: 1 },
  tire: { fill: '#475569', stroke: '#475569', width: 1 },
  rim: { fill: '#f1f5f9', stroke: '#64748b', width: 1 },
  headlamp: { fill: '#fef3c7', stroke: '#64748b', width: 1 },
  tailLamp: { fill: '#fecaca', stroke: '#64748b', width: 1 },
};

export const BADGE_RADIUS = 10;

/** Draws the numbered disc of the mark at `index`, centered on the point. */
export function drawMarkBadge(pdf: Pdf, { x, y }: Point, index: number): void {
  pdf.circle(x, y, BADGE_RADIUS).lineWidth(1.5).fillAndStroke(COLORS.accent, 'white');
  const column: Column = { x: x - BADGE_RADIUS, width: 2 * BADGE_RADIUS, align: 'center' };
  drawBlocks(pdf, [{ text: String(index + 1), style: 'strong', color: 'white' }], column, y - 6);
}

/** Draws the outline from `top` with its left edge at `left`, and returns the y below it. */
export function drawOutline(pdf: Pdf, marks: readonly Point[], left: number, top: number): number {
  const scale = BADGE_RADIUS / MARK_RADIUS;
  pdf.save().translate(left, top).scale(scale).lineCap('round').lineJoin('round');
  for (const { matrix, paths } of OUTLINE_VIEWS) {
    pdf.save().transform(...matrix);
    for (const { material, d } of paths) {
      const { fill, stroke, width } = MATERIAL_STYLES[material];
      pdf.path(d).lineWidth(width);
      if (fill) pdf.fillAndStroke(fill, stroke);
      else pdf.stroke(stroke);
    }
    pdf.restore();
  }
  pdf.restore();

  const column = { x: left, width: OUTLINE_SIZE.width * scale };
  drawBlocks(pdf, [createLabel('Left')], column, top);
  drawBlocks(pdf, [createLabel('Front')], { ...column, align: 'center' }, top);
  drawBlocks(pdf, [createLabel('Right')], { ...column, align: 'right' }, top);
  marks.forEach(({ x, y }, index) =>
    drawMarkBadge(pdf, { x: left + x * scale, y: top + y * scale }, index),
  );
  return top + OUTLINE_SIZE.height * scale;
}

/** Draws `signature` across `column` from `top`, and returns the y coordinate below it. */
export function drawSignature(pdf: Pdf, signature: Signature, column: Column, top: number): number {
  const scale = column.width / SIGNATURE_SIZE.width;
  pdf.save().translate(column.x, top).scale(scale).lineCap('round').lineJoin('round');
  pdf.path(createSignaturePath(signature)).lineWidth(5).stroke(COLORS.heading).restore();
  return top + SIGNATURE_SIZE.height * scale;
}
