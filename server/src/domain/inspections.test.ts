import { describe, expect, it } from 'vitest';
import { createSignaturePath, isSignatureDrawn } from './inspections.ts';

const start = { x: 10, y: 10 };
const end = { x: 50, y: 40 };

describe('isSignatureDrawn', () => {
  it('accepts a line', () => {
    expect(isSignatureDrawn([[start, end]])).toBe(true);
  });

  it('refuses separate touches, however far apart', () => {
    expect(isSignatureDrawn([[start], [end]])).toBe(false);
  });
});

describe('createSignaturePath', () => {
  it('ends a stroke at its last point', () => {
    expect(createSignaturePath([[start, end]])).toBe('M10 10l0 0Q50 40 50 40');
  });

  it('does not join separate strokes', () => {
    expect(createSignaturePath([[start], [end]])).toBe('M10 10l0 0M50 40l0 0');
  });
});
