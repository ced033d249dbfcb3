import { Component, type ReactNode } from 'react';

import type { Platform } from '@/types/platform';

import { FatalErrorScreen } from './screens/errors/FatalErrorScreen';

interface ErrorBoundaryProps {
  platform: Platform;
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Replaces the screens after a render error. Retrying mounts them again on the same database. */
export class ErrorBoundary extends Component<
  ErrorBoundaryProps,
  ErrorBoundaryState
> {
  override state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <FatalErrorScreen
        platform={this.props.platform}
        title="Something went wrong"
        message="Everything you saved is still on this phone."
        onRetry={async () => this.setState({ hasError: false })}
      />
    );
  }
}
