// Replaces a subtree that threw while rendering with a screen that offers to mount it again.
import { Component, type ReactNode } from 'react';

import { t } from '@/i18n';

import { EmptyState } from './EmptyState';
import { Screen } from './Screen';
import { ScreenScrollView } from './ScreenScrollView';

interface ErrorBoundaryState {
  hasError: boolean;
}

export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <Screen>
        <ScreenScrollView>
          <EmptyState
            icon="construct-outline"
            swatch="amber"
            title={t('common.crash.title')}
            message={t('common.crash.message')}
            action={{
              label: t('common.tryAgain'),
              onPress: () => this.setState({ hasError: false }),
            }}
          />
        </ScreenScrollView>
      </Screen>
    );
  }
}
