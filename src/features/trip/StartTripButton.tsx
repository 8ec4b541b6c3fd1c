import type { ReactElement } from 'react';

import { TripStarter } from './TripStarter';
import type { BoatReport } from '../../hooks/useLaunchConditions';
import { Button } from '../../ui/Button';
import { FEATURE_ICONS } from '../subscription/subscriberFeatures';

export function StartTripButton({ request }: BoatReport): ReactElement {
  return (
    <TripStarter
      request={request}
      renderButton={({ isLocked, ...props }) => (
        <Button
          variant="outlined"
          icon={isLocked ? 'lock' : FEATURE_ICONS.trip}
          testID="launch.startTrip"
          {...props}
        />
      )}
    />
  );
}
