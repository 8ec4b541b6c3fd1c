import type { PushMessage } from '../../core/trips/pushMessage';

/** An adapter for a push notification service. */
export interface Push {
  /** Shows the system's prompt if it has not been answered. Resolves with whether alerts are allowed. */
  requestPermission: () => Promise<boolean>;
  /** The address that the server sends this device's alerts to. Null without permission. */
  getToken: () => Promise<string | null>;
  /** Subscribes to notifications that reach the running app. Returns the unsubscribe function. */
  onReceive: (listener: (message: PushMessage) => void) => () => void;
}
