import type { Instant } from '../../core/schemas/primitives';
import type { SandboxStoreState } from '../billing/createSandboxStore';
import type { MailMessage } from '../mail/startMailInbox';
import type { Fault, Provider } from '../noaa/providers';
import type { ScenarioName } from '../noaa/scenarios';
import type { SentPush } from '../push/createPushRecorder';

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
  /** Oldest first. */
  pushes: readonly SentPush[];
  store: SandboxStoreState;
}
