import { assessCurrent, assessExpired } from './assessCurrent';
import { assessDay } from './assessDay';
import { assessHours } from './assessHours';
import { compareVerdicts, FACTORS_BY_RANK, findMax, getWorstVerdict } from './ranking';
import type {
  Assessment,
  AssessmentRequest,
  CurrentAssessment,
  DayAssessment,
  HourAssessment,
} from './types';
import type { Waterway } from '../schemas/launch';
import type { Verdict } from '../schemas/status';
import { findLocalDay, getLocalDate } from '../time/calendar';

const OUTLOOK_DAY_COUNT = 7;

interface WaterwayOutlook extends DayAssessment {
  waterway: Waterway;
  /** The assessment of the worst of `hours`. */
  worst: Assessment;
}

export interface DayOutlook {
  date: string;
  /** The worst waterway's verdict. */
  verdict: Verdict;
  waterways: readonly WaterwayOutlook[];
}

function getFactorPriority({ limitingFactor }: Assessment): number {
  return limitingFactor === 'none'
    ? 0
    : FACTORS_BY_RANK.length - FACTORS_BY_RANK.indexOf(limitingFactor);
}

/** The highest ratio of a wave, gust or wind reading to its Caution threshold. */
function getLimitRatio({ readings, limits }: Assessment): number {
  const factors = ['wave', 'gust', 'wind'] as const;
  return Math.max(
    ...factors.map((factor) => (readings[factor]?.value ?? 0) / limits[factor].caution),
  );
}

/** Breaks verdict ties so that the day's reason cites its peak. */
function compareHours(left: HourAssessment, right: HourAssessment): number {
  return (
    compareVerdicts(left.assessment.verdict, right.assessment.verdict) ||
    getFactorPriority(left.assessment) - getFactorPriority(right.assessment) ||
    getLimitRatio(left.assessment) - getLimitRatio(right.assessment)
  );
}

function assessWaterwayOutlook(
  request: AssessmentRequest,
  current: CurrentAssessment,
  date: string,
): WaterwayOutlook {
  const { waterway } = current;
  const day = assessDay(request, current, date);
  const localDay = findLocalDay(request.conditions.calendar, date);
  // Polar night has no daylight hour, so the verdict covers the whole day.
  const hours =
    day.windowStatus === 'no_daylight' && localDay
      ? assessHours(request, current, localDay)
      : day.hours;
  const worst = findMax(hours, compareHours)?.assessment ?? assessExpired(request, waterway);
  return { ...day, hours, waterway, worst };
}

/** Returns seven days, starting today, or tomorrow once today's daylight has ended. */
export function assessOutlook(request: AssessmentRequest): DayOutlook[] {
  const { conditions, now } = request;
  const { calendar, launch } = conditions;
  const currents = launch.waterways.map((waterway) => assessCurrent(request, waterway));
  const daylight = findLocalDay(calendar, getLocalDate(calendar, now))?.daylight;
  const firstDayOffset = daylight && daylight.end <= now ? 1 : 0;

  return Array.from({ length: OUTLOOK_DAY_COUNT }, (_, index) => {
    const date = getLocalDate(calendar, now, firstDayOffset + index);
    const waterways = currents.map((current) => assessWaterwayOutlook(request, current, date));
    return {
      date,
      waterways,
      verdict: getWorstVerdict(waterways.map(({ worst }) => worst.verdict)),
    };
  });
}
