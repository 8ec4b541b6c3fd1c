import { buildHeadline } from './buildHeadline';
import { composeColdWaterAdvice } from './composeColdWaterAdvice';
import { summarizeWindow } from './summarizeWindow';
import type { ReportRequest, TodayReport, WaterwayReport } from './types';
import { assessLaunch } from '../verdict/assessLaunch';
import { mapMeasuredFactors } from '../verdict/factors';
import { composeReason } from '../voice/composeReason';
import { formatFigure, roundFigures } from '../voice/figures';
import { getWaterwayNames } from '../voice/waterwayNames';

export function buildTodayReport(request: ReportRequest): TodayReport {
  const assessments = assessLaunch(request);
  const currents = assessments.map(({ current }) => current);

  const waterways = assessments.map((assessment): WaterwayReport => {
    const { waterway, current } = assessment;
    const { title, subtitle } = getWaterwayNames(waterway, request.conditions.launch.waterways);
    const figures = roundFigures(current);
    return {
      ...assessment,
      title,
      subtitle,
      reason: composeReason(request, current, currents),
      figures: mapMeasuredFactors((factor) => formatFigure(factor, figures[factor])),
      windowSummary: summarizeWindow(request, assessment),
    };
  });

  return {
    headline: buildHeadline(request, assessments),
    waterways,
    coldWaterAdvice: composeColdWaterAdvice(request),
    isStale: currents.some(({ isStale }) => isStale),
  };
}
