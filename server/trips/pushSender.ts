import type { PushMessage } from '../../core/trips/pushMessage';

/** An adapter for a push notification service: the server's half of the app's `Push`. */
export interface PushSender {
  /** Rejects when a retry could succeed. Resolves for a token that the service has revoked. */
  sendPush: (pushToken: string, message: PushMessage) => Promise<void>;
}
