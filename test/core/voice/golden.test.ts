import { expect, test } from 'vitest';

import { GOLDEN_SITUATIONS } from './goldenSituations';
import { buildTodayReport } from '../../../core/report/buildTodayReport';
import type { ReportRequest, WaterwayReport } from '../../../core/report/types';
import { describeBoat } from '../../../core/voice/describeBoat';
import { VERDICT_LABELS } from '../../../core/voice/phrases/vocabulary';
import { describeTime } from '../../../core/voice/times';
import { buildRequest } from '../../support/reportRequests';

function formatCard({ title, current, figures, reason }: WaterwayReport) {
  const readings = (['wind', 'gust', 'wave', 'visibility'] as const)
    .map((factor) => `${factor} ${figures[factor] ?? '-'}`)
    .join(', ');
  return `  ${title}: ${VERDICT_LABELS[current.verdict]} (${readings})\n    ${reason}`;
}

function formatSituation(name: string, request: ReportRequest) {
  const { headline, waterways, coldWaterAdvice } = buildTodayReport(request);
  const { title, subtitle } = waterways[0].windowSummary;
  return [
    `# ${name} (${request.conditions.launch.name}, ${describeBoat(request.boat)}, ${describeTime(request.now, request)})`,
    `${headline.title}. ${headline.summary}`,
    ...waterways.map(formatCard),
    `  Best window: ${title} (${subtitle})`,
    ...(coldWaterAdvice ? [`  ${coldWaterAdvice}`] : []),
  ].join('\n');
}

test('whole situations match the golden file', async () => {
  const sections = Object.entries(GOLDEN_SITUATIONS).map(([name, situation]) =>
    formatSituation(name, buildRequest(situation)),
  );

  await expect(`${sections.join('\n\n')}\n`).toMatchFileSnapshot('./golden.txt');
});
