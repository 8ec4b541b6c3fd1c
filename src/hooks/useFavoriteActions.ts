import { useNavigation } from '@react-navigation/native';

import { type Favorite, MAX_FAVORITE_COUNT } from '../../core/schemas/account';
import { translate } from '../i18n/translate';
import { isSessionEndedError, toApiError } from '../services/api/ApiError';
import {
  removeFavorite,
  saveFavorite,
  setActiveLaunch,
  useAccountStore,
} from '../store/accountStore';
import { requestConfirmation } from '../store/confirmationStore';
import { selectIsSignedIn, useSessionStore } from '../store/sessionStore';
import { showToast } from '../ui/toast';

/** Each action resolves to whether it succeeded, and reports a failure to the user itself. */
interface FavoriteActions {
  /** Also makes the launch the active one. Offers a visitor to sign in. */
  saveFavorite: (launchId: string) => Promise<boolean>;
  removeFavorite: (launchId: string) => Promise<boolean>;
}

function hasFavorite(favorites: readonly Favorite[], launchId: string): boolean {
  return favorites.some((favorite) => favorite.launchId === launchId);
}

async function reportFailure(
  request: Promise<void>,
  messageKey: 'favorites.notSaved' | 'favorites.notRemoved',
): Promise<boolean> {
  try {
    await request;
    return true;
  } catch (error) {
    const apiError = toApiError(error);
    const reason =
      apiError.code === 'favorite_limit'
        ? translate('favorites.limit', { limit: MAX_FAVORITE_COUNT })
        : apiError.message;
    if (!isSessionEndedError(apiError)) showToast(translate(messageKey, { reason }), 'error');
    return false;
  }
}

async function saveOrActivate(launchId: string): Promise<boolean> {
  if (!hasFavorite(useAccountStore.getState().favorites, launchId)) {
    return reportFailure(saveFavorite(launchId), 'favorites.notSaved');
  }
  setActiveLaunch(launchId);
  return true;
}

export function useIsFavorite(launchId: string): boolean {
  return useAccountStore(({ favorites }) => hasFavorite(favorites, launchId));
}

export function useFavoriteActions(): FavoriteActions {
  const navigation = useNavigation();
  const isSignedIn = useSessionStore(selectIsSignedIn);

  async function offerSignIn(launchId: string): Promise<boolean> {
    const isConfirmed = await requestConfirmation({
      title: translate('favorites.signInTitle'),
      message: translate('favorites.signInMessage'),
      confirmLabel: translate('common.signIn'),
      cancelLabel: translate('favorites.notNow'),
    });
    if (isConfirmed) navigation.navigate('SignIn', { saveLaunchId: launchId });
    return false;
  }

  return {
    saveFavorite: isSignedIn ? saveOrActivate : offerSignIn,
    removeFavorite: (launchId) => reportFailure(removeFavorite(launchId), 'favorites.notRemoved'),
  };
}
