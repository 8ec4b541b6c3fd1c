import type { Phrasebook } from '../phrasebook';
import type { ReasonTraits } from '../reasonTraits';

export const VISIBILITY_PHRASES: Phrasebook<ReasonTraits> = {
  visibilityStatement: [
    { when: { detail: ['compact', 'minimal'] }, variants: ['{visibilityClause}'] },
    {
      when: { verdict: 'go' },
      variants: [
        '{visibilityClause}, near the limit, so turn back if it gets any thicker',
        '{visibilityClause} — enough to find your way, but close to the limit',
      ],
    },
    {
      when: { isClearingForecast: true, verdict: 'nogo' },
      variants: [
        "{visibilityClause}, so sit tight: it's forecast to clear around {clearingTime}",
        '{visibilityClause} — too thick to run in, but due to lift around {clearingTime}',
      ],
    },
    {
      when: { isClearingForecast: true },
      variants: [
        "{visibilityClause}, so go slow or wait: it's forecast to clear around {clearingTime}",
        '{visibilityClause} — keep a sharp lookout, though it should lift around {clearingTime}',
      ],
    },
    {
      when: { verdict: 'nogo' },
      variants: [
        '{visibilityClause} — too thick to run in',
        "{visibilityClause}, and other boats won't see you in time",
        '{visibilityClause} — not enough to find the next marker',
      ],
    },
    {
      when: { margin: 'slight' },
      variants: [
        '{visibilityClause} — a bit murky, so keep a good lookout',
        '{visibilityClause}, so switch your lights on',
      ],
    },
    {
      variants: [
        '{visibilityClause}, so go slow with your lights on',
        '{visibilityClause} — slow down and {visibilityAdvice}',
        '{visibilityClause}, so {visibilityAdvice} and listen for other boats',
      ],
    },
  ],
  visibilityClause: [
    {
      when: { isForecast: true },
      variants: [
        'visibility [is|was] forecast at {visibility} {where}{second}',
        'the forecast [has|had] visibility down to {visibility} {where}{second}',
      ],
    },
    {
      variants: [
        'visibility [is|was] down to {visibility} {where}{second}',
        'visibility {where} [is|was] {visibility}{second}',
      ],
    },
  ],
  visibilityAdvice: [
    { when: { waterwayType: 'river' }, variants: ['keep the bank in sight'] },
    { when: { waterwayType: 'icw' }, variants: ['run marker to marker'] },
    { variants: ['keep the shore in sight'] },
  ],
};
