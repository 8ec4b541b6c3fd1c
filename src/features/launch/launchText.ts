import type { Favorite } from '../../../core/schemas/account';
import type { LaunchSummary } from '../../../core/schemas/launch';
import { translate } from '../../i18n/translate';

export function formatTown({ town, state }: LaunchSummary): string {
  return `${town}, ${state}`;
}

/** For example "Ramp · St. Augustine, FL". */
export function describeLaunch(launch: LaunchSummary): string {
  return `${translate(`launchKind.${launch.kind}`)} · ${formatTown(launch)}`;
}

export function getFavoriteName({ launch, launchName }: Favorite): string {
  return launch?.name ?? launchName;
}
