import { expect, it } from 'vitest';

import { formatBoatLength } from '../../../core/boats/formatBoatLength';
import { parseBoatLength } from '../../../core/boats/parseBoatLength';

it.each([
  [16, '16'],
  [16.5, '16.5'],
  [16 + 4 / 12, `16' 4"`],
])('formats %d as %s', (lengthFt, expected) => {
  expect(formatBoatLength(lengthFt)).toBe(expected);
});

it('round-trips every half inch from 8 to 40 ft', () => {
  for (let inches = 8 * 12; inches <= 40 * 12; inches += 0.5) {
    expect(parseBoatLength(formatBoatLength(inches / 12))).toBeCloseTo(inches / 12, 10);
  }
});
