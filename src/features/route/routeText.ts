import type { TodayReport, WaterwayReport } from '../../../core/report/types';
import { translate } from '../../i18n/translate';

function findWaterway(report: TodayReport, waterwayId: string): WaterwayReport | undefined {
  return report.waterways.find(({ waterway }) => waterway.id === waterwayId);
}

/** False when a catalog update has removed one of `waterwayIds` from the launch. */
export function isRouteListed(report: TodayReport, waterwayIds: readonly string[]): boolean {
  return waterwayIds.every((id) => findWaterway(report, id));
}

/** For example "Intracoastal → Nearshore". */
export function describeRoute(report: TodayReport, waterwayIds: readonly string[]): string {
  return waterwayIds
    .map((id) => findWaterway(report, id)?.title ?? translate('routeCheck.saved.unlisted'))
    .join(' → ');
}
