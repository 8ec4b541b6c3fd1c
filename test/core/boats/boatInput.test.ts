import { describe, expect, it } from 'vitest';

import { boatInputSchema } from '../../../core/schemas/boat';

function parseBoat(overrides) {
  return boatInputSchema.safeParse({
    name: 'Mudminnow',
    lengthFt: 16,
    hull: 'skiff',
    ...overrides,
  });
}

function listMessages(overrides) {
  return parseBoat(overrides).error?.issues.map(({ message }) => message);
}

describe('boat length', () => {
  it.each([
    [8, 8],
    [40, 40],
    [' 16 ', 16],
    ['16.5', 16.5],
    ['16,5', 16.5],
    ['16 ft', 16],
    ['16FT.', 16],
    ['16 feet', 16],
    ['16-foot', 16],
    ["16'", 16],
    [`16' 6"`, 16.5],
    ["16'6", 16.5],
    ['16’ 6”', 16.5],
    ['16 ft 9 in', 16.75],
  ])('reads %j as %d ft', (lengthFt, expectedFt) => {
    expect(parseBoat({ lengthFt }).data.lengthFt).toBe(expectedFt);
  });

  it.each([
    7.9,
    50,
    '50',
    `40' 1"`,
    '',
    'sixteen',
    '16 m',
    '16 6',
    `16' 12"`,
    '1e1',
    '0x10',
    '-16',
    '16,500',
    null,
    NaN,
  ])('rejects %j', (lengthFt) => {
    expect(listMessages({ lengthFt })).toEqual(['Enter a length between 8 and 40 ft.']);
  });
});

describe('boat name', () => {
  it.each([`<b>"Reel" Time's</b>`, '🎣'.repeat(40), '🏴‍☠️ Señor'])('keeps %s', (name) => {
    expect(parseBoat({ name }).data.name).toBe(name);
  });

  it.each([
    ['   ', 'Give your boat a name.'],
    ['x'.repeat(41), 'Keep the name to 40 characters.'],
    ['a\u0000b', 'Use only letters, numbers, symbols and emoji in the name.'],
    ['a\ud800', 'Use only letters, numbers, symbols and emoji in the name.'],
  ])('rejects %j', (name, message) => {
    expect(listMessages({ name })).toEqual([message]);
  });
});
