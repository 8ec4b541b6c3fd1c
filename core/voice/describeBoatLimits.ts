import { findHighestGoFigure } from './figures';
import type { BoatProfile } from '../schemas/boat';
import { getLimits } from '../verdict/limits';

export function describeBoatLimits(boat: BoatProfile): string {
  const limits = getLimits(boat, 'nearshore');
  const waveFt = findHighestGoFigure('wave', limits);
  const windKt = findHighestGoFigure('wind', limits);
  return `Comfortable up to about ${waveFt} ft of chop and ${windKt} knots in open water.`;
}
