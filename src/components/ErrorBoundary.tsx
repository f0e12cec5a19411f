import { Component, type PropsWithChildren, type ReactNode } from 'react';

import { EmptyView, Screen, ScrollBody } from './ui';

interface ErrorBoundaryState {
  hasError: boolean;
}

export class ErrorBoundary extends Component<PropsWithChildren, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen header={null}>
        <ScrollBody>
          <EmptyView
            icon="alert-circle-outline"
            title="Something went wrong"
            message="Everything you saved is still on this phone."
            action={{ label: 'Try again', onPress: () => this.setState({ hasError: false }) }}
          />
        </ScrollBody>
      </Screen>
    );
  }
}
