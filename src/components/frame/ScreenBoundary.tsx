import { Component, type ReactNode } from 'react';
import ScreenFailure from './ScreenFailure';

/** Keeps a screen that throws from taking the app, and a running recording, with it. */
export default class ScreenBoundary extends Component<{ children: ReactNode }> {
  override state = { failed: false };

  static getDerivedStateFromError = () => ({ failed: true });

  override render() {
    return this.state.failed ? (
      <ScreenFailure onRetry={() => this.setState({ failed: false })} />
    ) : (
      this.props.children
    );
  }
}
