/**
 * The inspection drawing: a car from above, nose up, with its two sides unfolded beside it.
 * Stored damage marks are points in this coordinate space, so panels must stay where they are.
 */
export const OUTLINE_SIZE = { width: 440, height: 460 } as const;

/** Each renderer maps a material to its own fill and stroke. */
export type OutlineMaterial = 'body' | 'glass' | 'seam' | 'tire' | 'rim' | 'headlamp' | 'tailLamp';

export interface OutlinePath {
  material: OutlineMaterial;
  /** SVG path data. */
  d: string;
}

export interface OutlineView {
  /** The affine transform from the view's own coordinates to the drawing's, in SVG's order. */
  matrix: [number, number, number, number, number, number];
  paths: OutlinePath[];
}

const WHEEL_CENTER_Y = 94;
const SPOKE_COUNT = 5;

function createCirclePath(x: number, y: number, radius: number): string {
  const halfCircle = `a${radius} ${radius} 0 1 0`;
  return `M${x - radius} ${y}${halfCircle} ${2 * radius} 0${halfCircle} ${-2 * radius} 0Z`;
}

function createWheelPaths(x: number): OutlinePath[] {
  const spokes = Array.from({ length: SPOKE_COUNT }, (_, index) => {
    const angle = (2 * Math.PI * index) / SPOKE_COUNT;
    const [spreadA, spreadB] = [angle - 0.2, angle + 0.2].map(
      (spread) => `${(19 * Math.sin(spread)).toFixed(1)} ${(-19 * Math.cos(spread)).toFixed(1)}`,
    );
    return `M${x} ${WHEEL_CENTER_Y}l${spreadA}M${x} ${WHEEL_CENTER_Y}l${spreadB}`;
  });
  return [
    { material: 'tire', d: createCirclePath(x, WHEEL_CENTER_Y, 28) },
    { material: 'rim', d: createCirclePath(x, WHEEL_CENTER_Y, 19.5) },
    { material: 'seam', d: spokes.join('') },
    { material: 'rim', d: createCirclePath(x, WHEEL_CENTER_Y, 4.5) },
  ];
}

/** x runs from the nose (0) to the tail (400), and y from the roof (0) to the ground (122). */
const SIDE_PATHS: OutlinePath[] = [
  {
    material: 'body',
    d: `M9 105C3 104 1 99 2 93L0 78C0 69 3 63 11 59C32 49 72 42 112 39
        C134 24 156 9 182 5C212 0 258 1 284 7C308 13 332 26 352 35C366 37 381 37 393 36
        C396 41 395 50 396 58C400 63 401 72 400 82C399 92 395 98 386 100L348 104
        A33 33 0 1 0 284 105H109A33 33 0 1 0 47 105Z`,
  },
  { material: 'glass', d: 'M128 42C146 27 164 14 185 11C197 9 209 8 221 8L216 41Z' },
  { material: 'glass', d: 'M228 8C248 8 266 10 281 13L292 38L223 41Z' },
  { material: 'glass', d: 'M287 15C301 19 314 26 324 33C321 36 308 37 297 38Z' },
  {
    material: 'seam',
    d: `M122 43C116 58 117 80 122 97H272C274 78 284 64 296 57C299 51 298 44 295 38
        M219 41C216 60 216 80 218 97M48 72L33 62M347 76L396 62M2 84H22L27 96H3`,
  },
  { material: 'seam', d: 'M62 54C150 48 270 46 358 46M132 86C180 86 226 84 264 80' },
  { material: 'rim', d: 'M190 55h15a2.5 2.5 0 0 1 0 5h-15a2.5 2.5 0 0 1 0-5Z' },
  { material: 'rim', d: 'M266 52h15a2.5 2.5 0 0 1 0 5h-15a2.5 2.5 0 0 1 0-5Z' },
  { material: 'body', d: 'M134 44C133 37 139 32 148 33C152 34 153 42 149 44Z' },
  { material: 'headlamp', d: 'M4 66C14 59 28 55 43 54C39 62 24 69 3 72Z' },
  { material: 'tailLamp', d: 'M395 44L364 46C369 53 382 56 396 55Z' },
  ...createWheelPaths(78),
  ...createWheelPaths(316),
];

/** x is the distance from the center line, and y runs from the nose (0) to the tail (400). */
const TOP_PATHS: OutlinePath[] = [
  { material: 'body', d: 'M-72 130L-87 136C-91 138-91 146-87 146L-72 142Z' },
  { material: 'body', d: 'M72 130L87 136C91 138 91 146 87 146L72 142Z' },
  {
    material: 'body',
    d: `M0 0C26 0 48 4 60 15C71 26 75 48 76 78C76 110 74 150 74 200C74 250 77 290 76 320
        C75 350 72 374 63 387C55 397 28 400 0 400C-28 400-55 397-63 387C-72 374-75 350-76 320
        C-77 290-74 250-74 200C-74 150-76 110-76 78C-75 48-71 26-60 15C-48 4-26 0 0 0Z`,
  },
  { material: 'glass', d: 'M-61 122C-38 101 38 101 61 122L49 173C28 163-28 163-49 173Z' },
  { material: 'glass', d: 'M-46 292C-24 298 24 298 46 292L54 335C34 351-34 351-54 335Z' },
  { material: 'glass', d: 'M-67 132L-55 179V219H-68ZM-68 225H-55C-55 250-54 272-53 286L-62 322Z' },
  { material: 'glass', d: 'M67 132L55 179V219H68ZM68 225H55C55 250 54 272 53 286L62 322Z' },
  {
    material: 'seam',
    d: `M-64 116C-64 80-59 50-50 31M64 116C64 80 59 50 50 31M-33 19C-14 14 14 14 33 19
        M-30 96C-29 70-26 48-21 30M30 96C29 70 26 48 21 30
        M-49 173C-48 210-48 255-46 292M49 173C48 210 48 255 46 292
        M-57 341L-52 379M57 341L52 379M-30 387C-12 389 12 389 30 387
        M-26 182H26a5 5 0 0 1 5 5V212a5 5 0 0 1-5 5H-26a5 5 0 0 1-5-5V187a5 5 0 0 1 5-5Z`,
  },
  { material: 'headlamp', d: 'M-34 11C-50 13-62 22-67 42C-55 35-41 24-34 11Z' },
  { material: 'headlamp', d: 'M34 11C50 13 62 22 67 42C55 35 41 24 34 11Z' },
  { material: 'tailLamp', d: 'M-66 370C-56 379-44 383-30 385V392C-48 391-61 387-66 370Z' },
  { material: 'tailLamp', d: 'M66 370C56 379 44 383 30 385V392C48 391 61 387 66 370Z' },
];

export const OUTLINE_VIEWS: OutlineView[] = [
  { matrix: [0, 1, -1, 0, 128, 30], paths: SIDE_PATHS },
  { matrix: [1, 0, 0, 1, 220, 30], paths: TOP_PATHS },
  { matrix: [0, 1, 1, 0, 312, 30], paths: SIDE_PATHS },
];
