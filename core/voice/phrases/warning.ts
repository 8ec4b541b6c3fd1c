import type { Phrasebook } from '../phrasebook';
import type { ReasonTraits } from '../reasonTraits';

/** These have no past forms: a cached warning stays in force until its end time. */
export const WARNING_PHRASES: Phrasebook<ReasonTraits> = {
  warningStatement: [
    {
      when: { detail: 'minimal' },
      variants: ['{warning} {warningPeriod}', 'a(n) {warning} {warningPeriod}'],
    },
    {
      when: { detail: ['brief', 'compact'], verdict: 'nogo' },
      variants: ["{warningOpening} — don't go", '{warningOpening} — stay in'],
    },
    {
      when: { detail: ['brief', 'compact'] },
      variants: ['{warningOpening} — take care', '{warningOpening} — stay close'],
    },
    {
      when: { warningKind: 'severe', waterwayType: ['river', 'icw'] },
      variants: [
        '{warningNotice} — even {waterway} is no shelter from this, so stay ashore',
        'a(n) {warning} runs {warningPeriod}{second}, so stay off {waterway}, sheltered or not',
      ],
    },
    {
      when: { warningKind: 'severe' },
      variants: [
        '{warningNotice} — no boat belongs {location}',
        'a(n) {warning} runs {warningPeriod}{second}, so stay off {waterway}',
      ],
    },
    {
      when: { verdict: 'nogo', hasUsableWaterway: false },
      variants: [
        '{warningOpening} — the {hull} stays {berth}',
        '{warningClause}, so keep the {hull} {berth}',
      ],
    },
    {
      when: { verdict: 'nogo' },
      variants: [
        '{warningOpening} — no place for {boat}',
        "{warningClause}, so don't take the {hull} out there",
      ],
    },
    {
      when: { warningKind: 'open_water' },
      variants: [
        '{warningNotice} — {waterway} has some shelter, but stay close to {launch}',
        'a(n) {warning} runs {warningPeriod}{second}, so keep to the protected parts of {waterway}',
      ],
    },
    { variants: ['{warningOpening} — {warningAdvice}', '{warningClause}, so {warningAdvice}'] },
  ],
  warningNotice: [{ variants: ['{warning} {warningPeriod}{second}'] }],
  warningOpening: [{ variants: ['{warning} {location} {warningPeriod}{second}'] }],
  warningClause: [{ variants: ['a(n) {warning} covers {waterway} {warningPeriod}{second}'] }],
  warningAdvice: [
    {
      when: { warningKind: 'visibility' },
      variants: ['go slow with your lights on', 'expect to lose sight of the markers'],
    },
    {
      when: { warningKind: 'low_water' },
      variants: ['check the depth at {launch}', 'stay in the channel'],
    },
    { when: { warningKind: 'flood' }, variants: ['watch for debris and fast water'] },
    { variants: ['read it before you launch', 'be ready to come in early'] },
  ],
};
