import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';

import { BestWindow } from './BestWindow';
import { DetailLines } from './DetailLines';
import { getTimeFormat } from './timeText';
import { VerdictRow } from './VerdictRow';
import { explainWaterway } from '../../../core/report/explainWaterway';
import type { WaterwayReport } from '../../../core/report/types';
import { describeBoat } from '../../../core/voice/describeBoat';
import type { BoatReport } from '../../hooks/useLaunchConditions';
import { translate } from '../../i18n/translate';
import { Divider } from '../../ui/Divider';
import { SectionHeading } from '../../ui/SectionHeading';
import { Text } from '../../ui/Text';

interface VerdictExplanationProps {
  request: BoatReport['request'];
  report: WaterwayReport;
}

/** The content of the Why sheet. */
export function VerdictExplanation({ request, report }: VerdictExplanationProps): ReactElement {
  const { summary, factors, otherBoats } = explainWaterway(request, report);
  const { isStale } = report.current;
  return (
    <>
      <VerdictRow
        title={report.title}
        titleVariant="sheetTitle"
        details={[report.subtitle]}
        verdict={report.current.verdict}
        isStale={isStale}
        chipSize="large"
        testID="why"
      />
      <Text testID="why.summary">{summary}</Text>
      {factors.map(({ factor, details, ...explanation }) => (
        <Fragment key={explanation.title}>
          <Divider />
          <View>
            <VerdictRow {...explanation} isStale={isStale} testID={`why.factor.${factor}`} />
            <DetailLines details={details} />
          </View>
        </Fragment>
      ))}
      <Divider />

      <SectionHeading title={translate('conditions.window.title')} />
      <BestWindow report={report} timeFormat={getTimeFormat(request)} testID="why.window" />

      {otherBoats.length > 0 && <SectionHeading title={translate('conditions.why.otherBoats')} />}
      {otherBoats.map(({ boat, verdict }) => (
        <VerdictRow
          key={boat.id}
          title={boat.name}
          details={[describeBoat(boat)]}
          verdict={verdict}
          isStale={isStale}
          testID={`why.boat.${boat.id}`}
        />
      ))}
    </>
  );
}
