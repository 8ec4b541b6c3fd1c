import type { LinkingOptions } from '@react-navigation/native';
import { Linking } from 'react-native';

import { APP_LINK_PREFIX, EMAIL_LINK_PATHS } from '../../core/schemas/auth';
import type { RootStackParamList } from '../routes';

export const LINKING: LinkingOptions<RootStackParamList> = {
  prefixes: [APP_LINK_PREFIX],
  // The default has a 150 ms timeout, which drops the link on a slow cold start.
  getInitialURL: () => Linking.getInitialURL(),
  config: {
    screens: {
      Welcome: 'welcome',
      SignIn: 'sign-in',
      SignUp: 'sign-up',
      RequestEmailLink: 'sign-in-by-email',
      ForgotPassword: 'forgot-password',
      EmailLink: EMAIL_LINK_PATHS.signIn,
      ResetPassword: EMAIL_LINK_PATHS.passwordReset,
      Onboarding: 'onboarding',
      Tabs: { screens: { Today: 'today', Map: 'map', Boats: 'boats', Account: 'account' } },
      LaunchSearch: { path: 'search', parse: { isOnboarding: (value) => value === 'true' } },
      LaunchDetail: 'launch/:launchId',
      BoatForm: 'boat',
      Paywall: 'subscribe',
      Privacy: 'privacy',
      Credits: 'credits',
      DeleteAccount: 'delete-account',
    },
  },
};
