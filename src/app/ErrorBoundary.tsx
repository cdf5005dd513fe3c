import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FailureScreen } from './FailureScreen';

/** Catches a render error. The store lives above it, so the cart survives the remount. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override render() {
    return this.state.hasError ? (
      <RecoveryScreen onRetry={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}

function RecoveryScreen({ onRetry }: { onRetry(): void }) {
  const { t } = useTranslation();
  return (
    <FailureScreen
      icon="alert-circle-outline"
      title={t('recovery.title')}
      message={t('recovery.message')}
      onRetry={onRetry}
    />
  );
}
