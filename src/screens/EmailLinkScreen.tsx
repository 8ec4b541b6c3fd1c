import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { EMAIL_LINK_PATHS } from '../../core/schemas/auth';
import { InvalidLink, isInvalidLink } from '../features/auth/InvalidLink';
import { OpenInAppButton } from '../features/auth/OpenInAppButton';
import { SessionReplacementNotice } from '../features/auth/SessionReplacementNotice';
import { FormScreen } from '../features/forms/FormScreen';
import { SubmitButton } from '../features/forms/SubmitButton';
import { useFormSubmit } from '../features/forms/useFormSubmit';
import { translate } from '../i18n/translate';
import type { RootScreenProps } from '../routes';
import { confirmEmailLink } from '../services/api/authApi';
import { startSession } from '../store/sessionStore';
import { EmptyState } from '../ui/EmptyState';

/** Consumes the token only after a press, because some mail scanners run a link's scripts. */
export function EmailLinkScreen({ route }: RootScreenProps<'EmailLink'>): ReactElement {
  const token = route.params?.token ?? '';
  const form = useForm();
  const { errors } = form.formState;
  const submit = useFormSubmit(form, async () => {
    await startSession(await confirmEmailLink({ token }));
  });

  if (isInvalidLink(token, errors)) {
    return <InvalidLink requestRoute="RequestEmailLink" />;
  }

  return (
    <FormScreen
      footer={
        <FormProvider {...form}>
          <SessionReplacementNotice />
          <SubmitButton
            label={translate('common.signIn')}
            onPress={submit}
            testID="emailLink.submit"
          />
          <OpenInAppButton path={EMAIL_LINK_PATHS.signIn} token={token} />
        </FormProvider>
      }
    >
      <EmptyState
        icon="email-check"
        title={translate('auth.emailLink.confirmTitle')}
        message={translate('auth.emailLink.confirmMessage')}
      />
    </FormScreen>
  );
}
