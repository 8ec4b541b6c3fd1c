import type { ReactElement } from 'react';

import { translate } from '../../i18n/translate';
import { setDraftEmail } from '../../store/draftEmailStore';
import { FormField, type FormFieldProps } from '../forms/FormField';

export function EmailField(props: Partial<FormFieldProps>): ReactElement {
  return (
    <FormField
      name="email"
      label={translate('auth.email')}
      inputMode="email"
      autoCapitalize="none"
      autoComplete="email"
      textContentType="username"
      onChange={({ nativeEvent }) => setDraftEmail(nativeEvent.text)}
      {...props}
    />
  );
}
