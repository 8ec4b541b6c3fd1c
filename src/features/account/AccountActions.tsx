import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { translate } from '../../i18n/translate';
import { requestConfirmation } from '../../store/confirmationStore';
import { signOut } from '../../store/sessionStore';
import { selectHasActiveTrip, useTripStore } from '../../store/tripStore';
import { MenuCard } from '../../ui/MenuCard';
import { MenuRow } from '../../ui/MenuRow';

export function AccountActions(): ReactElement {
  const navigation = useNavigation();
  return (
    <MenuCard>
      <MenuRow
        icon="logout"
        title={translate('account.signOut.action')}
        trailing={null}
        onPress={() => void confirmAndSignOut()}
        testID="account.signOut"
      />
      <MenuRow
        isDestructive
        icon="delete"
        title={translate('account.delete.title')}
        onPress={() => navigation.navigate('DeleteAccount')}
        testID="account.delete"
      />
    </MenuCard>
  );
}

async function confirmAndSignOut(): Promise<void> {
  const message = translate('account.signOut.message');
  const hasActiveTrip = selectHasActiveTrip(useTripStore.getState());
  const isConfirmed = await requestConfirmation({
    title: translate('account.signOut.title'),
    message: hasActiveTrip ? `${translate('trip.signOutWarning')} ${message}` : message,
    confirmLabel: translate('account.signOut.action'),
  });
  if (isConfirmed) signOut();
}
