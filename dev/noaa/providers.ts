export const PROVIDERS = ['ndbc', 'coops', 'nws'] as const;
export type Provider = (typeof PROVIDERS)[number];

export const FAULTS = [
  /** HTTP 503 with an HTML page. */
  'down',
  /** Accepts the request and never responds. */
  'hang',
  /** HTTP 403 from CO-OPS, 429 from the others. */
  'throttle',
  /** HTTP 200 with an HTML page. */
  'garbage',
  /** A complete HTTP response that holds the first half of the body. */
  'truncate',
  /** Closes the connection halfway through the body. */
  'disconnect',
  /** HTTP 200 with a body that never ends. */
  'endless',
] as const;
export type Fault = (typeof FAULTS)[number];
