import { create } from 'axios';

import type { ControlState } from './controlState';
import { SECOND_MS } from '../../core/time/durations';

export interface ControlClient {
  fetchState: () => Promise<ControlState>;
  /** Posts to one of the routes in `dev/server/controlRoutes.ts`. */
  sendCommand: (path: string, body?: object) => Promise<void>;
}

export function createControlClient(controlUrl: string): ControlClient {
  const httpClient = create({ baseURL: controlUrl, timeout: 10 * SECOND_MS });
  return {
    fetchState: async () => (await httpClient.get<ControlState>('/state')).data,
    sendCommand: async (path, body = {}) => {
      await httpClient.post(path, body);
    },
  };
}
