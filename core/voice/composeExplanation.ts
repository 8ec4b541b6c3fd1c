import { buildReasonContext } from './buildReasonContext';
import { findHighestGoFigure } from './figures';
import { capitalizeText } from './grammar';
import { renderPhrase } from './phrasebook';
import { EXPLANATION_PHRASES } from './phrases/explanation';
import { describeFeet, describeKnots } from './quantities';
import type { VoiceRequest } from './types';
import type { CurrentAssessment } from '../verdict/types';

/** Returns the Why sheet's summary: what decides the verdict, and the boat's limit for it. */
export function composeExplanation(request: VoiceRequest, assessment: CurrentAssessment): string {
  const { limits } = assessment;
  const { traits, values } = buildReasonContext(request, assessment);
  const limitValues = {
    waveLimit: describeFeet(findHighestGoFigure('wave', limits)),
    windLimit: describeKnots(findHighestGoFigure('wind', limits)),
    gustLimit: describeKnots(findHighestGoFigure('gust', limits)),
  };
  const context = { traits, values: { ...values, ...limitValues } };
  return capitalizeText(renderPhrase(EXPLANATION_PHRASES, 'explanation', context));
}
