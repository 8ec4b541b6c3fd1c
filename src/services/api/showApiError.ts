import { toApiError } from './ApiError';
import { showToast } from '../../ui/toast';

/** Shows a failed request in a toast, unless the session ended, which Welcome explains. */
export function showApiError(error: unknown): void {
  const { code, status, message } = toApiError(error);
  if (code !== 'session_changed' && status !== 401) showToast(message, 'error');
}
