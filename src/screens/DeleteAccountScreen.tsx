import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import * as z from 'zod';

import { FormField } from '../features/forms/FormField';
import { FormScreen } from '../features/forms/FormScreen';
import { SubmitButton } from '../features/forms/SubmitButton';
import { useFormSubmit } from '../features/forms/useFormSubmit';
import { translate } from '../i18n/translate';
import { openSubscriptionSettings } from '../services/externalLinks';
import { useAccountStore } from '../store/accountStore';
import { deleteAccount } from '../store/sessionStore';
import { Notice } from '../ui/Notice';

const CONFIRMATION_WORD = 'DELETE';

const formSchema = z.object({ confirmation: z.string().trim().pipe(z.literal(CONFIRMATION_WORD)) });

export function DeleteAccountScreen(): ReactElement {
  const email = useAccountStore((state) => state.user?.email ?? '');
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { confirmation: '' } });
  const submit = useFormSubmit(form, deleteAccount);

  return (
    <FormProvider {...form}>
      <FormScreen
        title={translate('account.delete.title')}
        footer={
          <>
            <FormField
              name="confirmation"
              label={translate('account.delete.field', { word: CONFIRMATION_WORD })}
              autoCapitalize="characters"
              autoComplete="off"
              enterKeyHint="done"
              testID="deleteAccount.confirmation"
            />
            <SubmitButton
              variant="danger"
              label={translate('account.delete.submit')}
              disabled={!form.formState.isValid}
              onPress={submit}
              testID="deleteAccount.submit"
            />
          </>
        }
      >
        <Notice
          tone="danger"
          title={translate('account.delete.warningTitle')}
          message={translate('account.delete.warning', { email })}
        />
        <Notice
          tone="neutral"
          icon="credit-card"
          message={translate('account.delete.subscription')}
          action={{ label: translate('account.plan.manage'), onPress: openSubscriptionSettings }}
        />
      </FormScreen>
    </FormProvider>
  );
}
