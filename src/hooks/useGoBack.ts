import { useNavigation } from '@react-navigation/native';

import { selectAppFlow, useSessionStore } from '../store/sessionStore';

const FIRST_ROUTES = { welcome: 'Welcome', onboarding: 'Onboarding', main: 'Tabs' } as const;

/** Returns a back handler that opens the first screen when a deep link left no previous one. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  const flow = useSessionStore(selectAppFlow);
  return () => {
    if (navigation.canGoBack()) navigation.goBack();
    else navigation.reset({ routes: [{ name: FIRST_ROUTES[flow] }] });
  };
}
