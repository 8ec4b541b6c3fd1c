import { toStatusResults } from './toStatusResults';
import type { ReportRequest } from './types';
import type { OutlookDay, Range } from '../schemas/status';
import { assessOutlook } from '../verdict/assessOutlook';
import type { Assessment } from '../verdict/types';
import { roundFigure } from '../voice/figures';

/** Returns the range of display figures, so that its ends agree with the day's verdicts. */
function findFigureRange(
  assessments: readonly Assessment[],
  factor: 'wind' | 'wave',
): Range | null {
  const figures = assessments.flatMap(({ readings, limits }) => {
    const reading = readings[factor];
    return reading ? [roundFigure(factor, reading.value, limits)] : [];
  });
  return figures.length > 0 ? { min: Math.min(...figures), max: Math.max(...figures) } : null;
}

export function buildOutlook(request: ReportRequest): OutlookDay[] {
  return assessOutlook(request).map(({ date, verdict, waterways }) => {
    const hours = waterways.flatMap((waterway) => waterway.hours.map((hour) => hour.assessment));
    const worstHours = waterways.map(({ worst }) => worst);
    return {
      day: date,
      verdict,
      results: toStatusResults(request, worstHours, date),
      windKt: findFigureRange(hours, 'wind'),
      waveFt: findFigureRange(hours, 'wave'),
      isWaveDataMissing: [...hours, ...worstHours].some(({ readings }) => !readings.wave),
      window: waterways[0]?.window ?? null,
    };
  });
}
