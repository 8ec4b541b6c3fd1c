import type { ReactElement } from 'react';

import { AboutSection } from '../features/account/AboutSection';
import { AccountActions } from '../features/account/AccountActions';
import { AppearanceSection } from '../features/account/AppearanceSection';
import { ProfileCard } from '../features/account/ProfileCard';
import { VisitorCard } from '../features/account/VisitorCard';
import { translate } from '../i18n/translate';
import { useAccountStore } from '../store/accountStore';
import { selectIsSignedIn, useSessionStore } from '../store/sessionStore';
import { Screen } from '../ui/Screen';

export function AccountScreen(): ReactElement {
  const isSignedIn = useSessionStore(selectIsSignedIn);
  const user = useAccountStore((state) => state.user);
  return (
    <Screen title={translate('account.title')} testID="account.screen">
      {user && <ProfileCard user={user} />}
      {!isSignedIn && <VisitorCard />}
      <AppearanceSection />
      <AboutSection />
      {isSignedIn && <AccountActions />}
    </Screen>
  );
}
