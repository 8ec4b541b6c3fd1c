import type { IconName } from '../../ui/Icon';

export const SUBSCRIBER_FEATURES = ['outlook', 'route', 'trip', 'camera'] as const;
export type SubscriberFeature = (typeof SUBSCRIBER_FEATURES)[number];

export const FEATURE_ICONS: Record<SubscriberFeature, IconName> = {
  outlook: 'calendar-week',
  route: 'map-marker-path',
  trip: 'radar',
  camera: 'camera',
};
