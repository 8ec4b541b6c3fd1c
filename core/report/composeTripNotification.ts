import type { ReportRequest } from './types';
import { requireDefined } from '../requireDefined';
import type { Warning } from '../schemas/conditions';
import type { TripEvent, TripStopCause } from '../trips/types';
import type { CurrentAssessment } from '../verdict/types';
import { buildReasonContext } from '../voice/buildReasonContext';
import { classifyWarning } from '../voice/classifyWeather';
import { addArticle, capitalizeText } from '../voice/grammar';
import { renderPhrase } from '../voice/phrasebook';
import { OUTAGE_TEXTS, STOP_CAUSE_TEXTS, TRIP_PHRASES } from '../voice/phrases/trip';
import { VERDICT_LABELS } from '../voice/phrases/vocabulary';
import { describeWarningPeriod } from '../voice/times';
import { describeWaterways } from '../voice/waterwayNames';

export interface TripNotification {
  title: string;
  body: string;
}

/** Returns one sentence per event name, because an event has one entry for each of its zones. */
function describeWarnings(request: ReportRequest, warnings: readonly Warning[]): string[] {
  const distinctWarnings = warnings.filter(
    (warning) => warning === warnings.find(({ event }) => event === warning.event),
  );
  return distinctWarnings.map((warning) => {
    const { event } = warning;
    const waterwayIds = warnings.flatMap((other) =>
      other.event === event ? other.waterwayIds : [],
    );
    const covered = request.conditions.launch.waterways
      .filter(({ id }) => waterwayIds.includes(id))
      .map((waterway) => ({ waterway }));
    const period = describeWarningPeriod(warning, request);
    return capitalizeText(
      `${addArticle(event)} covers ${describeWaterways(covered, request)} ${period}.`,
    );
  });
}

function describeOtherWaterways(
  request: ReportRequest,
  others: readonly CurrentAssessment[],
): string[] {
  return (['nogo', 'caution'] as const).flatMap((verdict) => {
    const group = others.filter((assessment) => assessment.verdict === verdict);
    if (group.length === 0) return [];
    return `It's now ${VERDICT_LABELS[verdict]} on ${describeWaterways(group, request)}.`;
  });
}

function composeWorsening(
  request: ReportRequest,
  assessments: readonly CurrentAssessment[],
  newWarnings: readonly Warning[],
): TripNotification {
  const worst = requireDefined(assessments[0], 'worsened waterway');
  const citedEvent = worst.limitingFactor === 'warning' ? worst.limitingWarning?.event : undefined;
  const alert = renderPhrase(TRIP_PHRASES, 'tripAlert', buildReasonContext(request, worst));
  return {
    title: `Now ${VERDICT_LABELS[worst.verdict]} on ${describeWaterways([worst], request)}`,
    body: [
      capitalizeText(alert),
      ...describeOtherWaterways(request, assessments.slice(1)),
      ...describeWarnings(
        request,
        newWarnings.filter(({ event }) => event !== citedEvent),
      ),
    ].join(' '),
  };
}

function getWarningAdvice(warning: Warning, { now }: ReportRequest): string {
  if (warning.onset > now) return 'Plan to be in before it starts.';
  return classifyWarning(warning) === 'severe' ? 'Get off the water now.' : 'Be ready to head in.';
}

function composeNewWarning(
  request: ReportRequest,
  newWarnings: readonly Warning[],
): TripNotification {
  const warning = requireDefined(newWarnings[0], 'new warning');
  const [notice, ...otherNotices] = describeWarnings(request, newWarnings);
  return {
    title: `New ${warning.event}`,
    body: [notice, getWarningAdvice(warning, request), ...otherNotices].join(' '),
  };
}

/** Needs no request, because the trip's boat or launch may no longer exist. */
export function composeTripStopNotification(cause: TripStopCause): TripNotification {
  return { title: 'Trip monitoring has stopped', body: STOP_CAUSE_TEXTS[cause] };
}

/** `request` is the one that produced `event`. */
export function composeTripNotification(
  request: ReportRequest,
  event: TripEvent,
): TripNotification {
  switch (event.kind) {
    case 'worsened':
      return composeWorsening(request, event.assessments, event.newWarnings);
    case 'new_warning':
      return composeNewWarning(request, event.newWarnings);
    case 'readings_lost':
    case 'warnings_lost':
      return OUTAGE_TEXTS[event.kind];
    case 'stopped':
      return composeTripStopNotification(event.cause);
  }
}
