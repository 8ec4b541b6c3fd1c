import { requireDefined } from '../requireDefined';
import { COMPASS_POINTS } from './phrases/vocabulary';
import { rateReading } from '../verdict/factors';
import type { Limits } from '../verdict/types';

/** The boundaries at 0.5 and 2 nm are the verdict's, so no phrase spans two verdicts. */
const VISIBILITY_PHRASES = [
  { belowNm: 0.2, text: 'under a quarter mile' },
  { belowNm: 0.4, text: 'a quarter mile' },
  { belowNm: 0.5, text: 'under half a mile' },
  { belowNm: 0.7, text: 'about half a mile' },
  { belowNm: 0.9, text: 'under a mile' },
  { belowNm: 1.3, text: 'about a mile' },
  { belowNm: 1.8, text: 'a mile and a half' },
  { belowNm: 2, text: 'just under 2 miles' },
];

export function describeKnots(figure: number): string {
  return figure === 1 ? '1 knot' : `${figure} knots`;
}

export function describeFeet(figure: number): string {
  if (figure === 1) return 'a foot';
  return figure === 1.5 ? 'a foot and a half' : `${figure} feet`;
}

/** Says "about" a round height only when that height has the same verdict as `figure`. */
export function describeWaveHeight(figure: number, limits: Limits): string {
  if (figure < 0.8) return 'under a foot';

  const roundHeight = figure >= 1.4 && figure <= 1.6 ? 1.5 : Math.round(figure);
  const differenceInTenths = Math.round((figure - roundHeight) * 10);
  if (differenceInTenths === -3) return `nearly ${describeFeet(roundHeight)}`;
  if (Math.abs(differenceInTenths) > 2) return `over ${describeFeet(Math.floor(figure))}`;
  if (rateReading('wave', roundHeight, limits) === rateReading('wave', figure, limits)) {
    return `about ${describeFeet(roundHeight)}`;
  }
  return `just ${differenceInTenths > 0 ? 'over' : 'under'} ${describeFeet(roundHeight)}`;
}

export function describeVisibility(figure: number): string {
  const phrase = VISIBILITY_PHRASES.find(({ belowNm }) => figure < belowNm);
  return phrase?.text ?? `about ${Math.round(figure)} miles`;
}

export function describeDirection(directionDeg: number): string {
  const index = Math.round((directionDeg / 360) * COMPASS_POINTS.length) % COMPASS_POINTS.length;
  return requireDefined(COMPASS_POINTS.at(index), `compass point for ${directionDeg}°`);
}
