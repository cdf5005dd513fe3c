import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useToday } from '../../../components/hooks/useToday';
import { isEventOnDate } from '../../../domain/events';
import type { EventOverview } from '../../../services/storage/repository';
import { useAppDispatch } from '../../../state/hooks';
import { openEvent } from '../../../state/thunks/openEvent';
import { spacing } from '../../../theme/metrics';
import { useAppNavigation } from '../../routes';
import { useEventMenu } from '../useEventMenu';
import { EventCard } from './EventCard';

interface EventListProps {
  overviews: EventOverview[];
  header?: ReactElement;
  footer?: ReactElement;
  empty: ReactElement;
}

export function EventList({ overviews, header, footer, empty }: EventListProps) {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  const showMenu = useEventMenu();
  const today = useToday();

  function openCheckout(eventId: string) {
    void dispatch(openEvent(eventId));
    navigation.navigate('EventTabs');
  }

  return (
    <FlatList
      data={overviews}
      keyExtractor={({ event }) => event.id}
      renderItem={({ item: overview }) => (
        <EventCard
          overview={overview}
          isToday={isEventOnDate(overview.event, today)}
          onOpen={() => openCheckout(overview.event.id)}
          onShowMenu={() => showMenu(overview)}
        />
      )}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListEmptyComponent={empty}
      contentContainerStyle={[styles.content, { paddingBottom: spacing.lg + insets.bottom }]}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: spacing.lg },
});
