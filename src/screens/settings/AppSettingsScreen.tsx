import { useTranslation } from 'react-i18next';
import { Header } from '../../components/ui/Header';
import { Screen, ScrollBody } from '../../components/ui/Screen';
import { AppPreferences } from './components/AppPreferences';

export function AppSettingsScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<Header title={t('tabs.Settings')} />}>
      <ScrollBody>
        <AppPreferences />
      </ScrollBody>
    </Screen>
  );
}
