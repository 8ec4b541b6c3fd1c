import type { Instant } from '../../core/schemas/primitives';
import type { PushMessage } from '../../core/trips/pushMessage';
import type { Clock } from '../../server/context';
import type { PushSender } from '../../server/trips/pushSender';

export interface SentPush extends PushMessage {
  pushToken: string;
  sentAt: Instant;
}

/** A fake push service that records what it is sent. */
export interface PushRecorder extends PushSender {
  /** Oldest first. */
  messages: readonly SentPush[];
  setOutage: (isDown: boolean) => void;
}

export function createPushRecorder(clock: Clock): PushRecorder {
  const messages: SentPush[] = [];
  let hasOutage = false;

  return {
    messages,
    setOutage(isDown) {
      hasOutage = isDown;
    },
    sendPush(pushToken, message) {
      if (hasOutage) return Promise.reject(new Error('Push service is down'));
      messages.push({ ...message, pushToken, sentAt: clock.now() });
      return Promise.resolve();
    },
  };
}
