import {Component, type PropsWithChildren} from 'react';
import {CrashScreen} from '../screens/signIn/StatusScreens';

/** Keeps the app running when a screen fails to render, so that unsent work is still saved. */
export class ErrorBoundary extends Component<PropsWithChildren> {
  state = {hasError: false};

  static getDerivedStateFromError() {
    return {hasError: true};
  }

  render() {
    return this.state.hasError ? (
      <CrashScreen onRetry={() => this.setState({hasError: false})} />
    ) : (
      this.props.children
    );
  }
}
