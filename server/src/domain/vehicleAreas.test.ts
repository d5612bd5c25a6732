import { describe, expect, it } from 'vitest';
import { getAreaAt, getAreaCenter, VEHICLE_AREAS } from './vehicleAreas.ts';

describe('getAreaAt', () => {
  it.each([
    [220, 90, 'hood'],
    [50, 200, 'leftFrontDoor'],
    [390, 200, 'rightFrontDoor'],
    [34, 346, 'leftRearWheel'],
    [50, 420, 'rearBumper'],
  ])('names the area at (%i, %i) %s', (x, y, expectedArea) => {
    expect(getAreaAt({ x, y })).toBe(expectedArea);
  });

  it('names the nearest area for a point beside the vehicle', () => {
    expect(getAreaAt({ x: 0, y: 280 })).toBe('leftRearDoor');
  });
});

describe('getAreaCenter', () => {
  it('returns a point inside its own area for every area', () => {
    expect(VEHICLE_AREAS.filter((area) => getAreaAt(getAreaCenter(area)) !== area)).toEqual([]);
  });
});
