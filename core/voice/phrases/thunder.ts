import type { Phrasebook } from '../phrasebook';
import type { ReasonTraits } from '../reasonTraits';

export const THUNDER_PHRASES: Phrasebook<ReasonTraits> = {
  thunderStatement: [
    { when: { detail: ['compact', 'minimal'] }, variants: ['{thunderClause}'] },
    { when: { detail: 'brief', verdict: 'nogo' }, variants: ['{thunderClause} — stay ashore'] },
    { when: { detail: 'brief' }, variants: ['{thunderClause} — watch the sky'] },
    {
      when: { verdict: 'nogo' },
      variants: [
        '{thunderClause}, and a(n) {hull} is no place to meet lightning',
        '{thunderClause} — stay ashore until they pass',
        '{thunderClause}, so keep the {hull} {berth} until they clear',
      ],
    },
    {
      variants: [
        '{thunderClause}, so stay within a quick run of {launch}',
        '{thunderClause} — head in at the first rumble',
        '{thunderClause}, so watch the sky and keep the trip short',
      ],
    },
  ],
  thunderClause: [
    {
      when: { verdict: 'nogo' },
      variants: [
        'the forecast [says|said] thunderstorms [are|were] likely {where}{second}',
        'the forecast [calls|called] for thunderstorms {where}{second}',
      ],
    },
    {
      variants: [
        'the forecast [has|had] a chance of thunderstorms {where}{second}',
        'scattered thunderstorms [are|were] forecast {where}{second}',
      ],
    },
  ],
};
