import type { Boat } from '../schemas/boat';
import type { AssessmentRequest } from '../verdict/types';

export interface VoiceRequest extends AssessmentRequest {
  /** The user's remaining boats. Default: none. */
  otherBoats?: readonly Boat[];
  /** Default: false. */
  uses24HourClock?: boolean;
}
