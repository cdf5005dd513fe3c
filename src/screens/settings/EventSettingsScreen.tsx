import { useTranslation } from 'react-i18next';
import { RowCard } from '../../components/ui/Card';
import { Header } from '../../components/ui/Header';
import { IconCircle } from '../../components/ui/Icon';
import { Row } from '../../components/ui/Row';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { Screen, ScrollBody } from '../../components/ui/Screen';
import { useAppSelector } from '../../state/hooks';
import {
  selectEvent,
  selectQuickItems,
  selectVisibleSellers,
} from '../../state/selectors/openEvent';
import { useAppNavigation } from '../routes';
import { AppPreferences } from './components/AppPreferences';

export function EventSettingsScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const event = useAppSelector(selectEvent);
  const quickItems = useAppSelector(selectQuickItems);
  const sellers = useAppSelector(selectVisibleSellers);
  return (
    <Screen header={<Header title={t('tabs.Settings')} />}>
      <ScrollBody>
        <SectionHeader title={event.name} />
        <RowCard>
          <Row
            title={t('quickItems.title')}
            leading={<IconCircle name="view-grid-outline" />}
            value={String(quickItems.length)}
            onPress={() => navigation.navigate('QuickItems')}
          />
          <Row
            title={t('sellers.title')}
            leading={<IconCircle name="account-group-outline" />}
            value={String(sellers.length)}
            onPress={() => navigation.navigate('Sellers')}
          />
          <Row
            title={t('settings.eventDetails')}
            leading={<IconCircle name="storefront-outline" />}
            onPress={() => navigation.navigate('EventForm', { eventId: event.id })}
          />
        </RowCard>
        <AppPreferences />
      </ScrollBody>
    </Screen>
  );
}
