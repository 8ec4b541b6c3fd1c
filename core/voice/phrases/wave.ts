import type { Phrasebook } from '../phrasebook';
import type { ReasonTraits } from '../reasonTraits';

export const WAVE_PHRASES: Phrasebook<ReasonTraits> = {
  waveStatement: [
    {
      when: { detail: ['brief', 'compact', 'minimal'] },
      variants: ['{waveOpening} — {briefOutcome}'],
    },
    { when: { verdict: 'go' }, variants: ['{waveGo}'] },
    { when: { verdict: 'caution' }, variants: ['{waveCaution}'] },
    { variants: ['{waveNogo}'] },
  ],
  waveGo: [
    {
      variants: [
        '{waveClause}, close to all that {boat} likes, so turn back if they build',
        '{waveOpening} — fine for {boat}, but close to its limit',
        '{waveSubject} [are|were] near the top of what {boat} takes in comfort',
      ],
    },
  ],
  waveCaution: [
    {
      when: { seaState: ['smooth', 'light_chop'] },
      variants: [
        "{waveClause}, but that's plenty for {boat}",
        '{waveOpening} — small, but enough to {waveEffect}',
      ],
    },
    {
      when: { wavePeriod: 'short', secondFactor: 'none', margin: ['moderate', 'wide'] },
      variants: [
        '{waveClause}, and at {period} apart they [will|would] {waveEffect}',
        '{waveOpening}, only {period} apart — steep enough to {waveEffect}',
      ],
    },
    {
      when: { wavePeriod: 'long', secondFactor: 'none', margin: ['slight', 'moderate'] },
      variants: [
        '{waveOpening}, {period} apart — a slow roll, but big for {boat}, so watch where they break',
        '{waveClause}, big for {boat} even at {period} apart, so keep to deep water',
      ],
    },
    {
      when: { margin: 'slight' },
      variants: [
        '{waveOpening} — a little more than {boat} likes',
        '{waveClause}, just enough to {waveEffect}',
        '{waveSubject} [are|were] a touch big for {boat}, so ease off the throttle',
      ],
    },
    {
      when: { margin: 'moderate' },
      variants: [
        '{waveSubject} [will|were enough to] {waveEffect}, so {waveAdvice}',
        '{waveOpening} — enough to {waveEffect}',
        '{waveClause}, rough for {boat}, so {waveAdvice}',
      ],
    },
    {
      variants: [
        '{waveOpening} — very nearly too much for {boat}',
        '{waveSubject} [will|were enough to] {waveEffect}, and any bigger would be too much',
        '{waveClause}, about all that {boat} can take, so {waveAdvice}',
      ],
    },
  ],
  waveNogo: [
    {
      when: { margin: 'wide' },
      variants: [
        '{waveOpening} — far too much for {boat}',
        '{waveSubject} [are|were] downright dangerous in {boat}',
        '{waveClause}, and {boat} has no business out there',
      ],
    },
    {
      when: { wavePeriod: 'short', secondFactor: 'none' },
      variants: [
        '{waveOpening}, only {period} apart — too steep for {boat}',
        '{waveClause}, and at {period} apart they could {waveHazard}',
      ],
    },
    {
      when: { wavePeriod: 'long', secondFactor: 'none' },
      variants: [
        '{waveClause}, too big for {boat} even at {period} apart',
        "{waveOpening}, {period} apart — they may look lazy, but they're too much for {boat}",
      ],
    },
    {
      when: { margin: 'slight' },
      variants: [
        '{waveOpening} — too much for {boat}',
        '{waveClause}, just past what {boat} should take on',
        '{waveSubject} [are|were] a size too big for {boat}',
      ],
    },
    {
      variants: [
        '{waveSubject} [could|were enough to] {waveHazard}, so {stayAway}',
        '{waveOpening} — well past the limit for {boat}',
        '{waveClause}, big enough to {waveHazard}',
      ],
    },
  ],

  waveOpening: [{ variants: ['[{waveNounPhrase}{second}|{waveClause}]'] }],
  waveSubject: [{ variants: ['{waveNounPhrase}{secondAside}'] }],
  waveNounPhrase: [
    { when: { isForecast: true }, variants: ['forecast {waves} {waveSize} {where}'] },
    { variants: ['{waves} {waveSize} {where}'] },
  ],
  waveClause: [
    {
      when: { isForecast: true },
      variants: ['the forecast [has|had] {waves} {waveSize} {where}{second}'],
    },
    { variants: ['{waves} [are|were] running {waveHeight} {where}{second}'] },
  ],
  waves: [
    { when: { wavePeriod: 'long', secondFactor: 'none' }, variants: ['swells'] },
    { variants: ['waves'] },
  ],

  waveEffect: [
    {
      when: { hull: 'skiff' },
      variants: ['make for a wet ride in {boat}', 'soak everyone in {boat}'],
    },
    { when: { hull: 'jon' }, variants: ['slop over the side of {boat}', 'put water in {boat}'] },
    {
      when: { hull: 'pontoon' },
      variants: ['wet the deck of {boat}', 'slap the underside of {boat}'],
    },
    { when: { hull: 'center_console' }, variants: ['make {boat} pound'] },
    { when: { hull: 'bay_boat' }, variants: ['throw spray over {boat}', 'bounce {boat} around'] },
    { variants: ['knock {boat} around', 'make for a bumpy ride in {boat}'] },
  ],
  waveHazard: [
    { when: { hull: 'skiff' }, variants: ['come over the bow of {boat}', 'swamp {boat}'] },
    { when: { hull: 'jon' }, variants: ['swamp {boat}'] },
    {
      when: { hull: 'pontoon' },
      variants: ['bury the bow of {boat}', 'wash over the deck of {boat}'],
    },
    {
      when: { hull: 'center_console' },
      variants: ['knock you off your feet in {boat}', 'batter {boat}'],
    },
    { when: { hull: 'bay_boat' }, variants: ['break over the low sides of {boat}'] },
    { variants: ['overwhelm {boat}'] },
  ],
  waveAdvice: [
    { when: { hull: 'jon' }, variants: ['load light and hug the shore'] },
    { when: { hull: 'pontoon' }, variants: ['keep weight off the bow'] },
    { variants: ['take it slow', 'keep the speed down'] },
  ],
};
