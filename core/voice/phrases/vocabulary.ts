import type { Hull } from '../../schemas/boat';
import type { Verdict } from '../../schemas/status';

export const VERDICT_LABELS: Record<Verdict, string> = {
  go: 'Go',
  caution: 'Caution',
  nogo: 'No-go',
  unknown: 'Unknown',
};

export const HULL_NOUNS: Record<Hull, string> = {
  skiff: 'skiff',
  center_console: 'center console',
  bay_boat: 'bay boat',
  pontoon: 'pontoon',
  jon: 'jon boat',
  other: 'boat',
};

/** Clockwise from 0°. */
export const COMPASS_POINTS = [
  'north',
  'northeast',
  'east',
  'southeast',
  'south',
  'southwest',
  'west',
  'northwest',
];
