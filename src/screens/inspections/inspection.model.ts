import { z } from 'zod';
import {
  DAMAGE_KINDS,
  INSPECTION_LIMITS,
  isSignatureDrawn,
  MARK_RADIUS,
  type DamageMark,
  type Signature,
} from '@domain/inspections';
import {
  getAreaAt,
  getAreaCenter,
  VEHICLE_AREAS,
  type Point,
  type VehicleArea,
} from '@domain/vehicleAreas';
import type { Job } from '@/backend/types';
import { createOptionalTextSchema, nameSchema } from '@/components/forms/textSchemas';
import { i18n } from '@/i18n/i18n';
import type { InspectionContent } from '@/sync/mutations/inspections';

export function getInspectionContent({ inspection }: Job): InspectionContent {
  return { marks: inspection?.marks ?? [], notes: inspection?.notes ?? '' };
}

export const markFormSchema = z.object({
  kind: z.enum(DAMAGE_KINDS),
  area: z.enum(VEHICLE_AREAS, i18n.t('validation.required')),
  note: createOptionalTextSchema(INSPECTION_LIMITS.markNoteLength).transform((text) => text ?? ''),
  photoKeys: z.array(z.string()),
});

export type MarkFormValues = z.infer<typeof markFormSchema>;

export const notesFormSchema = z.object({
  notes: createOptionalTextSchema().transform((text) => text ?? ''),
});

export const signatureFormSchema = z.object({
  signerName: nameSchema,
  signature: z.custom<Signature>().refine(isSignatureDrawn, i18n.t('inspections:sign.missing')),
});

export type SignatureFormValues = z.infer<typeof signatureFormSchema>;

/** Converts a touch on a view `viewWidth` wide to the nearest point of the drawing that fills it. */
export function toDrawingPoint(
  touch: Point,
  viewWidth: number,
  drawingSize: { width: number; height: number },
): Point {
  const scale = drawingSize.width / viewWidth;
  const convert = (value: number, max: number) =>
    Math.min(Math.max(Math.round(value * scale), 0), max);
  return { x: convert(touch.x, drawingSize.width), y: convert(touch.y, drawingSize.height) };
}

/** A tap this near a mark's center opens that mark, so no mark can cover another's number. */
const MARK_TOUCH_RADIUS = 1.5 * MARK_RADIUS;

export function findMarkAt(marks: readonly DamageMark[], point: Point): DamageMark | undefined {
  const getDistance = (mark: Point) => Math.hypot(mark.x - point.x, mark.y - point.y);
  return marks
    .filter((mark) => getDistance(mark) <= MARK_TOUCH_RADIUS)
    .sort((a, b) => getDistance(a) - getDistance(b))[0];
}

const POSITION_OFFSETS = [0, -24, 24];

/** Returns `point` if it lies in `area`, else a position there that `otherMarks` leave free. */
export function getMarkPosition(
  area: VehicleArea,
  point: Point | null,
  otherMarks: readonly DamageMark[],
): Point {
  if (point && getAreaAt(point) === area) return { x: point.x, y: point.y };
  const center = getAreaCenter(area);
  const freePosition = POSITION_OFFSETS.flatMap((dx) =>
    POSITION_OFFSETS.map((dy) => ({ x: center.x + dx, y: center.y + dy })),
  ).find((position) => getAreaAt(position) === area && !findMarkAt(otherMarks, position));
  return freePosition ?? center;
}

/** Replaces the mark that has the id of `mark`, which keeps its number, or appends `mark`. */
export function upsertMark(marks: readonly DamageMark[], mark: DamageMark): DamageMark[] {
  if (!marks.some(({ id }) => id === mark.id)) return [...marks, mark];
  return marks.map((candidate) => (candidate.id === mark.id ? mark : candidate));
}

function isSignatureFull(signature: Signature): boolean {
  return signature.flat().length >= INSPECTION_LIMITS.signaturePointCount;
}

export function startStroke(signature: Signature, point: Point): Signature {
  return isSignatureFull(signature) ? signature : [...signature, [point]];
}

export function extendStroke(signature: Signature, point: Point): Signature {
  if (isSignatureFull(signature)) return signature;
  return [...signature.slice(0, -1), [...(signature.at(-1) ?? []), point]];
}
