import type { TimingTraits } from '../headline/traits';
import type { Phrasebook } from '../phrasebook';

/** The clauses of the headline's sentence on what changes. An empty clause is omitted. */
export const TIMING_PHRASES: Phrasebook<TimingTraits> = {
  deadline: [
    { when: { homeChange: 'none', earlierChange: 'none' }, variants: [''] },
    {
      when: { homeChange: 'none', earlierChange: 'now' },
      variants: ['expect {change} on {earlierWaterways} within the hour'],
    },
    {
      when: { homeChange: 'none' },
      variants: ['be off {earlierWaterways} by {earlierTime}{beforeChange}'],
    },
    { when: { warning: 'deadline', earlierChange: 'none' }, variants: [''] },
    { when: { warning: 'deadline' }, variants: ['{leaveEarlier}'] },
    {
      when: { homeChange: 'now' },
      variants: ['think twice, with {change} forecast within the hour'],
    },
    {
      when: { homeChange: 'soon', earlierChange: 'none' },
      variants: ['think twice, with {change} forecast by {changeTime}'],
    },
    { when: { earlierChange: 'none' }, variants: ['be back by {changeTime}{beforeChange}'] },
    { variants: ['{leaveEarlier}, and be back in by {changeTime}{beforeChange}'] },
  ],
  leaveEarlier: [
    { when: { earlierChange: 'now' }, variants: ['skip {earlierWaterways}'] },
    { variants: ['get off {earlierWaterways} by {earlierTime}'] },
  ],
  change: [
    { when: { changeTopic: 'thunder' }, variants: ['thunderstorms'] },
    { when: { changeTopic: 'wave' }, variants: ['bigger waves'] },
    { when: { changeTopic: 'gust' }, variants: ['stronger gusts'] },
    { when: { changeTopic: 'wind' }, variants: ['more wind'] },
    { when: { changeTopic: 'visibility' }, variants: ['poorer visibility'] },
    { variants: ['worse weather'] },
  ],
  beforeChange: [
    { when: { changeTopic: 'thunder' }, variants: [', ahead of the thunderstorms'] },
    { when: { changeTopic: 'wave' }, variants: [', before the waves build'] },
    { when: { changeTopic: 'gust' }, variants: [', before the gusts pick up'] },
    { when: { changeTopic: 'wind' }, variants: [', before the wind picks up'] },
    { when: { changeTopic: 'visibility' }, variants: [', before visibility drops'] },
    { when: { warning: 'upcoming' }, variants: [''] },
    { variants: [', before the weather turns'] },
  ],

  warningNotice: [
    {
      when: { warning: 'deadline' },
      variants: ['a(n) {warningName} starts at {warningStart}, so be back before then'],
    },
    { when: { warning: 'upcoming' }, variants: ['a(n) {warningName} starts at {warningStart}'] },
    { when: { warning: 'in_force' }, variants: ['a(n) {warningName} runs until {warningEnd}'] },
    { variants: [''] },
  ],

  nextWindow: [
    { when: { nextWindow: 'today' }, variants: ['{todayWindow}'] },
    {
      when: { nextWindow: 'tomorrow', windowVerdict: 'go', windowSpan: 'all_day' },
      variants: ['{daylightNote} tomorrow looks good {onHome} all day'],
    },
    {
      when: { nextWindow: 'tomorrow', windowVerdict: 'go' },
      variants: ['{daylightNote} your next good stretch {onHome} is tomorrow, {window}'],
    },
    {
      when: { nextWindow: 'tomorrow' },
      variants: ['{daylightNote} your next chance {onHome} is tomorrow, {window}, with care'],
    },
    { when: { nextWindow: 'none', earlierChange: ['now', 'soon', 'later'] }, variants: [''] },
    {
      when: { nextWindow: 'none', homeVerdict: 'nogo' },
      variants: ['tomorrow looks no better {onHome}'],
    },
    {
      when: { nextWindow: 'none' },
      variants: ['{daylightNote} tomorrow has no good window {onHome}'],
    },
    { variants: [''] },
  ],
  todayWindow: [
    {
      when: { homeChange: ['now', 'soon', 'later'], windowVerdict: 'go' },
      variants: ['the best stretch {onHome} is {window}'],
    },
    // A warning can be extended, and a forecast that missed this hour can miss the next.
    { when: { homeChange: 'none', homeTopic: 'warning' }, variants: ['{checkAgain}'] },
    { when: { homeChange: 'none', isWindowImminent: true }, variants: ['{checkAgain}'] },
    {
      when: { windowVerdict: 'caution' },
      variants: ['your best chance {onHome} is {window}, with care'],
    },
    { when: { homeTopic: 'wave' }, variants: ['{home} should lie down {duringWindow}'] },
    {
      when: { homeTopic: ['wind', 'gust'] },
      variants: ['the wind should ease {onHome} {duringWindow}'],
    },
    {
      when: { homeTopic: ['visibility', 'thunder'] },
      variants: ['{home} should be clear {duringWindow}'],
    },
    { variants: ['the forecast looks good {onHome} {duringWindow}'] },
  ],
  checkAgain: [{ variants: ['check again at {windowStart}, when {home} may be better'] }],
  duringWindow: [
    { when: { windowSpan: 'partial' }, variants: ['from {window}'] },
    { variants: ['after {windowStart}'] },
  ],
  daylightNote: [
    { when: { homeChange: ['now', 'soon', 'later'] }, variants: [''] },
    { when: { homeVerdict: ['nogo', 'unknown'] }, variants: [''] },
    { when: { daylight: 'ending' }, variants: ["there's under an hour of daylight left, and"] },
    { when: { daylight: 'over' }, variants: ['the sun is down, and'] },
    { variants: [''] },
  ],

  steady: [
    { when: { homeVerdict: 'unknown' }, variants: [''] },
    { when: { nextWindow: 'no_daylight' }, variants: ["there's no daylight to speak of today"] },
    {
      when: { homeVerdict: 'nogo' },
      variants: ['we have no forecast to say when that will change'],
    },
    { when: { homeTopic: 'no_wind' }, variants: [''] },
    { when: { nextWindow: 'no_forecast' }, variants: ['{noForecast}'] },
    { when: { isForecastComplete: false }, variants: ['{noForecast}'] },
    {
      when: { homeVerdict: 'go', isUniform: true },
      variants: ['it should stay that way for the rest of the day'],
    },
    { when: { homeVerdict: 'go' }, variants: ['{home} should stay good for the rest of the day'] },
    {
      when: { homeTopic: ['warnings_unchecked', 'retired_zone'] },
      variants: ['the forecast itself looks fine for {homeWaterway}'],
    },
    { when: { homeTopic: 'wave' }, variants: ["don't expect {home} to lie down today"] },
    {
      when: { homeTopic: ['wind', 'gust'] },
      variants: ["the wind isn't forecast to let up today"],
    },
    { variants: ['expect much the same {onHome} for the rest of the day'] },
  ],
  noForecast: [{ variants: ['we have no forecast for later, so keep an eye on the sky'] }],

  home: [{ when: { isUniform: true }, variants: ['it'] }, { variants: ['{homeWaterway}'] }],
  onHome: [{ when: { isUniform: true }, variants: [''] }, { variants: ['on {homeWaterway}'] }],
};
