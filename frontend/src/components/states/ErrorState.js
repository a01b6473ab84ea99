import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import Lock from 'lucide-react-native/icons/lock';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/services/apiError';

import { EmptyState } from './EmptyState';

function describeError(error) {
  if (error.isConnectionFailure)
    return { icon: WifiOff, tone: 'warning', titleKey: 'failed', canRetry: true };
  if (error.status === 403) return { icon: Lock, tone: 'warning', titleKey: 'notAllowed' };
  if (error.status === 404) return { icon: SearchX, tone: 'info', titleKey: 'notFound' };
  return { icon: CloudAlert, tone: 'danger', titleKey: 'failed', canRetry: true };
}

/** The "not allowed", "not found" or failed state of an `ApiError`. */
export function ErrorState({ error, onRetry, isCompact }) {
  const { t } = useTranslation();
  const { icon, tone, titleKey, canRetry } = describeError(error);
  return (
    <EmptyState
      icon={icon}
      tone={tone}
      title={t(`states.${titleKey}`)}
      message={getErrorMessage(error)}
      action={
        canRetry && {
          label: t('actions.retry'),
          variant: isCompact ? 'tonal' : 'primary',
          onPress: onRetry,
        }
      }
      isCompact={isCompact}
    />
  );
}

/** It has no retry button: a paused query resumes only when the connection returns. */
export function OfflineState({ isCompact }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={WifiOff}
      tone="warning"
      title={t('states.paused')}
      message={t('states.pausedMessage')}
      isCompact={isCompact}
    />
  );
}
