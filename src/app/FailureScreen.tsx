import { useTranslation } from 'react-i18next';
import { EmptyState } from '../components/ui/EmptyState';
import { Header } from '../components/ui/Header';
import type { IconName } from '../components/ui/Icon';
import { Screen, ScrollBody } from '../components/ui/Screen';

interface FailureScreenProps {
  icon: IconName;
  title: string;
  message: string;
  onRetry?(): void;
}

/** Replaces the whole app, so it uses no navigation. */
export function FailureScreen({ onRetry, ...texts }: FailureScreenProps) {
  const { t } = useTranslation();
  return (
    <Screen header={<Header title={t('app.name')} hasBackButton={false} />}>
      <ScrollBody>
        <EmptyState
          {...texts}
          isError
          action={onRetry && { label: t('common.tryAgain'), icon: 'refresh', onPress: onRetry }}
        />
      </ScrollBody>
    </Screen>
  );
}
