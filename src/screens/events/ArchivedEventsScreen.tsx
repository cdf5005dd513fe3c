import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/ui/EmptyState';
import { Header } from '../../components/ui/Header';
import { Screen } from '../../components/ui/Screen';
import { useFocusedSelector } from '../../state/hooks';
import { selectSortedOverviews } from '../../state/selectors/events';
import type { ScreenProps } from '../routes';
import { EventList } from './components/EventList';

export function ArchivedEventsScreen({ navigation }: ScreenProps<'ArchivedEvents'>) {
  const { t } = useTranslation();
  const overviews = useFocusedSelector(selectSortedOverviews);
  return (
    <Screen header={<Header title={t('events.archived')} />}>
      <EventList
        overviews={overviews.filter(({ event }) => event.archived)}
        empty={
          <EmptyState
            icon="archive-outline"
            title={t('events.noArchivedTitle')}
            message={t('events.noArchivedMessage')}
            action={{ label: t('events.backToEvents'), onPress: navigation.goBack }}
          />
        }
      />
    </Screen>
  );
}
