import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { StartTripForm } from './StartTripForm';
import type { BoatReport } from '../../hooks/useLaunchConditions';
import { translate } from '../../i18n/translate';
import { selectIsSubscriber, useAccountStore } from '../../store/accountStore';
import { selectHasActiveTrip, useTripStore } from '../../store/tripStore';
import { Sheet } from '../../ui/Sheet';

interface TripStarterProps {
  request: BoatReport['request'];
  renderButton: (props: { label: string; isLocked: boolean; onPress: () => void }) => ReactElement;
}

/** A button that opens the start sheet, or the paywall. It is hidden during a trip. */
export function TripStarter({ request, renderButton }: TripStarterProps): ReactElement {
  const navigation = useNavigation();
  const isLocked = !useAccountStore(selectIsSubscriber);
  const hasActiveTrip = useTripStore(selectHasActiveTrip);
  const [isOpen, setIsOpen] = useState(false);
  if (isOpen && (hasActiveTrip || isLocked)) setIsOpen(false);

  function handlePress(): void {
    if (isLocked) navigation.navigate('Paywall');
    else setIsOpen(true);
  }

  const label = translate('trip.start');
  return (
    <>
      {!hasActiveTrip && renderButton({ label, isLocked, onPress: handlePress })}
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        label={label}
        title={translate('trip.sheet.title')}
        testID="trip.sheet"
      >
        <StartTripForm request={request} />
      </Sheet>
    </>
  );
}
