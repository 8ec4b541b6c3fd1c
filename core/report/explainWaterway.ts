import { explainReading } from './explainReading';
import type {
  FactorExplanation,
  ReportRequest,
  WaterwayExplanation,
  WaterwayReport,
} from './types';
import type { WarningCoverage } from '../schemas/conditions';
import { assessCurrent } from '../verdict/assessCurrent';
import { THUNDER_PERCENT_THRESHOLDS } from '../verdict/safetyFloor';
import type { CurrentAssessment, Factor } from '../verdict/types';
import { classifyWarning } from '../voice/classifyWeather';
import { composeExplanation } from '../voice/composeExplanation';
import { describeWarningPeriod } from '../voice/times';

/** The order of the factors that are not adverse. Adverse factors come first, worst first. */
const DISPLAY_ORDER: readonly Factor[] = [
  'wave',
  'wind',
  'gust',
  'visibility',
  'thunder',
  'warning',
];

const COVERAGE_TEXTS: Record<WarningCoverage, Pick<FactorExplanation, 'title' | 'details'>> = {
  checked: { title: 'No warnings in effect', details: ['National Weather Service'] },
  unchecked: {
    title: "Couldn't check for warnings",
    details: ['Listen to NOAA Weather Radio before you go'],
  },
  retired_zone: {
    title: "Can't get warnings for this zone",
    details: ['The weather service has retired it', 'Listen to NOAA Weather Radio before you go'],
  },
};

function describeWarningRule({ limitingWarning }: CurrentAssessment): string {
  switch (classifyWarning(limitingWarning)) {
    case 'severe':
      return 'No-go for any boat, however sheltered the water';
    case 'open_water':
      return 'Caution on sheltered water · No-go on open water';
    default:
      return 'Caution for any boat';
  }
}

function explainWarning(request: ReportRequest, current: CurrentAssessment): FactorExplanation {
  const { limitingWarning, warningCoverage, factorVerdicts } = current;
  const verdict = factorVerdicts.warning;
  if (!limitingWarning) return { factor: 'warning', verdict, ...COVERAGE_TEXTS[warningCoverage] };
  return {
    factor: 'warning',
    verdict,
    title: `${limitingWarning.event} ${describeWarningPeriod(limitingWarning, request)}`,
    details: [describeWarningRule(current), 'National Weather Service'],
  };
}

/** Returns no row when the forecast has no thunderstorms. */
function explainThunder({
  thunderPercent,
  factorVerdicts,
}: CurrentAssessment): FactorExplanation[] {
  if (!thunderPercent) return [];
  const { caution, nogo } = THUNDER_PERCENT_THRESHOLDS;
  return [
    {
      factor: 'thunder',
      verdict: factorVerdicts.thunder,
      title: `Thunderstorm chance about ${Math.floor(thunderPercent)}%`,
      details: [`Caution at ${caution}% · No-go at ${nogo}%`, 'Weather service forecast'],
    },
  ];
}

export function explainWaterway(
  request: ReportRequest,
  report: WaterwayReport,
): WaterwayExplanation {
  const { current, waterway } = report;
  const factors = Array.from(new Set([...current.adverseFactors, ...DISPLAY_ORDER]));
  return {
    summary: composeExplanation(request, current),
    factors: factors.flatMap((factor) => {
      if (factor === 'warning') return explainWarning(request, current);
      if (factor === 'thunder') return explainThunder(current);
      return explainReading(report, factor, request.now);
    }),
    otherBoats: (request.otherBoats ?? []).map((boat) => ({
      boat,
      verdict: assessCurrent({ ...request, boat }, waterway).verdict,
    })),
  };
}
