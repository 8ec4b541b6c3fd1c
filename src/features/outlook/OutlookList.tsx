import { type ReactElement, useMemo } from 'react';

import { OutlookRow } from './OutlookRow';
import { buildOutlook } from '../../../core/report/buildOutlook';
import { describeWaterways } from '../../../core/voice/waterwayNames';
import type { BoatReport } from '../../hooks/useLaunchConditions';
import { translate } from '../../i18n/translate';
import { Text } from '../../ui/Text';

export function OutlookList({ request, report }: BoatReport): ReactElement {
  const days = useMemo(() => buildOutlook(request), [request]);
  const homeWaterway = describeWaterways(report.waterways.slice(0, 1), request);
  return (
    <>
      <Text variant="caption" color="muted">
        {translate('outlook.note', { waterway: homeWaterway })}
      </Text>
      {days.map((day) => (
        <OutlookRow key={day.day} day={day} request={request} report={report} />
      ))}
    </>
  );
}
