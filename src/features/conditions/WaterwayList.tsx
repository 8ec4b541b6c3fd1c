import { type ReactElement, useState } from 'react';

import { VerdictExplanation } from './VerdictExplanation';
import { WaterwayCard } from './WaterwayCard';
import type { BoatReport } from '../../hooks/useLaunchConditions';
import { translate } from '../../i18n/translate';
import { Sheet } from '../../ui/Sheet';

export function WaterwayList({ request, report }: BoatReport): ReactElement {
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedReport = report.waterways.find(({ waterway }) => waterway.id === selectedId);
  return (
    <>
      {report.waterways.map((waterwayReport) => (
        <WaterwayCard
          key={waterwayReport.waterway.id}
          report={waterwayReport}
          now={request.now}
          onPress={() => setSelectedId(waterwayReport.waterway.id)}
        />
      ))}
      <Sheet
        isOpen={selectedReport !== undefined}
        onClose={() => setSelectedId(null)}
        label={translate('conditions.why.label')}
        testID="why.sheet"
      >
        {selectedReport && <VerdictExplanation request={request} report={selectedReport} />}
      </Sheet>
    </>
  );
}
