import type { ComponentProps, ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { TextField } from '../../ui/TextField';

export interface FormFieldProps extends ComponentProps<typeof TextField> {
  name: string;
}

/** A text field bound to `name` in the enclosing `FormProvider`. */
export function FormField({ name, ...props }: FormFieldProps): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController<Record<string, string>>({ name });

  return (
    <TextField
      ref={ref}
      value={value}
      error={fieldState.error?.message}
      onChangeText={onChange}
      onBlur={onBlur}
      autoCorrect={false}
      {...props}
    />
  );
}
