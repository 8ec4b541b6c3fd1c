import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { vi } from 'vitest';

import { createApiClients } from './apiClient';

const OUTPUT_TIMEOUT_MS = 25_000;
const SOURCE_NODE_ARGS = ['--import', 'tsx', 'server/main.ts'];

/** Runs the production entry point in a child process. */
export function spawnServer(environment: Record<string, string>, nodeArgs = SOURCE_NODE_ARGS) {
  const child = spawn(process.execPath, nodeArgs, {
    env: { ...process.env, ...environment },
  });
  const exitCode = once(child, 'close').then(([code]) => code);
  let output = '';
  child.stdout.on('data', (chunk) => (output += chunk));
  child.stderr.on('data', (chunk) => (output += chunk));

  return {
    exitCode,
    getOutput: () => output,
    waitForOutput: (pattern: RegExp) =>
      vi.waitUntil(() => output.match(pattern), OUTPUT_TIMEOUT_MS),
    /** Resolves with the exit code. */
    kill(signal: NodeJS.Signals) {
      child.kill(signal);
      return exitCode;
    },
  };
}

/** As `spawnServer`, and resolves once the server is listening. */
export async function startServerProcess(environment: Record<string, string>, nodeArgs?: string[]) {
  const serverProcess = spawnServer({ ...environment, LOG_LEVEL: 'debug' }, nodeArgs);
  try {
    const [, url] = await serverProcess.waitForOutput(/listening at (http:[^"]+)"/);
    return { ...serverProcess, ...createApiClients({ baseURL: url }) };
  } catch {
    await serverProcess.kill('SIGKILL');
    throw new Error(`The server did not start:\n${serverProcess.getOutput()}`);
  }
}
