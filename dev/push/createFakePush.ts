import { SECOND_MS } from '../../core/time/durations';
import type { PushMessage } from '../../core/trips/pushMessage';
import type { Push } from '../../src/services/push';
import type { ControlClient } from '../control/controlClient';
import { readDeviceState, useDeviceStore } from '../device/deviceStore';
import { showSystemPrompt } from '../device/SystemPrompt';

const POLL_INTERVAL_MS = 2 * SECOND_MS;

async function getToken(): Promise<string | null> {
  const { pushPermission, pushToken } = await readDeviceState();
  return pushPermission === 'granted' ? pushToken : null;
}

async function requestPermission(): Promise<boolean> {
  if ((await readDeviceState()).pushPermission === 'undetermined') {
    const choiceId = await showSystemPrompt({
      title: 'Allow notifications?',
      message: "This is the sandbox's version of the system's prompt.",
      choices: [
        { id: 'allow', label: 'Allow' },
        { id: 'deny', label: "Don't allow" },
      ],
    });
    useDeviceStore.setState({ pushPermission: choiceId === 'allow' ? 'granted' : 'denied' });
  }
  return (await getToken()) !== null;
}

/** The app's half of the fake push service. It polls for what the development server has sent. */
export function createFakePush(client: ControlClient): Push {
  async function collectMessages(): Promise<PushMessage[]> {
    const pushToken = await getToken();
    if (pushToken === null) return [];
    return client.sendCommand<PushMessage[]>('/push/collect', { pushToken }).catch(() => []);
  }

  return {
    requestPermission,
    getToken,
    onReceive(listener) {
      const timer = setInterval(() => {
        void collectMessages().then((messages) => messages.forEach(listener));
      }, POLL_INTERVAL_MS);
      return () => clearInterval(timer);
    },
  };
}
