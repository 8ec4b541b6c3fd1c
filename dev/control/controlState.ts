import type { Instant } from '../../core/schemas/primitives';
import type { MailMessage } from '../mail/startMailInbox';
import type { Fault, Provider } from '../noaa/providers';
import type { ScenarioName } from '../noaa/scenarios';

export interface SampleState {
  scenarioName: ScenarioName;
  faults: Record<Provider, Fault | null>;
}

/** The body of the control server's `GET /state`. */
export interface ControlState {
  now: Instant;
  /** Null when the server reads the real providers. */
  sample: SampleState | null;
  /** Oldest first. */
  messages: readonly MailMessage[];
}
