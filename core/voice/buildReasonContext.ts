import {
  classifyMargin,
  classifySea,
  classifyWarning,
  classifyWavePeriod,
  classifyWind,
  getLocalWavePeriodSec,
  getReadingSource,
  getTopic,
  isForecastTopic,
  isGusty,
  isUsableVerdict,
} from './classifyWeather';
import { describeBoatInSentence } from './describeBoat';
import { type Figures, roundFigures } from './figures';
import { findClearingTime } from './findClearingTime';
import { addArticle, spellNumber } from './grammar';
import type { PhraseContext, PhraseValues, Tense } from './phrasebook';
import { HULL_NOUNS } from './phrases/vocabulary';
import {
  describeDirection,
  describeKnots,
  describeVisibility,
  describeWaveHeight,
} from './quantities';
import type { ReasonTraits } from './reasonTraits';
import { describeTime, describeWarningPeriod, getDayPart } from './times';
import type { VoiceRequest } from './types';
import { listUpcomingWarnings } from './upcomingWarnings';
import { getWaterwayNames } from './waterwayNames';
import type { Warning } from '../schemas/conditions';
import type { Instant } from '../schemas/primitives';
import type { Assessment, CurrentAssessment } from '../verdict/types';

interface ReasonFacts {
  assessment: Assessment;
  tense: Tense;
  hasUsableWaterway: boolean;
  figures: Figures;
  upcomingWarning: Warning | undefined;
  clearingTime: Instant | undefined;
}

function getTense(assessment: Assessment | CurrentAssessment): Tense {
  if (!('isStale' in assessment)) return 'future';
  return assessment.isStale ? 'past' : 'present';
}

function classifyUpcomingWarning({
  assessment,
  upcomingWarning,
}: ReasonFacts): ReasonTraits['upcomingWarning'] {
  if (!upcomingWarning) return 'none';
  return upcomingWarning.event === assessment.limitingWarning?.event ? 'repeat' : 'new';
}

function buildTraits({ conditions, boat }: VoiceRequest, facts: ReasonFacts): ReasonTraits {
  const { assessment, figures } = facts;
  const topic = getTopic(assessment);
  const secondFactor = assessment.adverseFactors[1] ?? 'none';
  return {
    tense: facts.tense,
    verdict: assessment.verdict,
    topic,
    margin: classifyMargin(assessment),
    isForecast: isForecastTopic(assessment, topic),
    secondFactor,
    isSecondForecast: isForecastTopic(assessment, secondFactor),
    windSource: getReadingSource(assessment.readings.wind),
    waveSource: getReadingSource(assessment.readings.wave),
    windStrength: classifyWind(figures.wind ?? 0),
    isGusty: isGusty(figures),
    seaState: classifySea(figures.wave ?? 0),
    wavePeriod: classifyWavePeriod(getLocalWavePeriodSec(assessment)),
    warningKind: classifyWarning(assessment.limitingWarning),
    upcomingWarning: classifyUpcomingWarning(facts),
    isClearingForecast: facts.clearingTime !== undefined,
    hasUsableWaterway: facts.hasUsableWaterway,
    hull: boat.hull,
    waterwayType: assessment.waterway.type,
    launchKind: conditions.launch.kind,
    dayPart: getDayPart(conditions.calendar, assessment.time),
    detail: 'full',
  };
}

function buildReadingValues({ assessment, figures }: ReasonFacts): PhraseValues {
  const { wind, gust, wave, visibility } = figures;
  const directionDeg = assessment.readings.wind?.directionDeg ?? null;
  const periodSec = getLocalWavePeriodSec(assessment);
  const waveHeight = wave === null ? undefined : describeWaveHeight(wave, assessment.limits);
  return {
    direction: directionDeg === null ? '' : describeDirection(directionDeg),
    windFigure: wind?.toString(),
    windSpeed: wind === null ? undefined : describeKnots(wind),
    gustSpeed: gust === null ? undefined : describeKnots(gust),
    waveHeight,
    // Follows a noun: "waves of about 2 feet", but "waves over 2 feet".
    waveSize: waveHeight?.replace(/^(about|nearly)/, 'of $1'),
    period: periodSec === null ? undefined : `${spellNumber(periodSec)} seconds`,
    visibility: visibility === null ? undefined : describeVisibility(visibility),
  };
}

function buildValues(request: VoiceRequest, facts: ReasonFacts): PhraseValues {
  const { assessment, upcomingWarning, clearingTime } = facts;
  const { waterway, limitingWarning } = assessment;
  const names = getWaterwayNames(waterway, request.conditions.launch.waterways);
  return {
    boat: addArticle(describeBoatInSentence(request.boat)),
    hull: HULL_NOUNS[request.boat.hull],
    waterway: names.noun,
    location: names.location,
    warning: limitingWarning?.event,
    warningPeriod: limitingWarning ? describeWarningPeriod(limitingWarning, request) : undefined,
    upcomingWarning: upcomingWarning?.event,
    upcomingTime: upcomingWarning && describeTime(upcomingWarning.onset, request),
    clearingTime: clearingTime === undefined ? undefined : describeTime(clearingTime, request),
    ...buildReadingValues(facts),
  };
}

/** `launchAssessments` covers the launch's waterways over the same period as `assessment`. */
export function buildReasonContext(
  request: VoiceRequest,
  assessment: Assessment,
  launchAssessments: readonly Assessment[] = [assessment],
): PhraseContext<ReasonTraits> {
  const tense = getTense(assessment);
  const isToday = tense !== 'future';
  const upcomingWarnings = isToday ? listUpcomingWarnings(request) : [];
  const needsClearingTime = isToday && assessment.limitingFactor === 'visibility';
  const facts: ReasonFacts = {
    assessment,
    tense,
    hasUsableWaterway: launchAssessments.some(({ verdict }) => isUsableVerdict(verdict)),
    figures: roundFigures(assessment),
    upcomingWarning: upcomingWarnings.find(({ waterwayIds }) =>
      waterwayIds.includes(assessment.waterway.id),
    ),
    clearingTime: needsClearingTime ? findClearingTime(request.conditions, assessment) : undefined,
  };
  return { traits: buildTraits(request, facts), values: buildValues(request, facts) };
}
