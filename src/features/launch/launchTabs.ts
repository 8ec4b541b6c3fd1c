import type { LaunchTab } from '../../routes';

export const SUBSCRIBER_TABS = ['outlook', 'route', 'camera'] as const;

/** A deep link can carry any `tabName`. An unknown one selects Today. */
export function parseLaunchTab(tabName: string | undefined): LaunchTab {
  return SUBSCRIBER_TABS.find((tab) => tab === tabName) ?? 'today';
}
