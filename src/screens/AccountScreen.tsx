import type { ReactElement } from 'react';

import { AboutSection } from '../features/account/AboutSection';
import { AccountActions } from '../features/account/AccountActions';
import { AppearanceSection } from '../features/account/AppearanceSection';
import { ProfileCard } from '../features/account/ProfileCard';
import { VisitorCard } from '../features/account/VisitorCard';
import { translate } from '../i18n/translate';
import { useAccountStore } from '../store/accountStore';
import { Screen } from '../ui/Screen';

export function AccountScreen(): ReactElement {
  const user = useAccountStore((state) => state.user);
  return (
    <Screen title={translate('account.title')} testID="account.screen">
      {user ? <ProfileCard user={user} /> : <VisitorCard />}
      <AppearanceSection />
      <AboutSection />
      {user && <AccountActions />}
    </Screen>
  );
}
