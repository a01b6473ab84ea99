import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import { Component } from 'react';

import { i18n } from '@/i18n';

import { EmptyState } from './EmptyState';

/** Replaces a screen that threw while rendering with a way to start again. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <EmptyState
        icon={CloudAlert}
        tone="danger"
        title={i18n.t('states.crashed')}
        message={i18n.t('states.crashedMessage')}
        action={{
          label: i18n.t('actions.retry'),
          onPress: () => this.setState({ hasError: false }),
        }}
      />
    );
  }
}
