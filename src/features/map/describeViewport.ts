import type { Viewport } from './canvasTypes';
import { findNearest } from './findNearest';
import { getDistanceMi } from '../../../core/distance';
import { isInBounds } from '../../../core/map/basemap';
import type { LaunchSummary } from '../../../core/schemas/launch';
import { translate } from '../../i18n/translate';
import { formatTown } from '../launch/launchText';

interface ViewportDescription {
  /** For example "4 ramps and 1 marina". */
  text: string;
  /** What a screen reader says in place of the map. */
  spokenText: string;
}

function describeCounts(launches: LaunchSummary[]): string {
  const rampCount = launches.filter(({ kind }) => kind === 'ramp').length;
  const ramps = translate('map.summary.ramps', { count: rampCount });
  const marinas = translate('map.summary.marinas', { count: launches.length - rampCount });
  if (rampCount === launches.length) return ramps;
  return rampCount === 0 ? marinas : translate('map.summary.counts', { ramps, marinas });
}

export function describeViewport(
  { bounds, center: [lon, lat] }: Viewport,
  launches: LaunchSummary[],
): ViewportDescription {
  const visibleLaunches = launches.filter((launch) => isInBounds(bounds, [launch.lon, launch.lat]));
  const nearest = findNearest(visibleLaunches, (launch) => getDistanceMi({ lon, lat }, launch));
  if (!nearest) {
    const text = translate('map.summary.empty');
    return { text, spokenText: text };
  }

  const counts = describeCounts(visibleLaunches);
  const town = formatTown(nearest);
  return {
    text: counts,
    spokenText: translate('map.summary.spoken', { counts, name: nearest.name, town }),
  };
}
