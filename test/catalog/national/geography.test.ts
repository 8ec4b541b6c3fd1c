import { describe, expect, it } from 'vitest';

import { createAddressFinder } from '../../../catalog/national/geography/addresses';
import { readShoreline } from '../../../catalog/national/geography/shoreline';

const shoreline = await readShoreline();
const findAddress = await createAddressFinder();

describe('the shoreline', () => {
  it.each([
    ['the Atlantic', 29.9, -81, true],
    ['Chesapeake Bay', 38.9, -76.4, true],
    ['Lake Michigan', 43, -87, true],
    ['Beaver Island in Lake Michigan', 45.65, -85.55, false],
    ['Kansas', 38.5, -99.5, false],
  ])('has water in %s (%d, %d): %s', (_name, lat, lon, expected) => {
    expect(shoreline.isWater({ lat, lon })).toBe(expected);
  });
});

describe('addresses', () => {
  const HAVRE_DE_GRACE = { lat: 39.549, lon: -76.088 };

  it("prefers the town itself to the nearer center of another town's zip", () => {
    expect(findAddress(HAVRE_DE_GRACE)).toEqual({
      town: 'Havre de Grace',
      state: 'MD',
      zip: '21078',
    });
  });

  it('keeps a published zip', () => {
    expect(findAddress({ lat: 29.886, lon: -81.286, zip: '32080' })).toEqual({
      town: 'St. Augustine',
      state: 'FL',
      zip: '32080',
    });
  });

  it('ignores a published zip that is far away', () => {
    expect(findAddress({ ...HAVRE_DE_GRACE, zip: '32080' }).zip).toBe('21078');
  });

  it('stays in the published state beside a boundary river', () => {
    expect(findAddress({ lat: 43.08, lon: -70.755, state: 'ME' }).state).toBe('ME');
  });
});
