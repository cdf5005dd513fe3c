import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/ui/Button';
import { RowCard } from '../../components/ui/Card';
import { EmptyState } from '../../components/ui/EmptyState';
import { Header } from '../../components/ui/Header';
import { Icon } from '../../components/ui/Icon';
import { Logo } from '../../components/ui/Logo';
import { Row } from '../../components/ui/Row';
import { Screen, ScrollBody } from '../../components/ui/Screen';
import { SecondaryText } from '../../components/ui/Text';
import { useFocusedSelector } from '../../state/hooks';
import { selectSortedOverviews } from '../../state/selectors/events';
import { spacing } from '../../theme/metrics';
import type { ScreenProps } from '../routes';
import { EventList } from './components/EventList';
import { LaunchNotices } from './components/LaunchNotices';

export function EventsScreen({ navigation }: ScreenProps<'Events'>) {
  const { t } = useTranslation();
  const overviews = useFocusedSelector(selectSortedOverviews);
  const currentOverviews = overviews.filter(({ event }) => !event.archived);
  const archivedCount = overviews.length - currentOverviews.length;
  const createAction = {
    label: t('events.create'),
    icon: 'plus',
    onPress: () => navigation.navigate('EventForm', { eventId: null }),
  } as const;

  const header = (
    <Header
      title={t('app.name')}
      subtitle={
        currentOverviews.length > 0
          ? t('counts.events', { count: currentOverviews.length })
          : undefined
      }
      hasBackButton={false}
      action={{
        icon: 'cog-outline',
        label: t('tabs.Settings'),
        onPress: () => navigation.navigate('AppSettings'),
      }}
    />
  );

  if (overviews.length === 0) {
    return (
      <Screen header={header}>
        <ScrollBody>
          <LaunchNotices />
          <EmptyState
            illustration={<Logo size={112} />}
            title={t('events.emptyTitle')}
            message={t('events.emptyMessage')}
            action={createAction}
          />
          <View style={styles.privacyNote}>
            <Icon name="lock-outline" size={16} />
            <SecondaryText style={styles.privacyText}>{t('events.privacyNote')}</SecondaryText>
          </View>
        </ScrollBody>
      </Screen>
    );
  }

  const archivedRow = (
    <RowCard>
      <Row
        title={t('events.archived')}
        leading={<Icon name="archive-outline" size={24} />}
        value={String(archivedCount)}
        onPress={() => navigation.navigate('ArchivedEvents')}
      />
    </RowCard>
  );
  return (
    <Screen header={header} footer={<Button flex={1} {...createAction} />}>
      <EventList
        overviews={currentOverviews}
        header={<LaunchNotices />}
        footer={archivedCount > 0 ? archivedRow : undefined}
        empty={
          <EmptyState
            icon="storefront-outline"
            title={t('events.allArchivedTitle')}
            message={t('events.allArchivedMessage')}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  privacyNote: { flexDirection: 'row', justifyContent: 'center', gap: spacing.xs },
  privacyText: { flexShrink: 1 },
});
