import type { DamageMark } from '@domain/inspections';
import {
  extendStroke,
  findMarkAt,
  getMarkPosition,
  toDrawingPoint,
  upsertMark,
} from './inspection.model';

function buildMark(fields: Partial<DamageMark> = {}): DamageMark {
  return { id: 'first', x: 220, y: 95, kind: 'chip', note: '', photoKeys: [], ...fields };
}

describe('toDrawingPoint', () => {
  const size = { width: 600, height: 320 };

  it('scales a touch to the drawing', () => {
    expect(toDrawingPoint({ x: 100.2, y: 50 }, 300, size)).toEqual({ x: 200, y: 100 });
  });

  it('keeps a stroke that leaves the pad on its edge', () => {
    expect(toDrawingPoint({ x: -20, y: 400 }, 300, size)).toEqual({ x: 0, y: 320 });
  });
});

describe('findMarkAt', () => {
  it('finds the nearer of two marks', () => {
    const marks = [buildMark(), buildMark({ id: 'second', x: 245 })];

    expect(findMarkAt(marks, { x: 236, y: 95 })?.id).toBe('second');
  });

  it('finds nothing away from every mark', () => {
    expect(findMarkAt([buildMark()], { x: 250, y: 95 })).toBeUndefined();
  });
});

describe('getMarkPosition', () => {
  it('keeps the tapped point', () => {
    expect(getMarkPosition('hood', { x: 200, y: 70 }, [])).toEqual({ x: 200, y: 70 });
  });

  it('moves the mark to an area that was chosen afterwards', () => {
    expect(getMarkPosition('roof', { x: 200, y: 70 }, [])).toEqual({ x: 220, y: 261 });
  });

  it('avoids a mark at the center of the area', () => {
    expect(getMarkPosition('hood', null, [buildMark()])).toEqual({ x: 220, y: 71 });
  });
});

describe('upsertMark', () => {
  it('keeps the number of an edited mark', () => {
    const marks = upsertMark(
      [buildMark(), buildMark({ id: 'second' })],
      buildMark({ kind: 'dent' }),
    );

    expect(marks.map(({ kind }) => kind)).toEqual(['dent', 'chip']);
  });
});

describe('extendStroke', () => {
  it("stops at the API's limit of 5,000 points", () => {
    const signature = [Array(5000).fill({ x: 1, y: 1 })];

    expect(extendStroke(signature, { x: 2, y: 2 }).flat()).toHaveLength(5000);
  });
});
