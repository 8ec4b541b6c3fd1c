import { buildReasonContext } from './buildReasonContext';
import { capitalizeText } from './grammar';
import { renderPhrase } from './phrasebook';
import { REASON_PHRASES } from './phrases/reason';
import type { VoiceRequest } from './types';
import { getDayOffset } from '../time/calendar';
import type { Assessment } from '../verdict/types';

const MAX_REASON_LENGTH = 150;
const DETAIL_LEVELS = ['full', 'brief', 'compact', 'minimal'] as const;

/** Differs between adjacent waterways and between days, and is constant within a local day. */
function getVariantIndex({ conditions }: VoiceRequest, { waterway, time }: Assessment): number {
  const daysSinceEpoch = getDayOffset(conditions.calendar, time, 0);
  return daysSinceEpoch + conditions.launch.waterways.findIndex(({ id }) => id === waterway.id);
}

/**
 * Returns the one-sentence reason for `assessment`, at the most detailed level that fits
 * `MAX_REASON_LENGTH`. `launchAssessments` covers the launch's waterways over the same period.
 */
export function composeReason(
  request: VoiceRequest,
  assessment: Assessment,
  launchAssessments: readonly Assessment[],
): string {
  const { traits, values } = buildReasonContext(request, assessment, launchAssessments);
  const variantIndex = getVariantIndex(request, assessment);

  let reason = '';
  for (const detail of DETAIL_LEVELS) {
    reason = renderPhrase(REASON_PHRASES, 'reason', {
      traits: { ...traits, detail },
      values,
      variantIndex,
    });
    if (reason.length <= MAX_REASON_LENGTH) break;
  }
  return capitalizeText(reason);
}
