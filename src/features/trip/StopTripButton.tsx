import type { ReactElement } from 'react';

import { translate } from '../../i18n/translate';
import { requestConfirmation } from '../../store/confirmationStore';
import { stopTrip } from '../../store/tripStore';
import { MAX_PINNED_FONT_SCALE } from '../../theme/tokens';
import { Button } from '../../ui/Button';
import { useAsyncAction } from '../forms/useAsyncAction';

export function StopTripButton({ tripId }: { tripId: string }): ReactElement {
  const stop = useAsyncAction(() => stopTrip(tripId));

  async function confirmAndStop(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: translate('trip.stop.title'),
      message: translate('trip.stop.message'),
      confirmLabel: translate('trip.stop.confirm'),
      cancelLabel: translate('trip.stop.cancel'),
    });
    if (isConfirmed) stop.run();
  }

  return (
    <Button
      variant="outlined"
      label={translate('trip.stop.action')}
      maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
      isLoading={stop.isPending}
      onPress={() => void confirmAndStop()}
      testID="trip.stop"
    />
  );
}
