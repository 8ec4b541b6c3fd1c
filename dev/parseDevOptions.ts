import { parseArgs } from 'node:util';

import { getDevPorts, type DevPorts } from './addresses';

export interface DevOptions {
  isLive: boolean;
  /** The control routes have no authentication and include the mail inbox. */
  areControlsExposed: boolean;
  ports: DevPorts;
}

export function parseDevOptions(): DevOptions {
  const { values } = parseArgs({
    options: {
      live: { type: 'boolean', default: false },
      'expose-controls': { type: 'boolean', default: false },
    },
  });
  return {
    isLive: values.live,
    areControlsExposed: values['expose-controls'],
    ports: getDevPorts(process.env.DEV_PORT),
  };
}
