import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import * as z from 'zod';

import { CodeField } from './CodeField';
import { emailCodeSchema } from '../../../core/schemas/auth';
import { translate } from '../../i18n/translate';
import { confirmEmailLink } from '../../services/api/authApi';
import { startSession } from '../../store/sessionStore';
import { SubmitButton } from '../forms/SubmitButton';
import { useFormSubmit } from '../forms/useFormSubmit';

const formSchema = z.object({ code: emailCodeSchema });

export function SignInCodeForm({ email }: { email: string }): ReactElement {
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { code: '' } });
  const submit = useFormSubmit(form, async ({ code }) => {
    await startSession(await confirmEmailLink({ email, code }));
  });

  return (
    <FormProvider {...form}>
      <CodeField onSubmitEditing={submit} />
      <SubmitButton label={translate('common.signIn')} onPress={submit} testID="emailCode.submit" />
    </FormProvider>
  );
}
