import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { useFavoriteActions } from '../../hooks/useFavoriteActions';
import { useGoBack } from '../../hooks/useGoBack';
import { selectIsSignedIn, useSessionStore } from '../../store/sessionStore';

interface LaunchSelection {
  selectLaunch: (launchId: string) => void;
  /** The launch that onboarding is waiting to save. */
  pendingLaunchId: string | null;
}

export function useLaunchSelection(isOnboarding: boolean): LaunchSelection {
  const navigation = useNavigation();
  const goBack = useGoBack();
  const isSignedIn = useSessionStore(selectIsSignedIn);
  const { saveFavorite } = useFavoriteActions();
  const [pendingLaunchId, setPendingLaunchId] = useState<string | null>(null);

  /** Does not wait for the save, so that the launch also opens offline or at the limit. */
  function saveAndOpen(launchId: string): void {
    if (isSignedIn) void saveFavorite(launchId);
    navigation.navigate('LaunchDetail', { launchId });
  }

  async function saveAndReturn(launchId: string): Promise<void> {
    if (pendingLaunchId !== null) return;
    setPendingLaunchId(launchId);
    const isSaved = await saveFavorite(launchId);
    setPendingLaunchId(null);
    if (isSaved && navigation.isFocused()) goBack();
  }

  function selectLaunch(launchId: string): void {
    Keyboard.dismiss();
    if (isOnboarding) void saveAndReturn(launchId);
    else saveAndOpen(launchId);
  }

  return { selectLaunch, pendingLaunchId };
}
