import type { TripStatus } from './useTripStatus';
import type { Verdict } from '../../../core/schemas/status';
import type { Trip } from '../../../core/schemas/trip';
import { formatAge } from '../../../core/time/formatAge';
import { getWorstVerdict } from '../../../core/verdict/ranking';
import { translate } from '../../i18n/translate';
import type { IconName } from '../../ui/Icon';
import { VERDICT_ICONS } from '../../ui/verdictIcons';

interface TripDescription {
  title: string;
  detail: string;
  icon: IconName;
  /** Selects the banner's colors. It is `go` only while monitoring is known to work. */
  tone: Verdict;
}

const PROBLEM_ICONS = {
  reconnecting: 'sync',
  lostContact: 'cloud-off-outline',
  overdue: 'clock-alert',
} as const;

/** For example "Go on all waterways" or "Caution · Nearshore". */
function describeVerdict({ lastVerdict, waterways }: Trip): string {
  const verdict = translate(`verdict.${lastVerdict}`);
  const titles = waterways
    .filter((waterway) => waterway.verdict === lastVerdict)
    .map(({ title }) => title);
  return titles.length > 1 && titles.length === waterways.length
    ? translate('trip.banner.everywhere', { verdict })
    : translate('trip.banner.somewhere', { verdict, waterways: titles.join(', ') });
}

export function describeTrip(
  { trip, monitoring, now }: TripStatus,
  returnTime: string | undefined,
): TripDescription {
  if (monitoring === 'stopped') {
    const detail = translate('trip.banner.stoppedDetail');
    return { title: translate('trip.banner.stopped'), detail, icon: 'bell-off', tone: 'unknown' };
  }

  const age =
    now === null ? translate('trip.banner.unknownAge') : formatAge(now - trip.lastCheckAt);
  if (monitoring !== 'current') {
    return {
      title: translate(`trip.banner.${monitoring}`),
      detail: translate('trip.banner.lastKnown', { age, verdict: describeVerdict(trip) }),
      icon: PROBLEM_ICONS[monitoring],
      tone: getWorstVerdict(['unknown', trip.lastVerdict]),
    };
  }

  const until = returnTime && translate('trip.banner.until', { time: returnTime });
  return {
    title: describeVerdict(trip),
    detail: [translate('trip.banner.checked', { age }), until].filter(Boolean).join(' · '),
    icon: VERDICT_ICONS[trip.lastVerdict],
    tone: trip.lastVerdict,
  };
}
