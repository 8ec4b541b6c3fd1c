import type { OverviewTraits } from '../headline/traits';
import type { Phrasebook } from '../phrasebook';

/** The headline's sentence on where the boat can and cannot go now. */
export const OVERVIEW_PHRASES: Phrasebook<OverviewTraits> = {
  overview: [
    { when: { verdict: 'go' }, variants: ['{allGood}{goCaveat}'] },
    { when: { verdict: 'unknown' }, variants: ['{unknown}'] },
    {
      when: { subject: 'others' },
      variants: ['{avoidOthers}{otherBoatNote}{cautionNote}{unknownNote}'],
    },
    { variants: ['{homeState}{alternative}{otherBoatNote}{unknownNote}'] },
  ],
  allGood: [
    { when: { tense: 'past' }, variants: ['{allWaterways} looked good at last check'] },
    { when: { hasDeadline: true }, variants: ['for now, {allWaterways} {look} good'] },
    { variants: ['{allWaterways} {look} good for your {hull}'] },
  ],
  goCaveat: [
    {
      when: { goCaveat: 'near_limit', hasDeadline: false },
      variants: [", though [it's|it was] close to the limit {onCaveatWaterways}"],
    },
    {
      when: { goCaveat: 'no_waves' },
      variants: [', but we have no wave data {onCaveatWaterways}'],
    },
    { variants: [''] },
  ],
  unknown: [
    {
      when: { subject: 'others' },
      variants: ["we can't read {waterways} right now, so don't count on {them}"],
    },
    { when: { subject: 'home' }, variants: ["we can't read {waterways} right now{alternative}"] },
    {
      when: { topic: 'expired' },
      variants: ['the last readings are too old to trust, so refresh before you go'],
    },
    {
      variants: ['no wind or wave readings are coming in, so look for yourself before you launch'],
    },
  ],
  avoidOthers: [
    {
      when: { topic: ['warnings_unchecked', 'retired_zone'] },
      variants: ["take care on {waterways}, where we couldn't check for warnings"],
    },
    {
      when: { topic: 'no_wind' },
      variants: ['take care on {waterways}, where we have no wind reading'],
    },
    { when: { verdict: 'caution', topic: 'none' }, variants: ['take care on {waterways}'] },
    { when: { verdict: 'caution' }, variants: ['take care on {waterways}: {theyAre} {state}'] },
    { when: { topic: 'none' }, variants: ['keep your {hull} off {waterways}'] },
    { when: { isOutside: true }, variants: ['stay inside: {waterways} {are} {state}'] },
    { variants: ['stay off {waterways}: {theyAre} {state}'] },
  ],
  homeState: [
    {
      when: { topic: ['warnings_unchecked', 'retired_zone'], subject: 'all' },
      variants: [
        "we couldn't check for marine warnings, so listen to NOAA Weather Radio before you launch",
      ],
    },
    {
      when: { topic: ['warnings_unchecked', 'retired_zone'] },
      variants: ["we couldn't check for warnings on {waterways}"],
    },
    {
      when: { topic: 'no_wind', subject: 'all' },
      variants: ['we have no wind reading, so size it up yourself before you launch'],
    },
    { when: { topic: 'no_wind' }, variants: ['we have no wind reading for {waterways}'] },
    {
      when: { subject: 'home', isPlural: false, topic: ['wave', 'gust', 'wind'] },
      variants: ["[it's|it was] {state} there"],
    },
    { when: { subject: 'home' }, variants: ['{waterways} {are} {state}'] },
    {
      when: { topic: 'warning', verdict: 'nogo' },
      variants: ['stay ashore: a(n) {warning} is in effect'],
    },
    {
      when: { topic: 'warning' },
      variants: ['a(n) {warning} is in effect, so take care if you go'],
    },
    {
      when: { topic: 'thunder', verdict: 'nogo' },
      variants: ['stay ashore: thunderstorms [are|were] likely {timeOfDay}'],
    },
    {
      when: { topic: 'thunder' },
      variants: ['thunderstorms [are|were] possible {timeOfDay}, so stay close if you go'],
    },
    {
      when: { topic: 'visibility', verdict: 'nogo' },
      variants: ["you [can't|couldn't] see far enough to run a boat {timeOfDay}"],
    },
    { when: { topic: 'visibility' }, variants: ['visibility [is|was] poor {timeOfDay}'] },
    {
      when: { verdict: 'nogo', isDayLost: true, topic: 'none' },
      variants: ['today [is|looked like] a write-off for your {hull}'],
    },
    { when: { verdict: 'nogo', isDayLost: true }, variants: ['today [is|looked] {state}'] },
    {
      when: { verdict: 'nogo', topic: 'none' },
      variants: ["[there's|there was] nowhere to take your {hull} {timeOfDay}"],
    },
    {
      when: { topic: 'none' },
      variants: ['{waterwayCount} waterways [call|called] for care {timeOfDay}'],
    },
    { variants: ["[it's|it was] {state} {timeOfDay}"] },
  ],
  state: [
    { when: { topic: 'warning' }, variants: ['under a(n) {warning}'] },
    { when: { topic: 'thunder', verdict: 'nogo' }, variants: ['in line for thunderstorms'] },
    { when: { topic: 'thunder' }, variants: ['at risk of thunderstorms'] },
    { when: { topic: 'visibility', verdict: 'nogo' }, variants: ['down to almost no visibility'] },
    { when: { topic: 'visibility' }, variants: ['short on visibility'] },
    { when: { topic: 'none', verdict: 'nogo' }, variants: ['out for your {hull}'] },
    { when: { topic: 'none' }, variants: ['borderline for your {hull}'] },
    { when: { verdict: 'nogo' }, variants: ['too {adjective} for your {hull}'] },
    { when: { topic: 'wave' }, variants: ['a bumpy ride for your {hull}'] },
    { variants: ['on the {adjective} side for your {hull}'] },
  ],
  adjective: [
    { when: { topic: 'wind' }, variants: ['windy'] },
    { when: { topic: 'gust' }, variants: ['gusty'] },
    { variants: ['rough'] },
  ],
  alternative: [
    // Every route from this launch starts on the home waterway, so a No-go there closes them all.
    {
      when: { homeVerdict: 'nogo', alternativeVerdict: 'go' },
      variants: [', so launch on {alternativeWaterway} instead'],
    },
    {
      when: { homeVerdict: 'nogo', alternativeVerdict: 'caution' },
      variants: [', but with care you could launch on {alternativeWaterway} instead'],
    },
    {
      when: { alternativeVerdict: 'go' },
      variants: [', so try {alternativeWaterway} instead'],
    },
    {
      when: { alternativeVerdict: 'caution' },
      variants: [', but you could try {alternativeWaterway} with care'],
    },
    { variants: [''] },
  ],
  otherBoatNote: [
    { when: { otherBoatCoverage: 'none' }, variants: [''] },
    {
      when: { subject: 'home', alternativeVerdict: ['go', 'caution'] },
      variants: [', or take your {otherBoat} on {otherBoatWaterways}'],
    },
    { when: { otherBoatCoverage: 'all' }, variants: [', though your {otherBoat} could go'] },
    { variants: [', though your {otherBoat} could handle {otherBoatWaterways}'] },
  ],
  cautionNote: [
    { when: { hasCautionElsewhere: false }, variants: [''] },
    {
      when: { topic: 'none', otherBoatCoverage: 'none' },
      variants: [', and take care on {cautionWaterways}'],
    },
    { variants: ['; take care on {cautionWaterways}'] },
  ],
  unknownNote: [
    { when: { hasUnknownElsewhere: true }, variants: ["; we can't read {unknownWaterways}"] },
    { variants: [''] },
  ],
  timeOfDay: [
    { when: { tense: 'past' }, variants: ['at last check'] },
    { when: { dayPart: ['dawn', 'morning'] }, variants: ['this morning'] },
    { when: { dayPart: 'afternoon' }, variants: ['this afternoon'] },
    { when: { dayPart: 'evening' }, variants: ['this evening'] },
    { variants: ['right now'] },
  ],
  are: [{ when: { isPlural: true }, variants: ['[are|were]'] }, { variants: ['[is|was]'] }],
  theyAre: [
    { when: { isPlural: true }, variants: ["[they're|they were]"] },
    { variants: ["[it's|it was]"] },
  ],
  allWaterways: [
    { when: { isPlural: true }, variants: ['{waterwayCount} waterways'] },
    { variants: ['{waterways}'] },
  ],
  onCaveatWaterways: [
    { when: { isPlural: true }, variants: ['on {caveatWaterways}'] },
    { variants: [''] },
  ],
  look: [{ when: { isPlural: true }, variants: ['look'] }, { variants: ['looks'] }],
  them: [{ when: { isPlural: true }, variants: ['them'] }, { variants: ['it'] }],
};
