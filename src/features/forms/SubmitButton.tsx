import type { ComponentProps, ReactElement } from 'react';
import { useFormState } from 'react-hook-form';

import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';

/** The enclosing `FormProvider`'s submit button, below any error that belongs to no field. */
export function SubmitButton(props: ComponentProps<typeof Button>): ReactElement {
  const { errors, isSubmitting } = useFormState();
  const message = errors.root?.message;
  return (
    <>
      {message !== undefined && <Notice tone="danger" message={message} testID="form.error" />}
      <Button isLoading={isSubmitting} {...props} />
    </>
  );
}
