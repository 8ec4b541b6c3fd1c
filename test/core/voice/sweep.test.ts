import fc from 'fast-check';
import { beforeAll, describe, expect, test } from 'vitest';

import { requestArbitrary } from './sweepSituations';
import { buildOutlook } from '../../../core/report/buildOutlook';
import { buildTodayReport } from '../../../core/report/buildTodayReport';
import { composeTripNotification } from '../../../core/report/composeTripNotification';
import { explainWaterway } from '../../../core/report/explainWaterway';
import type { Headline, ReportRequest, WaterwayReport } from '../../../core/report/types';
import { checkTrip } from '../../../core/trips/checkTrip';
import { rateReading } from '../../../core/verdict/factors';
import { describeBoatInSentence } from '../../../core/voice/describeBoat';
import { listUpcomingWarnings } from '../../../core/voice/upcomingWarnings';
import { describeWaterways } from '../../../core/voice/waterwayNames';

const SITUATION_COUNT = 20_000;
const SECONDARY_SITUATION_COUNT = 500;
const MEASURED_FACTORS = ['wave', 'gust', 'wind', 'visibility'] as const;

const GRAMMAR_FAULTS = {
  'a wrong article': /\ba (?:[aeiou]|8|1[18](?!\d))|\ban (?![aeiou]|hour|8|1[18](?!\d))/i,
  'a wrong plural': /(?<![\d.])1 (?:knots|feet|miles|seconds)|\bone (?:seconds|waterways)/,
  'a repeated word': /\b(\w+) \1\b/i,
  'an unfilled placeholder': /undefined|null|NaN|[{}[\]|]|a\(n\)/,
  'stray spacing or punctuation': /^ | $| {2}| [,.;:]|[,;:—] ?[,;:.—]/,
  'a dangling preposition': /\b(?:off|for|the|with|by|until|read|try)[,.;:]/,
  'a lower-case start': /(?:^|\. )[a-z]/,
  'an exclamation mark': /!/,
  'the word "safe"': /safe/i,
};

const FACTOR_PATTERNS = {
  wave: /waves|swells/i,
  gust: /gusts/i,
  wind: /wind/i,
  visibility: /visibility/i,
  thunder: /thunderstorms/i,
};

const WAVE_PHRASE_PATTERN = /(about|nearly|over|under) (a foot and a half|a foot|\d+ feet)/;

interface Card extends Pick<WaterwayReport, 'reason' | 'figures' | 'current'> {
  boat: ReportRequest['boat'];
  noun: string;
  upcomingEvent: string | undefined;
}

let reports: { headline: Headline; cards: Card[] }[];
let cards: Card[];
let knownCards: Card[];
let texts: string[];

/** Drops the hourly assessments, which would not fit in memory for the whole sweep. */
function buildCompactReport(request: ReportRequest) {
  const { headline, waterways } = buildTodayReport(request);
  const upcomingWarnings = listUpcomingWarnings(request);
  const toCard = ({ waterway, reason, figures, current }: WaterwayReport): Card => ({
    reason,
    figures,
    current,
    boat: request.boat,
    noun: describeWaterways([current], request),
    upcomingEvent: upcomingWarnings.find(({ waterwayIds }) => waterwayIds.includes(waterway.id))
      ?.event,
  });
  return { headline, cards: waterways.map(toCard) };
}

/** Returns the texts of the outlook, the Why sheet and a push. */
function listSecondaryTexts(request: ReportRequest) {
  const { summary, factors } = explainWaterway(request, buildTodayReport(request).waterways[0]);
  const { event } = checkTrip(request, { waterways: {}, knownEventKeys: [], reportedOutages: [] });
  return [
    ...buildOutlook(request).flatMap(({ results }) => results.map(({ reason }) => reason)),
    summary,
    ...factors.flatMap(({ title, details }) => [title, ...details]),
    ...(event ? Object.values(composeTripNotification(request, event)) : []),
  ];
}

/** Returns a few offending cards, in a form that is readable in a failure message. */
function findViolations(candidates: Card[], isViolation: (card: Card) => boolean) {
  expect(candidates.length).toBeGreaterThan(100);
  return candidates
    .filter(isViolation)
    .slice(0, 5)
    .map(({ reason, figures }) => ({ reason, figures }));
}

function isWavePhraseTrue({ reason, figures, current }: Card) {
  const [, qualifier, quantity] = WAVE_PHRASE_PATTERN.exec(reason) ?? [];
  const heightFt = { 'a foot': 1, 'a foot and a half': 1.5 }[quantity] ?? parseFloat(quantity);
  const differenceFt = Number(figures.wave) - heightFt;
  if (qualifier === 'over') return differenceFt > 0 && differenceFt < 1;
  if (qualifier !== 'about') return differenceFt < 0 && differenceFt >= -1;
  const hasSameVerdict =
    rateReading('wave', heightFt, current.limits) === current.factorVerdicts.wave;
  return Math.abs(differenceFt) < 0.25 && hasSameVerdict;
}

beforeAll(() => {
  const requests = fc.sample(requestArbitrary, { numRuns: SITUATION_COUNT, unbiased: true });
  reports = requests.map(buildCompactReport);
  cards = reports.flatMap((report) => report.cards);
  knownCards = cards.filter(({ current }) => current.verdict !== 'unknown');
  texts = [
    ...cards.map(({ reason }) => reason),
    ...reports.flatMap(({ headline }) => [headline.title, headline.summary]),
    ...requests.slice(0, SECONDARY_SITUATION_COUNT).flatMap(listSecondaryTexts),
  ];
}, 180_000);

test('the sweep covers every verdict, limiting factor, waterway type and hull', () => {
  const combinations = new Set(
    cards.map(({ current, boat }) =>
      [current.verdict, current.limitingFactor, current.waterway.type, boat.hull].join(),
    ),
  );

  // Six factors at Caution and No-go, plus Go, unknown and a Caution for missing data.
  expect(combinations.size).toBe((6 * 2 + 3) * 4 * 6);
});

test.each(Object.entries(GRAMMAR_FAULTS))('no text has %s', (_, pattern) => {
  expect(texts.filter((text) => pattern.test(text)).slice(0, 5)).toEqual([]);
});

describe('every reason', () => {
  test('is one sentence', () => {
    expect(
      findViolations(cards, ({ reason }) => !reason.endsWith('.') || /[.?] /.test(reason)),
    ).toEqual([]);
  });

  test('has at most 150 characters', () => {
    expect(findViolations(cards, ({ reason }) => reason.length > 150)).toEqual([]);
  });

  test.each(Object.entries(FACTOR_PATTERNS))('names the limiting factor %s', (factor, pattern) => {
    const limited = cards.filter(({ current }) => current.limitingFactor === factor);

    expect(
      findViolations(limited, ({ reason }) => !pattern.test(reason.split(' (no ')[0])),
    ).toEqual([]);
  });

  test('names a limiting warning as issued, with its end time', () => {
    const limited = cards.filter(({ current }) => current.limitingFactor === 'warning');
    const omitsWarning = ({ reason, current }: Card) =>
      !new RegExp(`${current.limitingWarning?.event}.* until (\\d|noon|midnight)`).test(reason);

    expect(findViolations(limited, omitsWarning)).toEqual([]);
  });

  test('names the boat when wind, gusts or waves limit it', () => {
    const limited = cards.filter(({ current }) =>
      ['wind', 'gust', 'wave'].includes(current.limitingFactor),
    );

    expect(
      findViolations(limited, ({ reason, boat }) => !reason.includes(describeBoatInSentence(boat))),
    ).toEqual([]);
  });

  test('mentions a warning that starts later today', () => {
    const warned = cards.filter(({ upcomingEvent }) => upcomingEvent);

    expect(
      findViolations(warned, ({ reason, upcomingEvent = '' }) => !reason.includes(upcomingEvent)),
    ).toEqual([]);
  });

  test.each(['wave', 'wind'] as const)(
    'adds "(no %s data)" exactly when it is missing',
    (factor) => {
      const hasWrongNote = ({ reason, figures }: Card) =>
        reason.includes(`(no ${factor} data)`) !== (figures[factor] === null);

      expect(findViolations(knownCards, hasWrongNote)).toEqual([]);
    },
  );

  test.each(MEASURED_FACTORS)('says "forecast" when the limiting %s is a forecast', (factor) => {
    const forecast = cards.filter(
      ({ current }) => current.limitingFactor === factor && !current.readings[factor]?.observation,
    );

    expect(findViolations(forecast, ({ reason }) => !/forecast/i.test(reason))).toEqual([]);
  });

  test('gives stale readings in the past tense', () => {
    const stale = knownCards.filter(
      ({ current }) => current.isStale && !current.dataGap && current.limitingFactor !== 'warning',
    );

    expect(
      findViolations(stale, ({ reason }) => !/\b(was|were|had|called)\b/.test(reason)),
    ).toEqual([]);
  });

  test('gives only the wind and gust figures on its card', () => {
    const hasOtherFigure = ({ reason, figures }: Card) =>
      (reason.match(/\d+(?=[ -]knot)|(?<=steady )\d+/g) ?? []).some(
        (figure) => figure !== figures.wind && figure !== figures.gust,
      );

    expect(findViolations(cards, hasOtherFigure)).toEqual([]);
  });

  test('gives a wave height that agrees with its card and its verdict', () => {
    const withHeight = cards.filter(({ reason }) => /\d feet|a foot/.test(reason));

    expect(findViolations(withHeight, (card) => !isWavePhraseTrue(card))).toEqual([]);
  });

  test.each([
    [/under a quarter mile/, 0, 0.2],
    [/(?<!under )a quarter mile/, 0.2, 0.3],
    [/under half a mile/, 0.3, 0.4],
    [/about half a mile/, 0.5, 0.6],
    [/under a mile/, 0.5, 0.9],
    [/about a mile/, 0.8, 1.2],
    [/a mile and a half/, 1.3, 1.7],
    [/under 2 miles/, 1.7, 1.9],
    [/about 2 miles/, 2, 2.4],
  ])('says %s only for a visibility of %d to %d nm', (pattern, minNm, maxNm) => {
    const figuresNm = cards
      .filter(({ reason }) => pattern.test(reason))
      .map(({ figures }) => Number(figures.visibility));

    expect(figuresNm).not.toEqual([]);
    expect(figuresNm.filter((figure) => figure < minNm || figure > maxNm)).toEqual([]);
  });

  test('uses calm-water words only for waves under a foot', () => {
    const calm = cards.filter(({ reason }) =>
      /\b(flat|smooth|small waves|light chop|little chop)\b/i.test(reason),
    );

    expect(
      findViolations(calm, ({ figures }) => figures.wave === null || Number(figures.wave) >= 1),
    ).toEqual([]);
  });

  test("differs from its neighbor's, unless both are unknown", () => {
    const repeated = reports.flatMap((report) =>
      report.cards.filter(
        ({ reason, current }, index) =>
          current.verdict !== 'unknown' && reason === report.cards[index + 1]?.reason,
      ),
    );

    expect(repeated.slice(0, 5).map(({ reason }) => reason)).toEqual([]);
  });
});

test.each(MEASURED_FACTORS)(
  'every %s figure has the verdict of its unrounded reading',
  (factor) => {
    const measured = cards.filter(({ figures }) => figures[factor] !== null);
    const contradictsChip = ({ figures, current }: Card) =>
      rateReading(factor, Number(figures[factor]), current.limits) !==
      current.factorVerdicts[factor];

    expect(findViolations(measured, contradictsChip)).toEqual([]);
  },
);

describe('every headline', () => {
  test('has one or two sentences', () => {
    const summaries = reports.map(({ headline }) => headline.summary);

    expect(
      summaries.filter((summary) => summary.length < 10 || summary.split('. ').length > 2),
    ).toEqual([]);
  });

  test('names the home waterway exactly when the verdicts differ', () => {
    const wrongTitles = reports.filter((report) => {
      const isUniform = report.cards.every(
        ({ current }) => current.verdict === report.headline.verdict,
      );
      return report.headline.title.endsWith(` on ${report.cards[0].noun}`) === isUniform;
    });

    expect(wrongTitles.map(({ headline }) => headline)).toEqual([]);
  });

  test('of Go names each waterway that is not a Go', () => {
    const incomplete = reports.filter(
      (report) =>
        report.headline.verdict === 'go' &&
        report.cards.some(
          ({ current, noun }) =>
            current.verdict !== 'go' && !report.headline.summary.includes(noun),
        ),
    );

    expect(incomplete.map(({ headline }) => headline)).toEqual([]);
  });
});
