import { type ReactElement, useState } from 'react';

import { ReturnTimePicker } from './ReturnTimePicker';
import { TRIP_DURATION_MINUTES } from '../../../core/schemas/trip';
import type { BoatReport } from '../../hooks/useLaunchConditions';
import { translate } from '../../i18n/translate';
import { getAdapters } from '../../services/adapters';
import { startTrip } from '../../store/tripStore';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { useAsyncAction } from '../forms/useAsyncAction';

export function StartTripForm({ request }: Pick<BoatReport, 'request'>): ReactElement {
  const { boat, conditions, uses24HourClock } = request;
  const [durationMinutes, setDurationMinutes] = useState<number>(TRIP_DURATION_MINUTES.default);
  const start = useAsyncAction(() =>
    startTrip({
      launchId: conditions.launch.id,
      boatId: boat.id,
      durationMinutes,
      uses24HourClock,
    }),
  );
  return (
    <>
      <Text color="muted">
        {translate('trip.sheet.message', { launch: conditions.launch.name, boat: boat.name })}
      </Text>
      <ReturnTimePicker
        snapshot={request}
        durationMinutes={durationMinutes}
        onChange={setDurationMinutes}
      />
      {!getAdapters().push && (
        <Notice tone="neutral" icon="bell-off" message={translate('trip.noAlerts.unavailable')} />
      )}
      <Button
        label={translate('trip.start')}
        isLoading={start.isPending}
        onPress={start.run}
        testID="trip.start"
      />
    </>
  );
}
