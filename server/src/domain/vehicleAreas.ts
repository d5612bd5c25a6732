import { OUTLINE_SIZE } from './vehicleOutline.ts';

export interface Point {
  x: number;
  y: number;
}

export const VEHICLE_AREA_LABELS = {
  frontBumper: 'Front bumper',
  hood: 'Hood',
  windshield: 'Windshield',
  roof: 'Roof',
  rearWindow: 'Rear window',
  trunk: 'Trunk or tailgate',
  rearBumper: 'Rear bumper',
  leftFender: 'Left fender',
  leftFrontWheel: 'Left front wheel',
  leftMirror: 'Left mirror',
  leftFrontDoor: 'Left front door',
  leftRearDoor: 'Left rear door',
  leftWindows: 'Left windows',
  leftRearWheel: 'Left rear wheel',
  leftQuarterPanel: 'Left quarter panel',
  rightFender: 'Right fender',
  rightFrontWheel: 'Right front wheel',
  rightMirror: 'Right mirror',
  rightFrontDoor: 'Right front door',
  rightRearDoor: 'Right rear door',
  rightWindows: 'Right windows',
  rightRearWheel: 'Right rear wheel',
  rightQuarterPanel: 'Right quarter panel',
} as const;

export type VehicleArea = keyof typeof VEHICLE_AREA_LABELS;

type Bounds = [left: number, top: number, right: number, bottom: number];

interface Region {
  area: VehicleArea;
  bounds: Bounds;
}

const CENTER_REGIONS: Region[] = [
  { area: 'frontBumper', bounds: [0, 26, 440, 52] },
  { area: 'hood', bounds: [156, 52, 284, 138] },
  { area: 'windshield', bounds: [162, 138, 278, 198] },
  { area: 'roof', bounds: [168, 198, 272, 324] },
  { area: 'rearWindow', bounds: [166, 324, 274, 376] },
  { area: 'trunk', bounds: [162, 376, 278, 414] },
  { area: 'rearBumper', bounds: [0, 414, 440, 434] },
];

/** The bounds are those on the left. The right side mirrors them. */
const SIDE_REGIONS: { left: VehicleArea; right: VehicleArea; bounds: Bounds }[] = [
  { left: 'leftFrontWheel', right: 'rightFrontWheel', bounds: [6, 80, 62, 136] },
  { left: 'leftRearWheel', right: 'rightRearWheel', bounds: [6, 318, 62, 374] },
  { left: 'leftMirror', right: 'rightMirror', bounds: [126, 156, 148, 180] },
  { left: 'leftMirror', right: 'rightMirror', bounds: [82, 162, 98, 184] },
  { left: 'leftWindows', right: 'rightWindows', bounds: [87, 158, 128, 354] },
  { left: 'leftWindows', right: 'rightWindows', bounds: [144, 162, 168, 352] },
  { left: 'leftFender', right: 'rightFender', bounds: [62, 78, 90, 150] },
  { left: 'leftFender', right: 'rightFender', bounds: [144, 52, 162, 156] },
  { left: 'leftFrontDoor', right: 'rightFrontDoor', bounds: [22, 150, 87, 248] },
  { left: 'leftRearDoor', right: 'rightRearDoor', bounds: [22, 248, 87, 324] },
  { left: 'leftQuarterPanel', right: 'rightQuarterPanel', bounds: [52, 324, 96, 414] },
  { left: 'leftQuarterPanel', right: 'rightQuarterPanel', bounds: [144, 352, 166, 414] },
];

function mirrorBounds([left, top, right, bottom]: Bounds): Bounds {
  return [OUTLINE_SIZE.width - right, top, OUTLINE_SIZE.width - left, bottom];
}

/** Where regions overlap, the first one wins. An area's first region is its main one. */
const REGIONS: Region[] = [
  ...CENTER_REGIONS,
  ...SIDE_REGIONS.map(({ left, bounds }) => ({ area: left, bounds })),
  ...SIDE_REGIONS.map(({ right, bounds }) => ({ area: right, bounds: mirrorBounds(bounds) })),
];

export const VEHICLE_AREAS: VehicleArea[] = [...new Set(REGIONS.map(({ area }) => area))];

function calculateDistance({ x, y }: Point, [left, top, right, bottom]: Bounds): number {
  return Math.hypot(Math.max(left - x, 0, x - right), Math.max(top - y, 0, y - bottom));
}

/** Returns the area at `point` on the outline, or the nearest one. */
export function getAreaAt(point: Point): VehicleArea {
  return REGIONS.reduce((nearest, region) =>
    calculateDistance(point, region.bounds) < calculateDistance(point, nearest.bounds)
      ? region
      : nearest,
  ).area;
}

/** Returns the position for a mark that is placed by the name of its `area` instead of by a tap. */
export function getAreaCenter(area: VehicleArea): Point {
  const region = REGIONS.find((candidate) => candidate.area === area);
  if (!region) throw new Error(`Vehicle area ${area} has no region.`);
  const [left, top, right, bottom] = region.bounds;
  return { x: Math.round((left + right) / 2), y: Math.round((top + bottom) / 2) };
}
