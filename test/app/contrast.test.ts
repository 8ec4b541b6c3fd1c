import { hex as getContrastRatio } from 'wcag-contrast';

import { type ColorName, PALETTES } from '../../src/theme/palettes';

const VERDICTS = ['go', 'caution', 'nogo', 'unknown'] as const;
const SURFACES = ['canvas', 'card'] as const;
const TINTED_COLORS = ['accent', ...VERDICTS] as const;
const FILLS = TINTED_COLORS.map((name) => `${name}Fill` as const);

function listPairs(foregrounds: readonly ColorName[], backgrounds: readonly ColorName[]) {
  return foregrounds.flatMap((foreground) =>
    backgrounds.map((background) => ({ foreground, background })),
  );
}

const TEXT_PAIRS = [
  ...listPairs(['text', 'muted'], [...SURFACES, ...FILLS]),
  ...TINTED_COLORS.flatMap((name) => listPairs([name], [...SURFACES, `${name}Fill`])),
  ...listPairs(['onAccent'], ['accent', 'marina']),
  ...listPairs(['onVerdict'], VERDICTS),
  ...listPairs(['muted'], ['mapLand']),
  ...listPairs(['mapWaterText'], ['mapWater', 'mapLand']),
  ...listPairs(['onCautionChip'], ['cautionChip']),
];

const GRAPHIC_PAIRS = [
  ...listPairs(['inputBorder', 'marina'], SURFACES),
  ...listPairs(['card', 'onVerdict'], ['cautionGraphic']),
];

describe.each(Object.entries(PALETTES))('the %s palette', (_, palette) => {
  test.each([
    ['text', 4.5, TEXT_PAIRS],
    ['input borders and graphics', 3, GRAPHIC_PAIRS],
  ])('gives %s a contrast ratio of at least %d', (_, minRatio, pairs) => {
    const failingPairs = pairs
      .map((pair) => ({
        ...pair,
        ratio: getContrastRatio(palette[pair.foreground], palette[pair.background]),
      }))
      .filter(({ ratio }) => ratio < minRatio);

    expect(failingPairs).toEqual([]);
  });
});
