import type { ReactElement } from 'react';

import { EmailRequestForm } from '../features/auth/EmailRequestForm';
import { ResetCodeForm } from '../features/auth/ResetCodeForm';
import { FormScreen } from '../features/forms/FormScreen';
import { translate } from '../i18n/translate';
import { requestPasswordReset } from '../services/api/authApi';

export function ForgotPasswordScreen(): ReactElement {
  return (
    <FormScreen title={translate('auth.passwordReset.title')}>
      <EmailRequestForm
        purpose="passwordReset"
        requestEmail={requestPasswordReset}
        CodeForm={ResetCodeForm}
      />
    </FormScreen>
  );
}
