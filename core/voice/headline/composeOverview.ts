import { classifyChange, type WaterwayTrend } from './findWorsening';
import type { OverviewTraits } from './traits';
import { requireDefined } from '../../requireDefined';
import type { Boat } from '../../schemas/boat';
import type { Verdict } from '../../schemas/status';
import { assessCurrent } from '../../verdict/assessCurrent';
import { isSheltered } from '../../verdict/limits';
import { compareVerdicts, findMax, getWorstVerdict } from '../../verdict/ranking';
import type { CurrentAssessment } from '../../verdict/types';
import { getTopic, isUsableVerdict } from '../classifyWeather';
import { describeBoatInSentence } from '../describeBoat';
import { spellNumber } from '../grammar';
import { type PhraseValues, renderPhrase } from '../phrasebook';
import { OVERVIEW_PHRASES } from '../phrases/overview';
import { HULL_NOUNS } from '../phrases/vocabulary';
import type { Topic } from '../reasonTraits';
import { getDayPart } from '../times';
import type { VoiceRequest } from '../types';
import { describeWaterways } from '../waterwayNames';

type Group = readonly CurrentAssessment[];

interface Overview {
  home: CurrentAssessment;
  /** The waterways with the worst verdict. */
  subject: Group;
  cautionElsewhere: Group;
  unknownElsewhere: Group;
  alternative: CurrentAssessment | undefined;
  goCaveat: GoCaveat;
  otherBoat: OtherBoat | undefined;
}

interface GoCaveat {
  kind: OverviewTraits['goCaveat'];
  waterways: Group;
}

interface OtherBoat {
  boat: Boat;
  /** The waterways closed to the active boat on which `boat` is a Go. */
  open: Group;
  coverage: 'some' | 'all';
}

const OPEN_SEA_NOUNS = ['the ocean', 'the Gulf'];

function findOtherBoat(request: VoiceRequest, closed: Group): OtherBoat | undefined {
  const candidates = (request.otherBoats ?? []).map((boat): OtherBoat => {
    const open = closed.filter(
      ({ waterway }) => assessCurrent({ ...request, boat }, waterway).verdict === 'go',
    );
    return { boat, open, coverage: open.length === closed.length ? 'all' : 'some' };
  });
  return findMax(
    candidates.filter(({ open }) => open.length > 0),
    (left, right) => left.open.length - right.open.length,
  );
}

function findGoCaveat(currents: Group): GoCaveat {
  const nearLimit = currents.filter(
    (current) => current.verdict === 'go' && getTopic(current) !== 'none',
  );
  if (nearLimit.length > 0) return { kind: 'near_limit', waterways: nearLimit };
  const withoutWaves = currents.filter(
    ({ waterway, readings }) => !readings.wave && !isSheltered(waterway.type),
  );
  return { kind: withoutWaves.length > 0 ? 'no_waves' : 'none', waterways: withoutWaves };
}

/** Returns the best waterway that is better than the home waterway and stays so for an hour. */
function findAlternative(
  trends: readonly WaterwayTrend[],
  home: CurrentAssessment,
): CurrentAssessment | undefined {
  const candidates = trends
    .filter(({ worsening }) => ['none', 'later'].includes(classifyChange(worsening, home.time)))
    .map(({ current }) => current)
    .filter(
      ({ verdict }) => isUsableVerdict(verdict) && compareVerdicts(verdict, home.verdict) < 0,
    );
  return findMax(candidates, (left, right) => compareVerdicts(right.verdict, left.verdict));
}

function groupWaterways(request: VoiceRequest, trends: readonly WaterwayTrend[]): Overview {
  const currents = trends.map(({ current }) => current);
  const home = requireDefined(currents[0], 'home waterway');
  const selectByVerdict = (verdict: Verdict): Group =>
    currents.filter((current) => current.verdict === verdict);
  const worstVerdict = getWorstVerdict(currents.map(({ verdict }) => verdict));
  const subject = selectByVerdict(worstVerdict);
  const isCautionBetween = worstVerdict === 'nogo' && compareVerdicts('caution', home.verdict) > 0;
  const isBoatLimited = worstVerdict === 'nogo' || home.verdict === 'caution';
  return {
    home,
    subject,
    cautionElsewhere: isCautionBetween ? selectByVerdict('caution') : [],
    unknownElsewhere: worstVerdict === 'unknown' ? [] : selectByVerdict('unknown'),
    alternative: findAlternative(trends, home),
    goCaveat: findGoCaveat(currents),
    otherBoat: isBoatLimited ? findOtherBoat(request, subject) : undefined,
  };
}

/** Returns the value that every member of `group` has, or undefined when they differ. */
function findSharedValue<Value>(
  group: Group,
  getValue: (current: CurrentAssessment) => Value,
): Value | undefined {
  const [first, ...rest] = group.map(getValue);
  return rest.every((value) => value === first) ? first : undefined;
}

function findSharedWarningName(group: Group): string | undefined {
  return findSharedValue(group, ({ limitingWarning }) => limitingWarning?.event);
}

function getSharedTopic(group: Group): Topic {
  const topic = findSharedValue(group, getTopic);
  if (topic === 'warning' && !findSharedWarningName(group)) return 'none';
  const isAllWind = group.every(
    ({ limitingFactor }) => limitingFactor === 'wind' || limitingFactor === 'gust',
  );
  return topic ?? (isAllWind ? 'wind' : 'none');
}

function classifySubject(
  { home, subject }: Overview,
  waterwayCount: number,
): OverviewTraits['subject'] {
  if (subject.length === waterwayCount) return 'all';
  return subject.includes(home) ? 'home' : 'others';
}

function buildTraits(
  request: VoiceRequest,
  overview: Overview,
  assessments: readonly WaterwayTrend[],
): Omit<OverviewTraits, 'hasDeadline'> {
  const { home, subject } = overview;
  return {
    tense: subject.some(({ isStale }) => isStale) ? 'past' : 'present',
    homeVerdict: home.verdict,
    subject: classifySubject(overview, assessments.length),
    verdict: requireDefined(subject[0], 'headline subject').verdict,
    topic: getSharedTopic(subject),
    isPlural: subject.length > 1,
    isOutside:
      isUsableVerdict(home.verdict) && OPEN_SEA_NOUNS.includes(describeWaterways(subject, request)),
    isDayLost: assessments.every(({ today }) => today.windowStatus === 'none'),
    goCaveat: overview.goCaveat.kind,
    hasCautionElsewhere: overview.cautionElsewhere.length > 0,
    hasUnknownElsewhere: overview.unknownElsewhere.length > 0,
    alternativeVerdict: overview.alternative?.verdict ?? 'none',
    otherBoatCoverage: overview.otherBoat?.coverage ?? 'none',
    dayPart: getDayPart(request.conditions.calendar, request.now),
  };
}

function buildValues(request: VoiceRequest, overview: Overview): PhraseValues {
  const { subject, alternative, otherBoat } = overview;
  return {
    hull: HULL_NOUNS[request.boat.hull],
    waterways: describeWaterways(subject, request),
    waterwayCount: subject.length === 2 ? 'both' : `all ${spellNumber(subject.length)}`,
    warning: findSharedWarningName(subject),
    caveatWaterways: describeWaterways(overview.goCaveat.waterways, request),
    cautionWaterways: describeWaterways(overview.cautionElsewhere, request),
    unknownWaterways: describeWaterways(overview.unknownElsewhere, request),
    alternativeWaterway: alternative && describeWaterways([alternative], request),
    otherBoat: otherBoat && describeBoatInSentence(otherBoat.boat),
    otherBoatWaterways: otherBoat && describeWaterways(otherBoat.open, request),
  };
}

/** Describes the worst waterways, so that a Go in the title never hides a worse card. */
export function composeOverview(
  request: VoiceRequest,
  assessments: readonly WaterwayTrend[],
  hasDeadline: boolean,
): string {
  const overview = groupWaterways(request, assessments);
  return renderPhrase(OVERVIEW_PHRASES, 'overview', {
    traits: { ...buildTraits(request, overview, assessments), hasDeadline },
    values: buildValues(request, overview),
  });
}
