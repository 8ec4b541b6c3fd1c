import { HULL_NOUNS } from './phrases/vocabulary';
import type { BoatProfile } from '../schemas/boat';

function roundLength(lengthFt: number): number {
  return Math.round(lengthFt * 10) / 10;
}

/** Returns the label form, for example "16 ft skiff". */
export function describeBoat({ lengthFt, hull }: BoatProfile): string {
  return `${roundLength(lengthFt)} ft ${HULL_NOUNS[hull]}`;
}

/** Returns the form used within a sentence, for example "16-foot skiff". */
export function describeBoatInSentence({ lengthFt, hull }: BoatProfile): string {
  return `${roundLength(lengthFt)}-foot ${HULL_NOUNS[hull]}`;
}
