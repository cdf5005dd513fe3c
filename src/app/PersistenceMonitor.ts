import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnAppStateChange } from '../components/hooks/useOnAppStateChange';
import { showToast } from '../components/overlays/toast';
import { useErrorMessage } from '../i18n/hooks';
import { useAppDispatch } from '../state/hooks';
import { flushPersistedState } from '../state/thunks/launch';

/** Reports a refused write of the cart or settings, and writes them when the app is suspended. */
export function PersistenceMonitor({ error }: { error: { cause: unknown } | null }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const getErrorMessage = useErrorMessage();

  const reportError = useEffectEvent((cause: unknown) =>
    showToast({
      tone: 'error',
      message: getErrorMessage(cause),
      detail: t('errors.cartNotStored'),
    }),
  );
  useEffect(() => {
    if (error) {
      reportError(error.cause);
    }
  }, [error]);

  // redux-persist writes from a timer, and timers stop in the background.
  useOnAppStateChange(() => void dispatch(flushPersistedState()));
  return null;
}
