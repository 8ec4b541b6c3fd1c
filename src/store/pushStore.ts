import * as z from 'zod';

import { createPersistedStore } from './createPersistedStore';
import { registerUserStore } from './userData';
import { getAdapters } from '../services/adapters';
import { registerPushToken } from '../services/api/tripApi';

/** Why pushes cannot reach this device: no `Push`, no permission, or no token on the server. */
export type PushProblem = 'unavailable' | 'denied' | 'unregistered';

interface PushState {
  /** The push token that the server holds for this session. */
  registeredToken: string | null;
  /** Set before the first registration, since the server can store a token without replying. */
  hasSentToken: boolean;
  problem: PushProblem | null;
}

export const usePushStore = createPersistedStore<PushState>({
  name: 'push',
  version: 1,
  schema: z.object({ registeredToken: z.string().nullable(), hasSentToken: z.boolean() }),
  initialState: { registeredToken: null, hasSentToken: false, problem: null },
});
registerUserStore(usePushStore);

async function registerDevice(): Promise<PushProblem | null> {
  const { push } = getAdapters();
  if (!push) return 'unavailable';
  const token = await push.getToken();
  if (token === null) return 'denied';

  if (token !== usePushStore.getState().registeredToken) {
    usePushStore.setState({ hasSentToken: true });
    await registerPushToken(token);
    usePushStore.setState({ registeredToken: token });
  }
  return null;
}

/** Sends a new push token to the server and updates `problem`. Never prompts or rejects. */
export async function syncPushToken(): Promise<void> {
  usePushStore.setState({ problem: await registerDevice().catch(() => 'unregistered' as const) });
}

/** Shows the system's permission prompt if it is unanswered. Never rejects. */
export async function enablePush(): Promise<void> {
  await getAdapters()
    .push?.requestPermission()
    .catch(() => false);
  await syncPushToken();
}
