import type { ReactElement } from 'react';

import { EmailRequestForm } from '../features/auth/EmailRequestForm';
import { SignInCodeForm } from '../features/auth/SignInCodeForm';
import { FormScreen } from '../features/forms/FormScreen';
import { translate } from '../i18n/translate';
import { requestEmailLink } from '../services/api/authApi';

export function RequestEmailLinkScreen(): ReactElement {
  return (
    <FormScreen title={translate('auth.emailLink.title')}>
      <EmailRequestForm
        purpose="emailLink"
        requestEmail={requestEmailLink}
        CodeForm={SignInCodeForm}
      />
    </FormScreen>
  );
}
