import { zodResolver } from '@hookform/resolvers/zod';
import { type ComponentType, type ReactElement, useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { EmailField } from './EmailField';
import { emailRequestSchema } from '../../../core/schemas/auth';
import { translate } from '../../i18n/translate';
import { getDraftEmail } from '../../store/draftEmailStore';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { SubmitButton } from '../forms/SubmitButton';
import { useFormSubmit } from '../forms/useFormSubmit';

interface EmailRequestFormProps {
  purpose: 'emailLink' | 'passwordReset';
  requestEmail: (email: string) => Promise<void>;
  /** Rendered after the request, for users who read the email on another device. */
  CodeForm: ComponentType<{ email: string }>;
}

/** Asks for an address, requests the email, and then accepts the code from it. */
export function EmailRequestForm({
  purpose,
  requestEmail,
  CodeForm,
}: EmailRequestFormProps): ReactElement {
  const [recipient, setRecipient] = useState<string | null>(null);
  const form = useForm({
    resolver: zodResolver(emailRequestSchema),
    defaultValues: { email: getDraftEmail() },
  });
  const submit = useFormSubmit(form, async ({ email }) => {
    await requestEmail(email);
    setRecipient(email);
  });

  if (recipient !== null) {
    return (
      <>
        <Notice
          isAnnounced
          icon="email-check"
          title={translate('auth.emailSent.title')}
          message={translate('auth.emailSent.message', { email: recipient })}
          testID="emailRequest.sent"
        />
        <CodeForm email={recipient} />
        <Button
          variant="ghost"
          label={translate('auth.emailSent.retry')}
          onPress={() => setRecipient(null)}
        />
      </>
    );
  }

  return (
    <FormProvider {...form}>
      <Text color="muted">{translate(`auth.${purpose}.message`)}</Text>
      <EmailField enterKeyHint="send" onSubmitEditing={submit} testID="emailRequest.email" />
      <SubmitButton
        label={translate(`auth.${purpose}.send`)}
        onPress={submit}
        testID="emailRequest.submit"
      />
    </FormProvider>
  );
}
