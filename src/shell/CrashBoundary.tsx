import { Component, type ReactNode } from 'react';

import { FailureScreen } from './FailureScreen';
import { resolveConfirmation } from '../store/confirmationStore';

interface CrashBoundaryState {
  hasCrashed: boolean;
}

/** Replaces `children` with a retry screen when rendering throws. */
export class CrashBoundary extends Component<{ children: ReactNode }, CrashBoundaryState> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError(): CrashBoundaryState {
    return { hasCrashed: true };
  }

  override componentDidCatch(): void {
    // The screen that awaited the confirmation is unmounted.
    resolveConfirmation(false);
  }

  override render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    return <FailureScreen kind="crash" onRetry={() => this.setState({ hasCrashed: false })} />;
  }
}
