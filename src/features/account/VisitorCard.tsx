import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { translate } from '../../i18n/translate';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';

export function VisitorCard(): ReactElement {
  const navigation = useNavigation();
  return (
    <Card>
      <Text variant="section">{translate('account.visitor.title')}</Text>
      <Text color="muted">{translate('account.visitor.message')}</Text>
      <Button
        label={translate('common.signIn')}
        onPress={() => navigation.navigate('SignIn')}
        testID="account.signIn"
      />
      <Button
        variant="outlined"
        label={translate('auth.signUp.title')}
        onPress={() => navigation.navigate('SignUp')}
      />
    </Card>
  );
}
