import { isSessionEndedError, toApiError } from './ApiError';
import { showToast } from '../../ui/toast';

/** Shows a failed request in a toast, unless the session has ended. */
export function showApiError(error: unknown): void {
  const apiError = toApiError(error);
  if (!isSessionEndedError(apiError)) showToast(apiError.message, 'error');
}
