import { Component, Suspense, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { ErrorState, LoadingState, Screen } from '../components';

function Frame({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  return <Screen title={t('common.appName')}>{children}</Screen>;
}

/** Keeps a way back on screen while a lazy screen loads, and when a screen fails to load or draw. */
export class ScreenBoundary extends Component<{ children: ReactNode }, { failed: boolean }> {
  override state = { failed: false };

  static getDerivedStateFromError(): { failed: boolean } {
    return { failed: true };
  }

  // React remembers that a lazy import failed, so a browser has to load the page afresh.
  private readonly retry = (): void =>
    Platform.OS === 'web' ? location.reload() : this.setState({ failed: false });

  override render(): ReactNode {
    if (this.state.failed) {
      return (
        <Frame>
          <ErrorState onRetry={this.retry} />
        </Frame>
      );
    }
    const loading = (
      <Frame>
        <LoadingState />
      </Frame>
    );
    return <Suspense fallback={loading}>{this.props.children}</Suspense>;
  }
}
