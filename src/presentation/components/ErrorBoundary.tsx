import { Component, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { useLocalization } from '../i18n/LocalizationProvider';
import { FullStateMessage } from './StateMessage';

function CrashMessage({ onReset }: { onReset(): void }): ReactElement {
  const { t } = useLocalization();
  return (
    <FullStateMessage
      icon="exclamation-triangle"
      tone="red"
      title={t('errors.crashTitle')}
      message={t('errors.crashMessage')}
      actions={[{ label: t('errors.backToStart'), onPress: onReset }]}
    />
  );
}

/** Resetting mounts the children anew, which returns navigation to the first screen. */
export class ErrorBoundary extends Component<PropsWithChildren, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <CrashMessage onReset={() => this.setState({ hasError: false })} />;
  }
}
