import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Logo } from '../components/ui/Logo';
import { useAppDispatch, useAppSelector } from '../state/hooks';
import { launchApp } from '../state/thunks/launch';
import { brandColors } from '../theme/colors';
import { FailureScreen } from './FailureScreen';

/** The size of the logo on the native launch screens, which the loading view continues. */
const LAUNCH_LOGO_SIZE = 160;

/** Loads the stored data and renders `children` once it is in the store. */
export function LaunchGate({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const status = useAppSelector(state => state.launch.status);
  useEffect(() => {
    void dispatch(launchApp());
  }, [dispatch]);

  switch (status) {
    case 'ready':
      return children;
    case 'loading':
      return (
        <View accessible role="progressbar" aria-label={t('launch.loading')} style={styles.splash}>
          <Logo size={LAUNCH_LOGO_SIZE} />
        </View>
      );
    case 'failed':
      return (
        <FailureScreen
          icon="database-alert-outline"
          title={t('launch.failedTitle')}
          message={t('launch.failedMessage')}
          onRetry={() => void dispatch(launchApp())}
        />
      );
    case 'newerFormat':
      return (
        <FailureScreen
          icon="update"
          title={t('launch.newerFormatTitle')}
          message={t('launch.newerFormatMessage')}
        />
      );
  }
}

const styles = StyleSheet.create({
  splash: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: brandColors.green,
  },
});
