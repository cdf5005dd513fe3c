import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { version } from '../../../../package.json';
import { SwitchRow } from '../../../components/forms/SwitchRow';
import { useMenu } from '../../../components/overlays/useMenu';
import { RowCard } from '../../../components/ui/Card';
import { IconCircle } from '../../../components/ui/Icon';
import { Logo } from '../../../components/ui/Logo';
import { Row } from '../../../components/ui/Row';
import { SectionHeader } from '../../../components/ui/SectionHeader';
import { SecondaryText, Text } from '../../../components/ui/Text';
import { APPEARANCES, LANGUAGES, type Language, type Settings } from '../../../domain/types';
import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import { settingsChanged } from '../../../state/slices/settings';
import { spacing } from '../../../theme/metrics';

/** Each language is named in itself, so that it can be found from any other. */
const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  es: 'Español',
  fr: 'Français',
  de: 'Deutsch',
};

/** The settings that apply to every event, and the app's version. */
export function AppPreferences() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showMenu = useMenu();
  const language = useAppSelector(state => state.settings.language);
  const appearance = useAppSelector(state => state.settings.appearance);
  const haptics = useAppSelector(state => state.settings.haptics);

  const getLanguageName = (choice: Settings['language']) =>
    choice === 'system' ? t('settings.system') : LANGUAGE_NAMES[choice];

  const chooseLanguage = () =>
    showMenu(
      t('settings.language'),
      (['system', ...LANGUAGES] as const).map(choice => ({
        label: getLanguageName(choice),
        isChecked: choice === language,
        onPress: () => dispatch(settingsChanged({ language: choice })),
      })),
    );

  const chooseAppearance = () =>
    showMenu(
      t('settings.appearance'),
      APPEARANCES.map(choice => ({
        label: t(`settings.${choice}`),
        isChecked: choice === appearance,
        onPress: () => dispatch(settingsChanged({ appearance: choice })),
      })),
    );

  return (
    <>
      <SectionHeader title={t('settings.app')} />
      <RowCard>
        <Row
          title={t('settings.language')}
          leading={<IconCircle name="translate" />}
          value={getLanguageName(language)}
          onPress={chooseLanguage}
        />
        <Row
          title={t('settings.appearance')}
          leading={<IconCircle name="theme-light-dark" />}
          value={t(`settings.${appearance}`)}
          onPress={chooseAppearance}
        />
        <SwitchRow
          title={t('settings.haptics')}
          leading={<IconCircle name="vibrate" />}
          value={haptics}
          onChange={value => dispatch(settingsChanged({ haptics: value }))}
        />
      </RowCard>
      <View style={styles.about}>
        <Logo size={44} />
        <Text variant="bodyStrong">
          {t('app.name')} {version}
        </Text>
        <SecondaryText align="center">{t('settings.privacy')}</SecondaryText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  about: { alignItems: 'center', gap: spacing.xs, paddingTop: spacing.xl },
});
