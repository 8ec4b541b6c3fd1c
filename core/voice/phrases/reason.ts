import { DATA_GAP_PHRASES } from './dataGap';
import { GO_PHRASES } from './go';
import { GUST_PHRASES } from './gust';
import { THUNDER_PHRASES } from './thunder';
import { VISIBILITY_PHRASES } from './visibility';
import { WARNING_PHRASES } from './warning';
import { WAVE_PHRASES } from './wave';
import { WIND_PHRASES } from './wind';
import type { Phrasebook } from '../phrasebook';
import type { ReasonTraits } from '../reasonTraits';

/** The root phrase, `reason`, and the phrases that the topics share. */
export const REASON_PHRASES: Phrasebook<ReasonTraits> = {
  ...DATA_GAP_PHRASES,
  ...GO_PHRASES,
  ...GUST_PHRASES,
  ...THUNDER_PHRASES,
  ...VISIBILITY_PHRASES,
  ...WARNING_PHRASES,
  ...WAVE_PHRASES,
  ...WIND_PHRASES,

  reason: [
    {
      when: { verdict: 'unknown', tense: 'future' },
      variants: ["We don't have enough of a forecast to read {waterway}."],
    },
    { when: { verdict: 'unknown' }, variants: ["Can't read the water right now{upcomingNote}."] },
    {
      when: { verdict: 'go', upcomingWarning: ['new', 'repeat'], topic: 'none' },
      variants: ['{fairWeather}, but {upcomingClause} {missingNotes}.'],
    },
    { variants: ['{statement}{upcomingNote} {missingNotes}.'] },
  ],
  statement: [
    { when: { topic: 'warning' }, variants: ['{warningStatement}'] },
    { when: { topic: 'thunder' }, variants: ['{thunderStatement}'] },
    { when: { topic: 'wave' }, variants: ['{waveStatement}'] },
    { when: { topic: ['wind', 'gust'] }, variants: ['{windStatement}'] },
    { when: { topic: 'visibility' }, variants: ['{visibilityStatement}'] },
    { when: { topic: 'none' }, variants: ['{goStatement}'] },
    { variants: ['{dataGapStatement}'] },
  ],
  where: [
    { when: { detail: 'minimal' }, variants: [''] },
    {
      when: {
        tense: 'future',
        verdict: ['caution', 'nogo'],
        topic: ['thunder', 'wave', 'gust', 'wind', 'visibility'],
      },
      variants: ['{location} {duringDayPart}'],
    },
    { variants: ['{location}'] },
  ],
  duringDayPart: [
    { when: { dayPart: ['dawn', 'morning'] }, variants: ['in the morning'] },
    { when: { dayPart: 'afternoon' }, variants: ['in the afternoon'] },
    { when: { dayPart: 'evening' }, variants: ['toward evening'] },
    { variants: [''] },
  ],
  briefOutcome: [
    { when: { verdict: 'go' }, variants: ['near the limit for {boat}', 'about enough for {boat}'] },
    { when: { verdict: 'caution' }, variants: ['rough for {boat}', 'a handful for {boat}'] },
    { when: { margin: 'wide' }, variants: ['far too much for {boat}', 'dangerous in {boat}'] },
    { variants: ['too much for {boat}', 'no place for {boat}'] },
  ],
  stayAway: [
    { when: { tense: 'future' }, variants: ['plan around it'] },
    { when: { hasUsableWaterway: true }, variants: ['pick calmer water', 'skip it'] },
    { variants: ['leave it {berth}', 'wait this one out'] },
  ],
  berth: [
    { when: { launchKind: 'ramp' }, variants: ['on the trailer'] },
    { variants: ['at the dock'] },
  ],
  launch: [{ when: { launchKind: 'ramp' }, variants: ['the ramp'] }, { variants: ['the marina'] }],

  second: [
    { when: { secondFactor: 'none' }, variants: [''] },
    { when: { detail: ['compact', 'minimal'] }, variants: [''] },
    { variants: [', {secondPhrase}'] },
  ],
  /** The second factor between a subject and its verb. */
  secondAside: [{ when: { secondFactor: 'none' }, variants: [''] }, { variants: ['{second},'] }],
  secondPhrase: [
    { when: { secondFactor: 'warning' }, variants: ['under a(n) {warning}'] },
    { when: { secondFactor: 'thunder' }, variants: ['with thunderstorms forecast'] },
    { when: { secondFactor: 'wave' }, variants: ['with waves {waveSize} {secondSource}'] },
    { when: { secondFactor: 'gust' }, variants: ['with gusts to {gustSpeed} {secondSource}'] },
    {
      when: { secondFactor: 'wind', topic: 'gust', isSecondForecast: false },
      variants: ['on top of a steady {windFigure}'],
    },
    {
      when: { secondFactor: 'wind', topic: 'gust' },
      variants: ['with a steady {windFigure} {secondSource}'],
    },
    {
      when: { secondFactor: 'wind' },
      variants: ['with a(n) {windFigure}-knot {direction} wind {secondSource}'],
    },
    { variants: ['with visibility down to {visibility} {secondSource}'] },
  ],
  secondSource: [
    { when: { isSecondForecast: true, isForecast: false }, variants: ['in the forecast'] },
    { variants: [''] },
  ],

  upcomingNote: [
    { when: { upcomingWarning: 'none' }, variants: [''] },
    {
      when: { detail: 'minimal', upcomingWarning: 'new' },
      variants: ['; {upcomingWarning} at {upcomingTime}'],
    },
    { variants: ['; {upcomingClause}'] },
  ],
  upcomingClause: [
    {
      when: { upcomingWarning: 'repeat', topic: 'warning' },
      variants: ['another starts at {upcomingTime}'],
    },
    { variants: ['a(n) {upcomingWarning} starts at {upcomingTime}'] },
  ],

  missingNotes: [
    {
      when: { waveSource: 'missing', windSource: 'missing' },
      variants: ['(no wind data) (no wave data)'],
    },
    { when: { waveSource: 'missing' }, variants: ['(no wave data)'] },
    { when: { windSource: 'missing' }, variants: ['(no wind data)'] },
    { variants: [''] },
  ],
};
