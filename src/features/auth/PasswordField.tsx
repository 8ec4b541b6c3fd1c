import { type ReactElement, useState } from 'react';

import { translate } from '../../i18n/translate';
import { IconButton } from '../../ui/IconButton';
import { FormField, type FormFieldProps } from '../forms/FormField';

interface PasswordFieldProps extends Partial<FormFieldProps> {
  /** Shows the length rule and lets a password manager suggest a password. */
  isNew?: boolean;
}

export function PasswordField({ isNew = false, ...props }: PasswordFieldProps): ReactElement {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormField
      name="password"
      label={translate('auth.password')}
      hint={isNew ? translate('auth.newPasswordHint') : undefined}
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoComplete={isNew ? 'new-password' : 'current-password'}
      enterKeyHint="go"
      accessory={
        <IconButton
          icon={isVisible ? 'eye-off' : 'eye'}
          label={translate(isVisible ? 'auth.hidePassword' : 'auth.showPassword')}
          color="muted"
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
