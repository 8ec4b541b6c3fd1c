import type { ReactElement } from 'react';
import { Linking, Platform } from 'react-native';

import { APP_LINK_PREFIX } from '../../../core/schemas/auth';
import { translate } from '../../i18n/translate';
import { Button } from '../../ui/Button';

/** Forwards an emailed link from the browser to the app, since mail clients strip app links. */
export function OpenInAppButton({
  path,
  token,
}: {
  path: string;
  token: string;
}): ReactElement | null {
  if (Platform.OS !== 'web') return null;
  const url = `${APP_LINK_PREFIX}${path}?token=${encodeURIComponent(token)}`;
  return (
    <Button
      variant="outlined"
      icon="cellphone"
      label={translate('auth.openInApp')}
      onPress={() => void Linking.openURL(url)}
    />
  );
}
