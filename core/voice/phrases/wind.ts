import type { Phrasebook } from '../phrasebook';
import type { ReasonTraits } from '../reasonTraits';

/** For the topics `wind` and `gust`. */
export const WIND_PHRASES: Phrasebook<ReasonTraits> = {
  windStatement: [
    {
      when: { detail: ['brief', 'compact', 'minimal'] },
      variants: ['{windOpening} — {briefOutcome}'],
    },
    { when: { verdict: 'go' }, variants: ['{windGo}'] },
    { when: { verdict: 'caution' }, variants: ['{windCaution}'] },
    { variants: ['{windNogo}'] },
  ],
  windGo: [
    {
      variants: [
        '{windSubject} {windIs} close to the limit for {boat}, so head in if it blows harder',
        '{windOpening} — all right for {boat}, but close to its limit',
        '{windClause}, near the most that {boat} takes in comfort',
      ],
    },
  ],
  windCaution: [
    {
      when: { margin: 'slight' },
      variants: [
        '{windOpening} — a bit rough for {boat}',
        '{windClause}, just enough to {windEffect}',
        '{windSubject} {windIs} on the stiff side for {boat}, so keep the trip short',
      ],
    },
    {
      when: { margin: 'moderate' },
      variants: [
        '{windSubject} [will|{windIs} enough to] {windEffect}, so {windAdvice}',
        '{windOpening} — enough to {windEffect}',
        '{windClause}, hard work in {boat}, so {windAdvice}',
      ],
    },
    {
      variants: [
        '{windOpening} — very nearly too much for {boat}',
        '{windSubject} [will|{windIs} enough to] {windEffect}, and any more would be too much',
        '{windClause}, about all that {boat} can take, so {windAdvice}',
      ],
    },
  ],
  windNogo: [
    {
      when: { margin: 'slight' },
      variants: [
        '{windOpening} — too much for {boat}',
        '{windClause}, just past what {boat} should take on',
        '{windSubject} {windIs} over the limit for {boat}, so {stayAway}',
      ],
    },
    {
      when: { margin: 'moderate' },
      variants: [
        '{windSubject} [could|was enough to] {windHazard}, so {stayAway}',
        '{windOpening} — well past the limit for {boat}',
        '{windClause}, enough to {windHazard}',
      ],
    },
    {
      variants: [
        '{windOpening} — far too much for {boat}',
        '{windSubject} {windIs} dangerous in {boat}, even close to shore',
        '{windClause}, and {boat} has no business out there',
      ],
    },
  ],

  windIs: [{ when: { topic: 'gust' }, variants: ['[are|were]'] }, { variants: ['[is|was]'] }],
  windOpening: [{ variants: ['[{windNounPhrase}{second}|{windClause}]'] }],
  windSubject: [{ variants: ['{windNounPhrase}{secondAside}'] }],
  windNounPhrase: [
    { when: { topic: 'gust' }, variants: ['{gustNounPhrase}'] },
    {
      when: { isForecast: true },
      variants: ['a(n) {direction} wind forecast at {windSpeed} {where}'],
    },
    { variants: ['a(n) {windFigure}-knot {direction} wind {where}'] },
  ],
  windClause: [
    { when: { topic: 'gust' }, variants: ['{gustClause}'] },
    {
      when: { isForecast: true },
      variants: ['the forecast [has|had] {windSpeed} of {direction} wind {where}{second}'],
    },
    { variants: ['the {direction} wind [is|was] blowing {windSpeed} {where}{second}'] },
  ],

  windEffect: [
    { when: { topic: 'gust' }, variants: ['{gustEffect}'] },
    {
      when: { hull: 'skiff' },
      variants: ['blow spray all over {boat}', 'make for a wet ride in {boat}'],
    },
    { when: { hull: 'jon' }, variants: ['skate {boat} sideways', 'blow {boat} off course'] },
    { when: { hull: 'pontoon' }, variants: ['push {boat} sideways', 'catch {boat} like a sail'] },
    { when: { hull: 'center_console' }, variants: ['make the upwind run a slog in {boat}'] },
    { when: { hull: 'bay_boat' }, variants: ['send spray across {boat}'] },
    { variants: ['push {boat} around'] },
  ],
  windHazard: [
    {
      when: { hull: ['skiff', 'jon'] },
      variants: ['get under the bow of {boat}', 'overpower {boat}'],
    },
    {
      when: { hull: 'pontoon' },
      variants: ['leave you unable to steer {boat}', 'overpower {boat}'],
    },
    { variants: ['overpower {boat}', 'make {boat} hard to control'] },
  ],
  windAdvice: [
    { when: { topic: 'gust' }, variants: ['{gustAdvice}'] },
    { when: { waterwayType: 'river' }, variants: ['hug the sheltered bank'] },
    { when: { waterwayType: 'icw' }, variants: ['mind the open stretches'] },
    { when: { waterwayType: 'bay' }, variants: ['keep to the sheltered shore'] },
    { variants: ["don't go far out"] },
  ],
};
