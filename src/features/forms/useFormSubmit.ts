import { useRef } from 'react';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';

import { toApiError } from '../../services/api/ApiError';

/**
 * Returns a submit handler that ignores calls while a submission is in flight. An error from
 * `onValid` goes to the field that it names, or else to `errors.root`.
 */
export function useFormSubmit<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  onValid: (values: Output) => Promise<void>,
): () => void {
  // `formState.isSubmitting` lags by a render, which lets a double tap through.
  const isSubmittingRef = useRef(false);

  async function submitValues(values: Output): Promise<void> {
    try {
      await onValid(values);
    } catch (error) {
      const { code, field, message } = toApiError(error);
      const name = field && field in form.getValues() ? (field as Path<Input>) : 'root';
      form.setError(name, { type: code, message }, { shouldFocus: true });
    }
  }

  return () => {
    if (isSubmittingRef.current) return;
    isSubmittingRef.current = true;
    const submitForm = form.handleSubmit(submitValues);
    void submitForm().finally(() => {
      isSubmittingRef.current = false;
    });
  };
}
