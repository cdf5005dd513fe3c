import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, LoadingState } from '../../components/ui/EmptyState';
import { Header } from '../../components/ui/Header';
import { Screen } from '../../components/ui/Screen';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { openEvent } from '../../state/thunks/openEvent';

/** Renders `children` once the open event has loaded, and its loading or failed state until then. */
export function OpenEventGate({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const status = useAppSelector(state => state.openEvent.status);
  const event = useAppSelector(state => state.events[state.openEvent.eventId ?? '']?.event);

  if (!event) {
    return null;
  }
  if (status === 'ready') {
    return children;
  }
  return (
    <Screen header={<Header title={event.name} />}>
      {status === 'failed' ? (
        <EmptyState
          icon="database-alert-outline"
          isError
          title={t('openEvent.failedTitle')}
          message={t('launch.failedMessage')}
          action={{
            label: t('common.tryAgain'),
            icon: 'refresh',
            onPress: () => void dispatch(openEvent(event.id)),
          }}
        />
      ) : (
        <LoadingState message={t('openEvent.loading')} />
      )}
    </Screen>
  );
}
