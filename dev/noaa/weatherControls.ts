import type { NoaaContext } from './context';
import { SCENARIOS, type Scenario, type ScenarioName } from './scenarios';
import { createAlert, createDefaultState, type AlertInput, type WeatherOverride } from './state';
import { CALM_WEATHER, type Weather } from './weather';
import { requireDefined } from '../../core/requireDefined';
import type { Instant } from '../../core/schemas/primitives';

export interface WeatherControls {
  /** Replaces all weather, tides and alerts with the scenario's, starting now. */
  setScenario: (name: ScenarioName) => void;
  getScenarioName: () => ScenarioName;
  /** Sets both observations and forecast. Omitted fields are calm. */
  setWeather: (weather: Partial<Weather>) => void;
  /** Sets what stations report, which NDBC's format rounds to 0.1 m/s and 0.1 m. */
  setObservations: (override: WeatherOverride) => void;
  setForecast: (override: WeatherOverride) => void;
  /** Makes every station's newest row `ageMs` old, or up to 10 minutes older. */
  setObservationAge: (ageMs: number) => void;
  /** Highs and lows alternate every 6 h 13 min either side of `time`, at every station. */
  setHighTide: (time: Instant) => void;
  /** Returns the alert's VTEC event number. */
  issueAlert: (input: AlertInput) => number;
  /** Replaces the alert with an update that has a new id and the same VTEC event number. */
  reissueAlert: (eventNumber: number) => void;
  clearAlerts: () => void;
  /** Removes the zone from the zone list. */
  retireZone: (zoneId: string) => void;
}

export function createWeatherControls({ clock, state }: NoaaContext): WeatherControls {
  let scenarioName: ScenarioName = 'typical';
  let lastEventNumber = 0;

  function issueAlert(input: AlertInput): number {
    lastEventNumber += 1;
    state.alerts.push(createAlert(input, lastEventNumber, clock.now()));
    return lastEventNumber;
  }

  return {
    issueAlert,
    getScenarioName: () => scenarioName,
    setScenario: (name) => {
      scenarioName = name;
      const scenario: Scenario = SCENARIOS[name];
      const { weather = {}, alerts = [], ...fields } = scenario.createSetup(clock.now());
      Object.assign(state, createDefaultState(clock.now()), fields);
      state.observations = weather;
      state.forecast = weather;
      alerts.forEach(issueAlert);
    },
    setWeather: (weather) => {
      state.observations = { ...CALM_WEATHER, ...weather };
      state.forecast = state.observations;
    },
    setObservations: (override) => {
      state.observations = override;
    },
    setForecast: (override) => {
      state.forecast = override;
    },
    setObservationAge: (ageMs) => {
      state.observationAgeMs = ageMs;
    },
    setHighTide: (time) => {
      state.highTideAt = time;
    },
    reissueAlert: (eventNumber) => {
      const alert = state.alerts.find((candidate) => candidate.eventNumber === eventNumber);
      requireDefined(alert, `alert with eventNumber ${eventNumber}`).issueTimes.push(clock.now());
    },
    clearAlerts: () => {
      state.alerts = [];
    },
    retireZone: (zoneId) => {
      state.retiredZoneIds.push(zoneId);
    },
  };
}
