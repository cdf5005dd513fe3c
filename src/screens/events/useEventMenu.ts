import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../../components/hooks/useAsyncAction';
import { showToast } from '../../components/overlays/toast';
import { useConfirm } from '../../components/overlays/useConfirm';
import { useMenu } from '../../components/overlays/useMenu';
import type { SalesEvent } from '../../domain/types';
import type { EventOverview } from '../../services/storage/repository';
import { useAppDispatch } from '../../state/hooks';
import { deleteEvent, setEventArchived } from '../../state/thunks/events';
import { useAppNavigation } from '../routes';

/** Returns a function that shows the Edit, Archive or Restore, and Delete actions of an event. */
export function useEventMenu(): (overview: EventOverview) => void {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const showMenu = useMenu();
  const confirm = useConfirm();

  const [toggleArchived] = useAsyncAction(async ({ id, name, archived }: SalesEvent) => {
    await dispatch(setEventArchived(id, !archived));
    const message = t(archived ? 'events.restored' : 'events.archivedToast', { name });
    showToast({ tone: 'success', message });
  });

  const [removeEvent] = useAsyncAction(async ({ event, summary }: EventOverview) => {
    const isConfirmed = await confirm({
      title: t('events.deleteTitle', { name: event.name }),
      message:
        summary.saleCount > 0
          ? t('events.deleteMessage', { count: summary.saleCount })
          : t('events.deleteEmptyMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await dispatch(deleteEvent(event.id));
    }
  });

  return overview => {
    const { event } = overview;
    showMenu(event.name, [
      {
        label: t('common.edit'),
        icon: 'pencil-outline',
        onPress: () => navigation.navigate('EventForm', { eventId: event.id }),
      },
      {
        label: t(event.archived ? 'events.restore' : 'events.archive'),
        icon: event.archived ? 'archive-arrow-up-outline' : 'archive-outline',
        onPress: () => toggleArchived(event),
      },
      {
        label: t('common.delete'),
        icon: 'trash-can-outline',
        isDestructive: true,
        onPress: () => removeEvent(overview),
      },
    ]);
  };
}
