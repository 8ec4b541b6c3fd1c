import { type ComponentType, memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BestWindow } from './BestWindow';
import { HeadlineCard } from './HeadlineCard';
import { TideCard } from './TideCard';
import { getTimeFormat } from './timeText';
import { UnlistedLaunch } from './UnlistedLaunch';
import { VerdictPrompt } from './VerdictPrompt';
import { WarningList } from './WarningList';
import { WaterwayList } from './WaterwayList';
import type {
  BoatReport,
  ConditionsSnapshot,
  LaunchConditions,
} from '../../hooks/useLaunchConditions';
import { translate } from '../../i18n/translate';
import { SPACING } from '../../theme/tokens';
import { useWidthClass } from '../../theme/useWidthClass';
import { Card } from '../../ui/Card';
import { Deferred } from '../../ui/Deferred';
import { EmptyState } from '../../ui/EmptyState';
import { LoadingState } from '../../ui/LoadingState';
import { Notice } from '../../ui/Notice';
import { SectionHeading } from '../../ui/SectionHeading';

interface ConditionsContentProps {
  launchConditions: LaunchConditions;
  /** Rendered below the waterway cards. */
  ActionsComponent: ComponentType<BoatReport>;
}

/** A launch's verdicts, best window, tide and warnings, as Today and Launch Detail show them. */
export function ConditionsContent({
  launchConditions,
  ActionsComponent,
}: ConditionsContentProps): ReactElement {
  const { snapshot, boatReport, error } = launchConditions;
  if (error?.code === 'launch_not_found') return <UnlistedLaunch />;
  if (!snapshot) return <MissingConditions {...launchConditions} />;
  return (
    <Sections snapshot={snapshot} boatReport={boatReport} ActionsComponent={ActionsComponent} />
  );
}

type ActionsProps = Pick<ConditionsContentProps, 'ActionsComponent'>;

interface SectionsProps extends ActionsProps {
  snapshot: ConditionsSnapshot;
  boatReport: BoatReport | null;
}

const Sections = memo(function Sections({
  snapshot,
  boatReport,
  ActionsComponent,
}: SectionsProps): ReactElement {
  const hasTwoColumns = useWidthClass() === 'expanded';
  const columnStyle = [styles.stack, hasTwoColumns && styles.column];
  return (
    <View style={hasTwoColumns ? styles.columns : styles.stack}>
      <View style={columnStyle}>
        {boatReport ? (
          <Verdicts {...boatReport} ActionsComponent={ActionsComponent} />
        ) : (
          <VerdictPrompt />
        )}
      </View>
      <View style={columnStyle}>
        <Deferred>
          <DayDetails snapshot={snapshot} boatReport={boatReport} />
        </Deferred>
      </View>
    </View>
  );
});

function Verdicts({ request, report, ActionsComponent }: BoatReport & ActionsProps): ReactElement {
  return (
    <>
      <HeadlineCard headline={report.headline} />
      {report.coldWaterAdvice !== null && (
        <Notice icon="lifebuoy" message={report.coldWaterAdvice} testID="today.coldWater" />
      )}
      <Deferred>
        <WaterwayList request={request} report={report} />
        <ActionsComponent request={request} report={report} />
      </Deferred>
    </>
  );
}

function DayDetails({
  snapshot,
  boatReport,
}: Omit<SectionsProps, keyof ActionsProps>): ReactElement {
  const homeWaterway = boatReport?.report.waterways[0];
  return (
    <>
      {homeWaterway && (
        <>
          <SectionHeading title={translate('conditions.window.title')} />
          <Card>
            <BestWindow
              report={homeWaterway}
              timeFormat={getTimeFormat(snapshot)}
              testID="today.window"
            />
          </Card>
        </>
      )}
      <SectionHeading title={translate('conditions.tide.title')} />
      <TideCard snapshot={snapshot} />
      <SectionHeading title={translate('conditions.warnings.title')} />
      <WarningList snapshot={snapshot} />
    </>
  );
}

export function MissingConditions({
  error,
  isRefreshing,
  refresh,
}: LaunchConditions): ReactElement {
  if (!error)
    return <LoadingState label={translate('conditions.loading')} testID="today.loading" />;
  return (
    <EmptyState
      icon="cloud-off-outline"
      title={translate('conditions.unavailable')}
      message={error.message}
      action={{
        label: translate('common.retry'),
        isLoading: isRefreshing,
        onPress: () => void refresh(),
        testID: 'today.error.action',
      }}
      testID="today.error"
    />
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACING.md },
  columns: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.xl },
  column: { flex: 1 },
});
