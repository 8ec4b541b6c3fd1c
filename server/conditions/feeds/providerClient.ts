import axios, { isAxiosError } from 'axios';
import PQueue from 'p-queue';

import type { FeedRequest } from './feed';
import type { Instant } from '../../../core/schemas/primitives';
import { MINUTE_MS } from '../../../core/time/durations';
import type { Clock } from '../../context';

export interface ProviderClient {
  /** Resolves with the body of a 2xx response and rejects on anything else. */
  fetchText(request: FeedRequest): Promise<string>;
  /** Aborts the running and queued requests. */
  close(): void;
}

interface ProviderClientOptions {
  origin: string;
  userAgent: string;
  clock: Clock;
  /** Covers the connection, the headers and the whole body. */
  requestTimeoutMs: number;
}

const MAX_CONCURRENT_REQUESTS = 8;
const MAX_QUEUED_REQUESTS = 2000;
/** Counts distinct paths, so that one point that always fails cannot open the circuit. */
const MAX_FAILING_PATHS = 5;
/** Well under the 5 minutes between trip checks. */
const CIRCUIT_OPEN_MS = MINUTE_MS;
/** CO-OPS throttles with 403. */
const THROTTLING_STATUSES = new Set([403, 429]);

function getHttpStatus(error: unknown): number | undefined {
  return isAxiosError(error) ? error.response?.status : undefined;
}

/** An HTTP client with bounded concurrency and a circuit breaker, for one provider. */
export function createProviderClient(options: ProviderClientOptions): ProviderClient {
  const { origin, userAgent, clock, requestTimeoutMs } = options;
  const queue = new PQueue({ concurrency: MAX_CONCURRENT_REQUESTS });
  const runningRequests = new Set<AbortController>();
  const failingPaths = new Set<string>();
  let circuitOpenUntil: Instant = 0;
  let isClosed = false;

  async function sendRequest({ path, headers, maxBodyBytes }: FeedRequest): Promise<string> {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), requestTimeoutMs);
    runningRequests.add(controller);
    try {
      const response = await axios.get<string>(path, {
        baseURL: origin,
        headers: { 'User-Agent': userAgent, Accept: '*/*', ...headers },
        responseType: 'text',
        maxContentLength: maxBodyBytes,
        maxRedirects: 3,
        signal: controller.signal,
      });
      return response.data;
    } catch (error) {
      if (!controller.signal.aborted) throw error;
      throw new Error(`No complete response within ${requestTimeoutMs} ms`, { cause: error });
    } finally {
      clearTimeout(timer);
      runningRequests.delete(controller);
    }
  }

  function recordFailure(path: string, status = 0): void {
    const isThrottled = THROTTLING_STATUSES.has(status);
    // Any other 4xx, such as a station without a file, says nothing about the provider's health.
    if (status >= 400 && status < 500 && !isThrottled) return;

    failingPaths.add(path);
    if (isThrottled || failingPaths.size >= MAX_FAILING_PATHS) {
      failingPaths.clear();
      circuitOpenUntil = clock.now() + CIRCUIT_OPEN_MS;
    }
  }

  async function sendThroughCircuit(request: FeedRequest): Promise<string> {
    if (isClosed) throw new Error(`Client for ${origin} is closed`);
    if (clock.now() < circuitOpenUntil) throw new Error(`Circuit for ${origin} is open`);
    try {
      const body = await sendRequest(request).catch((error: unknown) => {
        // The weather service's 500s often pass on an immediate retry.
        if (getHttpStatus(error) === 500) return sendRequest(request);
        throw error;
      });
      failingPaths.clear();
      return body;
    } catch (error) {
      recordFailure(request.path, getHttpStatus(error));
      throw error;
    }
  }

  return {
    async fetchText(request) {
      if (queue.size >= MAX_QUEUED_REQUESTS) throw new Error(`Request queue for ${origin} is full`);
      return queue.add(() => sendThroughCircuit(request));
    },
    close() {
      isClosed = true;
      for (const controller of runningRequests) controller.abort();
    },
  };
}
