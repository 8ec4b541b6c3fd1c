import type { OutageKind, TripAlertState, TripEvent, WaterwayAlertState } from './types';
import { getWeatherVerdict, updateWaterwayAlertState } from './waterwayAlertState';
import type { Warning } from '../schemas/conditions';
import type { Trip } from '../schemas/trip';
import { assessCurrent } from '../verdict/assessCurrent';
import { compareVerdicts } from '../verdict/ranking';
import type { AssessmentRequest, CurrentAssessment } from '../verdict/types';
import { listWarnings } from '../verdict/warnings';
import { getWaterwayNames } from '../voice/waterwayNames';

const EMPTY_STATE: TripAlertState = { waterways: {}, knownEventKeys: [], reportedOutages: [] };
const INITIAL_WATERWAY_STATE: WaterwayAlertState = { baseline: 'go', improvedAt: null };

export interface TripCheck {
  waterways: Trip['waterways'];
  state: TripAlertState;
  /** At most one event per check. */
  event: TripEvent | null;
}

function getWaterwayState(
  state: TripAlertState,
  { waterway }: CurrentAssessment,
): WaterwayAlertState {
  return state.waterways[waterway.id] ?? INITIAL_WATERWAY_STATE;
}

function listOutages(assessments: readonly CurrentAssessment[]): OutageKind[] {
  const outages: OutageKind[] = [];
  if (assessments.some(({ readings }) => !readings.wind)) outages.push('readings_lost');
  if (assessments.some(({ warningCoverage }) => warningCoverage === 'unchecked')) {
    outages.push('warnings_lost');
  }
  return outages;
}

function selectEvent(
  state: TripAlertState,
  assessments: readonly CurrentAssessment[],
  newWarnings: readonly Warning[],
): TripEvent | null {
  const worsened = assessments
    .filter((assessment) => {
      const { baseline } = getWaterwayState(state, assessment);
      return compareVerdicts(getWeatherVerdict(assessment), baseline) > 0;
    })
    .sort((left, right) => compareVerdicts(right.verdict, left.verdict));
  if (worsened.length > 0) return { kind: 'worsened', assessments: worsened, newWarnings };
  if (newWarnings.length > 0) return { kind: 'new_warning', newWarnings };

  const newOutage = listOutages(assessments).find((kind) => !state.reportedOutages.includes(kind));
  return newOutage ? { kind: newOutage } : null;
}

/**
 * Runs one monitoring check. `previousState` is null when the trip starts: the user sees the
 * conditions at that time, so they produce no event.
 */
export function checkTrip(
  request: AssessmentRequest,
  previousState: TripAlertState | null,
): TripCheck {
  const { conditions, now } = request;
  const state = previousState ?? EMPTY_STATE;
  const assessments = conditions.launch.waterways.map((waterway) =>
    assessCurrent(request, waterway),
  );
  const newWarnings = listWarnings(conditions, now).filter(
    ({ eventKey }) => !state.knownEventKeys.includes(eventKey),
  );
  const event = previousState && selectEvent(previousState, assessments, newWarnings);

  // An outage that a weather event displaced stays unreported until the next check.
  const isOutageDeferred = event?.kind === 'worsened' || event?.kind === 'new_warning';
  const reportedOutages = listOutages(assessments).filter(
    (kind) => !isOutageDeferred || state.reportedOutages.includes(kind),
  );
  const waterwayStates = Object.fromEntries(
    assessments.map((assessment) => [
      assessment.waterway.id,
      updateWaterwayAlertState(getWaterwayState(state, assessment), assessment),
    ]),
  );
  const knownEventKeys = [...state.knownEventKeys, ...newWarnings.map(({ eventKey }) => eventKey)];

  return {
    waterways: assessments.map(({ waterway, verdict }) => ({
      waterwayId: waterway.id,
      title: getWaterwayNames(waterway, conditions.launch.waterways).title,
      verdict,
    })),
    state: { waterways: waterwayStates, knownEventKeys, reportedOutages },
    event,
  };
}
