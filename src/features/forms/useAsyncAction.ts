import { useRef, useState } from 'react';

import { showApiError } from '../../services/api/showApiError';

interface AsyncAction {
  isPending: boolean;
  /** Does nothing while an earlier call is pending. */
  run: () => void;
}

/** Tracks a button's request. A rejection of `action` is shown in a toast. */
export function useAsyncAction(action: () => Promise<void>): AsyncAction {
  const [isPending, setIsPending] = useState(false);
  // `isPending` lags by a render, which lets a double tap through.
  const isPendingRef = useRef(false);

  function run(): void {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    setIsPending(true);
    action()
      .catch(showApiError)
      .finally(() => {
        isPendingRef.current = false;
        setIsPending(false);
      });
  }

  return { isPending, run };
}
