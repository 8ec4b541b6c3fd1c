import type { Billing } from './billing';
import type { Push } from './push';

/** The platform integrations that an entry point supplies. The app works without either. */
export interface Adapters {
  billing?: Billing;
  push?: Push;
}

let currentAdapters: Adapters = {};

export function setAdapters(adapters: Adapters): void {
  currentAdapters = adapters;
}

export function getAdapters(): Adapters {
  return currentAdapters;
}
