import { useRef, useState } from 'react';
import { useErrorMessage } from '../../i18n/hooks';
import { showToast } from '../overlays/toast';

/**
 * Wraps a save or an export: ignores calls while one is pending, and shows a rejection as a toast
 * with `failureMessage` or, by default, the message for the error.
 */
export function useAsyncAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
  failureMessage?: string,
): [run: (...args: Args) => void, isPending: boolean] {
  const getErrorMessage = useErrorMessage();
  const [isPending, setIsPending] = useState(false);
  // Two taps can arrive before the render that disables the button.
  const isRunning = useRef(false);

  function run(...args: Args) {
    if (isRunning.current) {
      return;
    }
    isRunning.current = true;
    setIsPending(true);
    action(...args)
      .catch(error =>
        showToast({ tone: 'error', message: failureMessage ?? getErrorMessage(error) }),
      )
      .finally(() => {
        isRunning.current = false;
        setIsPending(false);
      });
  }
  return [run, isPending];
}
