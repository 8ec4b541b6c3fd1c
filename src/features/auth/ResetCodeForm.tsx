import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import * as z from 'zod';

import { CodeField } from './CodeField';
import { NewPasswordFields } from './NewPasswordFields';
import { emailCodeSchema, newPasswordSchema } from '../../../core/schemas/auth';
import { confirmPasswordReset } from '../../services/api/authApi';
import { startSession } from '../../store/sessionStore';
import { useFormSubmit } from '../forms/useFormSubmit';

const formSchema = z.object({ code: emailCodeSchema, password: newPasswordSchema });

export function ResetCodeForm({ email }: { email: string }): ReactElement {
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { code: '', password: '' },
  });
  const submit = useFormSubmit(form, async ({ code, password }) => {
    await startSession(await confirmPasswordReset({ email, code }, password));
  });

  return (
    <FormProvider {...form}>
      <CodeField submitBehavior="submit" onSubmitEditing={() => form.setFocus('password')} />
      <NewPasswordFields onSubmit={submit} />
    </FormProvider>
  );
}
