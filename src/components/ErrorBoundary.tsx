// Replaces a subtree that threw while rendering with a screen that offers to mount it again.
import { Component, type ReactElement, type ReactNode } from 'react';

import { useTabBarInset } from '@/hooks/useTabBarInset';
import { t } from '@/i18n';

import { EmptyState } from './EmptyState';
import { Screen } from './Screen';
import { ScreenScrollView } from './ScreenScrollView';

interface ErrorBoundaryState {
  hasError: boolean;
}

function RecoveryScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  const bottomInset = useTabBarInset();
  return (
    <Screen>
      <ScreenScrollView bottomInset={bottomInset}>
        <EmptyState
          icon="construct-outline"
          swatch="amber"
          title={t('common.crash.title')}
          message={t('common.crash.message')}
          action={{ label: t('common.tryAgain'), onPress: onRetry }}
        />
      </ScreenScrollView>
    </Screen>
  );
}

export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  render(): ReactNode {
    if (this.state.hasError) {
      return <RecoveryScreen onRetry={() => this.setState({ hasError: false })} />;
    }
    return this.props.children;
  }
}
