import type { ReactElement } from 'react';

import { PasswordField } from './PasswordField';
import { translate } from '../../i18n/translate';
import { SubmitButton } from '../forms/SubmitButton';

export function NewPasswordFields({ onSubmit }: { onSubmit: () => void }): ReactElement {
  return (
    <>
      <PasswordField
        isNew
        label={translate('auth.newPassword')}
        onSubmitEditing={onSubmit}
        testID="resetPassword.password"
      />
      <SubmitButton
        label={translate('auth.passwordReset.submit')}
        onPress={onSubmit}
        testID="resetPassword.submit"
      />
    </>
  );
}
