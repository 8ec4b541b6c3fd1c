import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { EMAIL_LINK_PATHS, passwordResetSchema } from '../../core/schemas/auth';
import { InvalidLink, isInvalidLink } from '../features/auth/InvalidLink';
import { NewPasswordFields } from '../features/auth/NewPasswordFields';
import { OpenInAppButton } from '../features/auth/OpenInAppButton';
import { SessionReplacementNotice } from '../features/auth/SessionReplacementNotice';
import { FormScreen } from '../features/forms/FormScreen';
import { useFormSubmit } from '../features/forms/useFormSubmit';
import { translate } from '../i18n/translate';
import type { RootScreenProps } from '../routes';
import { confirmPasswordReset } from '../services/api/authApi';
import { startSession } from '../store/sessionStore';
import { Text } from '../ui/Text';

const formSchema = passwordResetSchema.pick({ password: true });

export function ResetPasswordScreen({ route }: RootScreenProps<'ResetPassword'>): ReactElement {
  const token = route.params?.token ?? '';
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { password: '' } });
  const { errors } = form.formState;
  const submit = useFormSubmit(form, async ({ password }) => {
    await startSession(await confirmPasswordReset({ token }, password));
  });

  if (isInvalidLink(token, errors)) {
    return <InvalidLink requestRoute="ForgotPassword" />;
  }

  return (
    <FormScreen title={translate('auth.passwordReset.confirmTitle')}>
      <Text color="muted">{translate('auth.passwordReset.confirmMessage')}</Text>
      <SessionReplacementNotice />
      <FormProvider {...form}>
        <NewPasswordFields onSubmit={submit} />
      </FormProvider>
      <OpenInAppButton path={EMAIL_LINK_PATHS.passwordReset} token={token} />
    </FormScreen>
  );
}
