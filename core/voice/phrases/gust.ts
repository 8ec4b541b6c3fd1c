import type { Phrasebook } from '../phrasebook';
import type { ReasonTraits } from '../reasonTraits';

export const GUST_PHRASES: Phrasebook<ReasonTraits> = {
  gustStatement: [
    {
      when: { detail: ['brief', 'compact', 'minimal'] },
      variants: ['{gustOpening} — {briefOutcome}'],
    },
    { when: { verdict: 'go' }, variants: ['{gustGo}'] },
    { when: { verdict: 'caution' }, variants: ['{gustCaution}'] },
    { variants: ['{gustNogo}'] },
  ],
  gustGo: [
    {
      variants: [
        '{gustSubject} [are|were] close to the limit for {boat}, so head in if they build',
        '{gustOpening} — all right for {boat}, but close to its limit',
        '{gustClause}, near the most that {boat} takes in comfort',
      ],
    },
  ],
  gustCaution: [
    {
      when: { margin: 'slight' },
      variants: [
        '{gustOpening} — rough for {boat}',
        '{gustClause}, just enough to {gustEffect}',
        '{gustSubject} [will|were enough to] {gustEffect} now and then',
      ],
    },
    {
      when: { margin: 'moderate' },
      variants: [
        '{gustSubject} [will|were enough to] {gustEffect}, so {gustAdvice}',
        '{gustOpening} — enough to {gustEffect}',
        '{gustClause}, a handful in {boat}, so {gustAdvice}',
      ],
    },
    {
      variants: [
        '{gustOpening} — very nearly too much for {boat}',
        '{gustSubject} [will|were enough to] {gustEffect}, and any more would be too much',
        '{gustClause}, about all that {boat} can take, so {gustAdvice}',
      ],
    },
  ],
  gustNogo: [
    {
      when: { margin: 'slight' },
      variants: [
        '{gustOpening} — too much for {boat}',
        '{gustClause}, just past what {boat} should take on',
        '{gustSubject} [are|were] over the limit for {boat}, so {stayAway}',
      ],
    },
    {
      when: { margin: 'moderate' },
      variants: [
        '{gustSubject} [could|were enough to] {windHazard}, so {stayAway}',
        '{gustOpening} — well past the limit for {boat}',
        '{gustClause}, enough to {windHazard}',
      ],
    },
    {
      variants: [
        '{gustOpening} — far too much for {boat}',
        '{gustSubject} [are|were] dangerous in {boat}, even close to shore',
        '{gustClause}, and {boat} has no business out there',
      ],
    },
  ],

  gustOpening: [{ variants: ['[{gustNounPhrase}{second}|{gustClause}]'] }],
  gustSubject: [{ variants: ['{gustNounPhrase}{secondAside}'] }],
  gustNounPhrase: [
    { when: { isForecast: true }, variants: ['{direction} gusts forecast to {gustSpeed} {where}'] },
    { variants: ['{direction} gusts to {gustSpeed} {where}'] },
  ],
  gustClause: [
    {
      when: { isForecast: true },
      variants: ['the forecast [has|had] {direction} gusts to {gustSpeed} {where}{second}'],
    },
    { variants: ['{direction} gusts [are|were] hitting {gustSpeed} {where}{second}'] },
  ],

  gustEffect: [
    {
      when: { hull: 'skiff' },
      variants: ['blow the bow of {boat} around', 'fling spray over {boat}'],
    },
    { when: { hull: 'jon' }, variants: ['skate {boat} sideways', 'swing {boat} off course'] },
    { when: { hull: 'pontoon' }, variants: ['shove {boat} sideways', 'shove {boat} off course'] },
    { when: { hull: 'center_console' }, variants: ['lean on {boat}', 'knock {boat} off its line'] },
    { when: { hull: 'bay_boat' }, variants: ['push {boat} off its line'] },
    { variants: ['push {boat} around'] },
  ],
  gustAdvice: [
    { when: { waterwayType: 'nearshore' }, variants: ["don't go far out"] },
    {
      when: { waterwayType: 'icw' },
      variants: ['give the bridges room', 'allow extra room to dock'],
    },
    { variants: ['allow extra room to dock', 'have lines ready at the dock'] },
  ],
};
