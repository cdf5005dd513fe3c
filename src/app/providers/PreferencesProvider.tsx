import { useMemo, useState, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { useOnAppStateChange } from '../../components/hooks/useOnAppStateChange';
import { createI18n } from '../../i18n/createI18n';
import { createFormatters } from '../../i18n/formatters';
import { CurrencyContext, FormattersContext } from '../../i18n/hooks';
import { resolveLocale } from '../../i18n/locale';
import { useServices } from '../../services/ServicesContext';
import { useAppSelector } from '../../state/hooks';
import { FontScaleContext } from '../../theme/fontScale';
import { ColorSchemeContext } from '../../theme/theme';

/** Provides the language, formats, color scheme and text size from the settings and the device. */
export function PreferencesProvider({ children }: { children: ReactNode }) {
  const services = useServices();
  const [deviceLocales, setDeviceLocales] = useState(() => services.locale.getLocales());
  // The device has no locale change event, but changing the locale means leaving the app.
  useOnAppStateChange(() => setDeviceLocales(services.locale.getLocales()));

  const languageSetting = useAppSelector(state => state.settings.language);
  const { language, tag } = resolveLocale(languageSetting, deviceLocales);
  const i18n = useMemo(() => createI18n(tag), [tag]);
  const formatters = useMemo(() => createFormatters({ language, tag }), [language, tag]);

  const appearance = useAppSelector(state => state.settings.appearance);
  const deviceScheme = useColorScheme() === 'dark' ? 'dark' : 'light';

  const { fontScale } = useWindowDimensions();

  const currency = useAppSelector(
    ({ events, openEvent }) => events[openEvent.eventId ?? '']?.event.currency ?? 'USD',
  );

  return (
    <I18nextProvider i18n={i18n}>
      <FormattersContext value={formatters}>
        <CurrencyContext value={currency}>
          <ColorSchemeContext value={appearance === 'system' ? deviceScheme : appearance}>
            <FontScaleContext value={fontScale}>{children}</FontScaleContext>
          </ColorSchemeContext>
        </CurrencyContext>
      </FormattersContext>
    </I18nextProvider>
  );
}
