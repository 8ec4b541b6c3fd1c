import { openBrowserAsync } from 'expo-web-browser';
import { Platform } from 'react-native';

import { translate } from '../i18n/translate';
import { showToast } from '../ui/toast';

const SUBSCRIPTION_SETTINGS_URL = Platform.select({
  ios: 'https://apps.apple.com/account/subscriptions',
  default: 'https://play.google.com/store/account/subscriptions',
});

export function openExternalLink(url: string): void {
  openBrowserAsync(url).catch(() => showToast(translate('account.linkFailed'), 'error'));
}

export function openSubscriptionSettings(): void {
  openExternalLink(SUBSCRIPTION_SETTINGS_URL);
}
