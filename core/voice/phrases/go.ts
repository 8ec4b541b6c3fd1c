import type { Phrasebook } from '../phrasebook';
import type { ReasonTraits } from '../reasonTraits';

/** For a Go with no reading near its limit. */
export const GO_PHRASES: Phrasebook<ReasonTraits> = {
  goStatement: [
    {
      when: { detail: ['brief', 'compact', 'minimal'] },
      variants: ['{fairWeather} — fine for {boat}', '{fairWeather} — good for {boat}'],
    },
    {
      when: { waveSource: 'missing', waterwayType: ['bay', 'nearshore'] },
      variants: [
        '{fairWeather}, but size up the water before you take {boat} out',
        '{fairWeather} — fine for {boat} if the water looks as good',
      ],
    },
    {
      when: { dayPart: 'night' },
      variants: [
        '{fairWeather} — fine for {boat} with its lights on',
        '{fairWeather} — good for {boat}, but go slow in the dark',
        '{fairWeather} — no trouble for {boat}, apart from the dark',
      ],
    },
    {
      when: { wavePeriod: 'long', seaState: 'waves', waveSource: 'observed' },
      variants: [
        '{waveOpening}, a slow {period} apart — a gentle ride in {boat}',
        '{waveClause}, but at {period} apart {boat} [will|would] just roll over them',
      ],
    },
    {
      when: { isGusty: true },
      variants: [
        '{fairWeather} — gusty at times, but fine for {boat}',
        '{fairWeather} — expect some gusts, none too strong for {boat}',
      ],
    },
    {
      when: { windStrength: 'fresh' },
      variants: [
        '{fairWeather} — breezy, but fine for {boat}',
        '{fairWeather} — nothing that {boat} will mind',
        '{fairWeather} — hold on to your hat, but {boat} can handle it',
      ],
    },
    {
      when: { seaState: 'waves' },
      variants: [
        '{fairWeather} — comfortable in {boat}',
        '{fairWeather}, which {boat} takes in stride',
        '{fairWeather} — no trouble for {boat}',
      ],
    },
    {
      variants: [
        '{fairWeather} — a fine {outing} for {boat}',
        '{fairWeather}, so expect {easyRide} in {boat}',
        '{fairWeather} — easy going for {boat}',
        '{fairWeather} — just right for {boat}',
      ],
    },
  ],

  fairWeather: [
    {
      when: { waveSource: 'missing', windSource: 'forecast' },
      variants: ['the forecast [has|had] {breeze} {where}'],
    },
    { when: { waveSource: 'missing' }, variants: ["[there's|there was] {breeze} {where}"] },
    {
      when: { windSource: 'forecast', waveSource: 'forecast' },
      variants: [
        'the forecast [has|had] {breeze} and {water} {where}',
        '{water} and {breeze} [are|were] forecast {where}',
      ],
    },
    {
      when: { windSource: 'forecast' },
      variants: ['[|the last check had] {water} {where}, with {breeze} in the forecast'],
    },
    {
      when: { waveSource: 'forecast' },
      variants: ["[there's|there was] {breeze} {where}, with {water} in the forecast"],
    },
    { when: { detail: 'minimal' }, variants: ["[there's|there was] {breeze} and {water}"] },
    {
      when: { seaState: 'smooth', windStrength: ['calm', 'light', 'gentle'] },
      variants: [
        '[|there was] {breeze} and {water} {where}',
        '{waterway} [is|was] {smooth}, with {breeze}',
      ],
    },
    {
      variants: [
        '[|there was] {breeze} and {water} {where}',
        '{waves} [are|were] {waveHeight} {where} with {breeze}',
      ],
    },
  ],
  breeze: [
    { when: { windStrength: 'calm' }, variants: ['hardly any wind', 'barely a breath of wind'] },
    {
      when: { windStrength: 'light' },
      variants: ['a light {direction} wind', 'a light {direction} breeze'],
    },
    { variants: ['a(n) {windFigure}-knot {direction} breeze', '{windSpeed} of {direction} wind'] },
  ],
  water: [
    { when: { seaState: 'waves' }, variants: ['{waves} {waveSize}'] },
    // A fresh wind ruffles sheltered water, whatever the height derived from a distant buoy.
    { when: { seaState: 'smooth', windStrength: 'fresh' }, variants: ['small waves'] },
    {
      when: { seaState: 'smooth', windStrength: 'calm' },
      variants: ['flat water', 'smooth water'],
    },
    { when: { seaState: 'smooth' }, variants: ['smooth water'] },
    { when: { windStrength: 'calm' }, variants: ['waves under a foot'] },
    { when: { windStrength: 'light' }, variants: ['a little chop'] },
    { variants: ['a light chop'] },
  ],
  smooth: [{ when: { windStrength: 'calm' }, variants: ['flat'] }, { variants: ['smooth'] }],
  outing: [
    { when: { tense: 'future' }, variants: ['day'] },
    { when: { dayPart: 'dawn' }, variants: ['start to the day'] },
    { when: { dayPart: 'morning' }, variants: ['morning'] },
    { when: { dayPart: 'afternoon' }, variants: ['afternoon'] },
    { variants: ['evening'] },
  ],
  easyRide: [
    { when: { hull: ['skiff', 'jon'] }, variants: ['a dry ride'] },
    { when: { hull: 'pontoon' }, variants: ['an easy cruise'] },
    { variants: ['an easy run'] },
  ],
};
