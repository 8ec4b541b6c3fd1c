export interface PushMessage {
  title: string;
  body: string;
  /** A trip alert has `alertId`, `tripId` and `launchId`. A repeated delivery keeps its `alertId`. */
  data: Record<string, string>;
}
