import { create } from 'axios';

import type { ControlState } from './controlState';
import { SECOND_MS } from '../../core/time/durations';

export interface ControlClient {
  fetchState: () => Promise<ControlState>;
  /** Posts to one of the control routes in `dev/server/` and returns the response body. */
  sendCommand: <Result = void>(path: string, body?: object) => Promise<Result>;
}

export function createControlClient(controlUrl: string): ControlClient {
  const httpClient = create({ baseURL: controlUrl, timeout: 10 * SECOND_MS });
  return {
    fetchState: async () => (await httpClient.get<ControlState>('/state')).data,
    sendCommand: async <Result>(path: string, body = {}) =>
      (await httpClient.post<Result>(path, body)).data,
  };
}
