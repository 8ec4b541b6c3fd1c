import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import type { FieldErrors } from 'react-hook-form';

import { emailProofSchema } from '../../../core/schemas/auth';
import { translate } from '../../i18n/translate';
import type { RootStackParamList } from '../../routes';
import { selectIsSignedIn, useSessionStore } from '../../store/sessionStore';
import { EmptyState } from '../../ui/EmptyState';
import { FormScreen } from '../forms/FormScreen';

/** Whether `token` is malformed, or the server rejected it in the form's last submission. */
export function isInvalidLink(token: string, errors: FieldErrors): boolean {
  return !emailProofSchema.safeParse({ token }).success || errors.root?.type === 'invalid_link';
}

interface InvalidLinkProps {
  /** The screen that requests a new link. */
  requestRoute: 'RequestEmailLink' | 'ForgotPassword';
}

export function InvalidLink({ requestRoute }: InvalidLinkProps): ReactElement {
  const navigation = useNavigation<NativeStackNavigationProp<RootStackParamList>>();
  const isSignedIn = useSessionStore(selectIsSignedIn);
  const requestAction = {
    label: translate('auth.invalidLink.requestNew'),
    onPress: () => navigation.replace(requestRoute),
  };

  return (
    <FormScreen>
      <EmptyState
        icon="link-variant-off"
        title={translate('auth.invalidLink.title')}
        message={translate('auth.invalidLink.message')}
        action={isSignedIn ? undefined : requestAction}
        testID="invalidLink"
      />
    </FormScreen>
  );
}
