import type { ReactElement } from 'react';

import { CredentialsForm } from '../features/auth/CredentialsForm';
import { FormScreen } from '../features/forms/FormScreen';
import { translate } from '../i18n/translate';
import type { RootScreenProps } from '../routes';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';

export function SignUpScreen({ navigation }: RootScreenProps<'SignUp'>): ReactElement {
  return (
    <FormScreen title={translate('auth.signUp.title')} testID="signUp.screen">
      <Text color="muted">{translate('auth.signUp.message')}</Text>
      <CredentialsForm mode="signUp" />
      <Button
        variant="ghost"
        label={translate('auth.signUp.privacy')}
        onPress={() => navigation.navigate('Privacy')}
      />
    </FormScreen>
  );
}
