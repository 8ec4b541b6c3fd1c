import type { ReactElement } from 'react';

import type { LaunchConditions } from '../../hooks/useLaunchConditions';
import type { LaunchTab } from '../../routes';
import { CameraPanel } from '../camera/CameraPanel';
import { ConditionsContent, MissingConditions } from '../conditions/ConditionsContent';
import { UnlistedLaunch } from '../conditions/UnlistedLaunch';
import { VerdictPrompt } from '../conditions/VerdictPrompt';
import { OutlookList } from '../outlook/OutlookList';
import { RouteCheck } from '../route/RouteCheck';
import { StartTripButton } from '../trip/StartTripButton';

interface LaunchTabContentProps {
  tab: LaunchTab;
  launchConditions: LaunchConditions;
}

export function LaunchTabContent({ tab, launchConditions }: LaunchTabContentProps): ReactElement {
  const { snapshot, boatReport, error } = launchConditions;
  if (tab === 'today') {
    return (
      <ConditionsContent launchConditions={launchConditions} ActionsComponent={StartTripButton} />
    );
  }
  if (error?.code === 'launch_not_found') return <UnlistedLaunch />;
  if (!snapshot) return <MissingConditions {...launchConditions} />;
  if (tab === 'camera') return <CameraPanel launch={snapshot.conditions.launch} />;
  if (!boatReport) return <VerdictPrompt />;
  return tab === 'outlook' ? <OutlookList {...boatReport} /> : <RouteCheck {...boatReport} />;
}
