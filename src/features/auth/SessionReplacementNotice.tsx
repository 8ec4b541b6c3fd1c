import type { ReactElement } from 'react';

import { translate } from '../../i18n/translate';
import { useAccountStore } from '../../store/accountStore';
import { Notice } from '../../ui/Notice';

/** Warns a signed-in user that an emailed link, possibly another account's, ends their session. */
export function SessionReplacementNotice(): ReactElement | null {
  const email = useAccountStore((state) => state.user?.email);
  if (email === undefined) return null;
  return <Notice message={translate('auth.emailLink.replacesSession', { email })} />;
}
