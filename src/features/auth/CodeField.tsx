import type { ReactElement } from 'react';

import { translate } from '../../i18n/translate';
import { FormField, type FormFieldProps } from '../forms/FormField';

export function CodeField(props: Partial<FormFieldProps>): ReactElement {
  return (
    <FormField
      name="code"
      label={translate('auth.code')}
      inputMode="numeric"
      autoComplete="one-time-code"
      testID="emailCode.code"
      {...props}
    />
  );
}
