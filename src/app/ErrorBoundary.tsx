import { Component, type PropsWithChildren } from 'react';

import { i18n } from '../features/localization/i18n';
import { FatalErrorScreen } from '../screens/startup/FatalErrorScreen';
import type { Logger } from '../shared/services/Logger';

type State = { hasError: boolean };

/** Keeps a rendering error from closing the app, whose runtime goes on scheduling reminders. */
export class ErrorBoundary extends Component<PropsWithChildren<{ logger: Logger }>, State> {
  state: State = { hasError: false };

  static getDerivedStateFromError(): State {
    return { hasError: true };
  }

  componentDidCatch(error: unknown): void {
    this.props.logger.logError('render', error);
  }

  render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <FatalErrorScreen
        title={i18n.t('app:crash.title')}
        message={i18n.t('app:crash.message')}
        onRetry={() => this.setState({ hasError: false })}
      />
    );
  }
}
