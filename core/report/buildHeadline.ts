import type { Headline, ReportRequest } from './types';
import { requireDefined } from '../requireDefined';
import type { WaterwayAssessment } from '../verdict/types';
import { capitalizeText } from '../voice/grammar';
import { composeOverview } from '../voice/headline/composeOverview';
import { composeTiming } from '../voice/headline/composeTiming';
import { findWorsening } from '../voice/headline/findWorsening';
import { VERDICT_LABELS } from '../voice/phrases/vocabulary';
import { describeWaterways } from '../voice/waterwayNames';

export function buildHeadline(
  request: ReportRequest,
  assessments: readonly WaterwayAssessment[],
): Headline {
  const home = requireDefined(assessments[0], 'home waterway');
  const { verdict } = home.current;
  const isUniform = assessments.every(({ current }) => current.verdict === verdict);
  const label = VERDICT_LABELS[verdict];

  const trends = assessments.map((assessment) => ({
    ...assessment,
    worsening: findWorsening(request, assessment),
  }));
  const timing = composeTiming(request, trends);
  const overview = composeOverview(request, trends, timing.isUrgent);
  // An overview of only good news yields the first position to a deadline or a warning.
  const isTimingFirst = isUniform && verdict === 'go' && timing.isUrgent;
  const sentences = isTimingFirst ? [timing.text, overview] : [overview, timing.text];

  return {
    verdict,
    title: isUniform ? label : `${label} on ${describeWaterways([home], request)}`,
    summary: sentences
      .filter((sentence) => sentence !== '')
      .map((sentence) => `${capitalizeText(sentence)}.`)
      .join(' '),
    isStale: (isUniform ? assessments : [home]).some(({ current }) => current.isStale),
  };
}
