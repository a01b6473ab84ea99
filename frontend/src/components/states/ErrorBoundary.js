import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import { Component } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles, spacing } from '@/theme';

import { EmptyState } from './EmptyState';

function CrashScreen({ onRetry }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      <EmptyState
        icon={CloudAlert}
        tone="danger"
        title={t('states.crashed')}
        message={t('states.crashedMessage')}
        action={{ label: t('actions.retry'), onPress: onRetry }}
      />
    </View>
  );
}

/** Replaces a screen that threw while rendering with a way to start again. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return <CrashScreen onRetry={() => this.setState({ hasError: false })} />;
  }
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, padding: spacing.lg, backgroundColor: colors.page },
}));
