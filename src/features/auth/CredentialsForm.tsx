import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { EmailField } from './EmailField';
import { PasswordField } from './PasswordField';
import { signInSchema, signUpSchema } from '../../../core/schemas/auth';
import { translate } from '../../i18n/translate';
import { signIn, signUp } from '../../services/api/authApi';
import { getDraftEmail } from '../../store/draftEmailStore';
import { startSession } from '../../store/sessionStore';
import { SubmitButton } from '../forms/SubmitButton';
import { useFormSubmit } from '../forms/useFormSubmit';

const MODES = {
  signIn: { schema: signInSchema, requestSession: signIn, labelKey: 'common.signIn' },
  signUp: { schema: signUpSchema, requestSession: signUp, labelKey: 'auth.signUp.title' },
} as const;

export function CredentialsForm({ mode }: { mode: keyof typeof MODES }): ReactElement {
  const { schema, requestSession, labelKey } = MODES[mode];
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { email: getDraftEmail(), password: '' },
  });
  const submit = useFormSubmit(form, async (credentials) => {
    await startSession(await requestSession(credentials));
  });

  return (
    <FormProvider {...form}>
      <EmailField
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
        testID={`${mode}.email`}
      />
      <PasswordField
        isNew={mode === 'signUp'}
        onSubmitEditing={submit}
        testID={`${mode}.password`}
      />
      <SubmitButton label={translate(labelKey)} onPress={submit} testID={`${mode}.submit`} />
    </FormProvider>
  );
}
