import type { LinkingOptions } from '@react-navigation/native';

import type { RootStackParamList } from '../routes';

export const LINKING: LinkingOptions<RootStackParamList> = {
  prefixes: ['rampcall://'],
  config: {
    screens: {
      Welcome: 'welcome',
      SignIn: 'sign-in',
      EmailLink: 'email-link',
      ResetPassword: 'reset-password',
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
