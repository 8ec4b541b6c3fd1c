import type { ReactElement } from 'react';

import { BoatPicker } from '../features/conditions/BoatPicker';
import { ConditionsContent } from '../features/conditions/ConditionsContent';
import { ConditionsLayout } from '../features/conditions/ConditionsLayout';
import { ShareButton } from '../features/conditions/ShareButton';
import { FavoriteButton } from '../features/launch/FavoriteButton';
import { describeLaunch } from '../features/launch/launchText';
import { useCatalog } from '../hooks/useCatalog';
import { useGoBack } from '../hooks/useGoBack';
import { useLaunchConditions } from '../hooks/useLaunchConditions';
import type { RootScreenProps } from '../routes';

export function LaunchDetailScreen({ route }: RootScreenProps<'LaunchDetail'>): ReactElement {
  const { launchId } = route.params;
  const goBack = useGoBack();
  const catalog = useCatalog();
  const launchConditions = useLaunchConditions(launchId);
  const { snapshot, boatReport } = launchConditions;
  const launch = snapshot?.conditions.launch ?? catalog?.launchesById.get(launchId);

  return (
    <ConditionsLayout
      title={launch?.name}
      subtitle={launch && describeLaunch(launch)}
      onBack={goBack}
      headerAction={
        <>
          {launch && <FavoriteButton launchId={launchId} />}
          {boatReport && <ShareButton {...boatReport} />}
        </>
      }
      launchConditions={launchConditions}
      controls={<BoatPicker />}
      testID="launch.screen"
    >
      <ConditionsContent launchConditions={launchConditions} />
    </ConditionsLayout>
  );
}
