import { type ReactElement, useEffect } from 'react';

import { CredentialsForm } from '../features/auth/CredentialsForm';
import { FormScreen } from '../features/forms/FormScreen';
import { translate } from '../i18n/translate';
import type { RootScreenProps } from '../routes';
import { showApiError } from '../services/api/showApiError';
import { saveFavorite } from '../store/accountStore';
import { useSessionStore } from '../store/sessionStore';
import { Button } from '../ui/Button';
import { Divider } from '../ui/Divider';
import { Text } from '../ui/Text';

export function SignInScreen({ navigation, route }: RootScreenProps<'SignIn'>): ReactElement {
  const saveLaunchId = route.params?.saveLaunchId;

  // A subscription covers every way to sign in, including the screens that open above this one.
  useEffect(() => {
    if (saveLaunchId === undefined) return;
    return useSessionStore.subscribe(({ token }, previousState) => {
      if (token && !previousState.token) saveFavorite(saveLaunchId).catch(showApiError);
    });
  }, [saveLaunchId]);

  return (
    <FormScreen title={translate('common.signIn')} testID="signIn.screen">
      <Text color="muted">
        {translate(saveLaunchId ? 'auth.signIn.saveLaunchMessage' : 'auth.signIn.message')}
      </Text>
      <CredentialsForm mode="signIn" />
      <Button
        variant="ghost"
        label={translate('auth.signIn.forgotPassword')}
        onPress={() => navigation.navigate('ForgotPassword')}
        testID="signIn.forgotPassword"
      />
      <Divider />
      <Button
        variant="outlined"
        icon="email"
        label={translate('auth.signIn.emailLink')}
        onPress={() => navigation.navigate('RequestEmailLink')}
        testID="signIn.emailLink"
      />
      <Button
        variant="ghost"
        label={translate('auth.signIn.signUp')}
        onPress={() => navigation.navigate('SignUp')}
        testID="signIn.signUp"
      />
    </FormScreen>
  );
}
