import type { Geography } from './geography';
import type { NoaaState } from './state';
import type { Instant } from '../../core/schemas/primitives';

/** What each provider's routes read. `state` is mutated in place between requests. */
export interface NoaaContext {
  clock: { now: () => Instant };
  geography: Geography;
  state: NoaaState;
}
