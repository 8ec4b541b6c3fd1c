import { screen } from '@testing-library/react-native';

import { CENTER_CONSOLE, SKIFF } from '../../support/conditionsFixtures';

export const VILANO_ACCOUNT = { boats: [SKIFF, CENTER_CONSOLE], favoriteIds: ['fl-vilano-ramp'] };

export const NEARSHORE_ID = 'st-augustine-nearshore';
export const NEARSHORE_CARD = `today.card.${NEARSHORE_ID}`;
export const ICW_CARD = 'today.card.st-augustine-tolomato';

/** The chip's text is an icon font character followed by the verdict's word. */
export function expectVerdict(testIdPrefix: string, word: string) {
  expect(screen.getByTestId(`${testIdPrefix}.verdict`)).toHaveTextContent(
    new RegExp(`^\\W*${word}$`),
  );
}
