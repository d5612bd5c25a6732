import { getAreaAt, VEHICLE_AREA_LABELS, type Point } from './vehicleAreas.ts';

export const DAMAGE_KINDS = [
  'scratch',
  'dent',
  'chip',
  'scuff',
  'crack',
  'stain',
  'other',
] as const;
export type DamageKind = (typeof DAMAGE_KINDS)[number];

export const DAMAGE_KIND_LABELS = {
  scratch: 'Scratch',
  dent: 'Dent',
  chip: 'Chip',
  scuff: 'Scuff',
  crack: 'Crack',
  stain: 'Stain',
  other: 'Other damage',
} as const satisfies Record<DamageKind, string>;

export const INSPECTION_LIMITS = {
  markCount: 40,
  photosPerMark: 4,
  markNoteLength: 500,
  signaturePointCount: 5000,
} as const;

/** The radius of a mark's numbered disc, in the outline's coordinates. */
export const MARK_RADIUS = 15;

/** `x` and `y` are integers in the outline's coordinates. */
export interface DamageMark extends Point {
  id: string;
  kind: DamageKind;
  note: string;
  /** Storage keys of the job's `damage` photos, which may upload after the inspection. */
  photoKeys: string[];
}

/** What the customer signs, in the app and on their copy. */
export const INSPECTION_AGREEMENT =
  'I agree that this shows the condition of my vehicle before any work.';

export const SIGNATURE_SIZE = { width: 600, height: 320 } as const;

/** Pen strokes, each a list of integer points within `SIGNATURE_SIZE`. */
export type Signature = Point[][];

const MIN_SIGNATURE_LENGTH = 40;

/** Returns false for an empty pad or an accidental touch. */
export function isSignatureDrawn(signature: Signature): boolean {
  const segmentLengths = signature.flatMap((stroke) =>
    stroke.map((point, index) => {
      const previous = stroke[index - 1] ?? point;
      return Math.hypot(point.x - previous.x, point.y - previous.y);
    }),
  );
  return segmentLengths.reduce((total, length) => total + length, 0) >= MIN_SIGNATURE_LENGTH;
}

/** Returns SVG path data that smooths each stroke with curves through its segments' midpoints. */
export function createSignaturePath(signature: Signature): string {
  const commands = signature.flatMap((stroke) =>
    stroke.map(({ x, y }, index) => {
      // The zero-length line draws a single-point stroke as a dot.
      if (index === 0) return `M${x} ${y}l0 0`;
      const next = stroke[index + 1] ?? { x, y };
      return `Q${x} ${y} ${(x + next.x) / 2} ${(y + next.y) / 2}`;
    }),
  );
  return commands.join('');
}

/** Returns a title such as "Scratch · Left front door". */
export function getMarkTitle(mark: DamageMark): string {
  return `${DAMAGE_KIND_LABELS[mark.kind]} · ${VEHICLE_AREA_LABELS[getAreaAt(mark)]}`;
}
