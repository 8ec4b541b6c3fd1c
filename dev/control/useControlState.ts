import { useCallback, useEffect, useState } from 'react';

import type { ControlClient } from './controlClient';
import type { ControlState } from './controlState';
import { SECOND_MS } from '../../core/time/durations';

const POLL_INTERVAL_MS = 2 * SECOND_MS;

export type RunCommand = (path: string, body?: object) => void;

interface ControlConnection {
  state: ControlState | null;
  /** The last request failed. */
  hasFailed: boolean;
  runCommand: RunCommand;
}

/** Polls the control server, so that mail appears while the page is open. */
export function useControlState(client: ControlClient): ControlConnection {
  const [state, setState] = useState<ControlState | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  const applyResponse = useCallback((response: Promise<ControlState>) => {
    response.then(
      (nextState) => {
        setState(nextState);
        setHasFailed(false);
      },
      () => setHasFailed(true),
    );
  }, []);

  useEffect(() => {
    applyResponse(client.fetchState());
    const timer = setInterval(() => applyResponse(client.fetchState()), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [applyResponse, client]);

  return {
    state,
    hasFailed,
    runCommand: (path, body) =>
      applyResponse(client.sendCommand(path, body).then(client.fetchState)),
  };
}
