import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { translate } from '../../i18n/translate';
import { requestConfirmation } from '../../store/confirmationStore';
import { signOut } from '../../store/sessionStore';
import { selectHasActiveTrip, useTripStore } from '../../store/tripStore';
import { useTheme } from '../../theme/ThemeContext';
import { MenuCard } from '../../ui/MenuCard';
import { MenuRow } from '../../ui/MenuRow';
import { showToast } from '../../ui/toast';
import { useAsyncAction } from '../forms/useAsyncAction';

export function AccountActions(): ReactElement {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const signOutAction = useAsyncAction(confirmAndSignOut);
  return (
    <MenuCard>
      <MenuRow
        icon="logout"
        title={translate('account.signOut.action')}
        trailing={
          signOutAction.isPending && <ActivityIndicator aria-hidden color={colors.accent} />
        }
        onPress={signOutAction.run}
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
  if (!isConfirmed) return;
  await signOut().catch(() => showToast(translate('account.signOut.failed'), 'error'));
}
