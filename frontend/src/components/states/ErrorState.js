import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import Lock from 'lucide-react-native/icons/lock';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/services/apiError';

import { EmptyState } from './EmptyState';

function describeError(error) {
  if (error.isConnectionFailure)
    return { icon: WifiOff, tone: 'warning', titleKey: 'offline', canRetry: true };
  if (error.status === 403) return { icon: Lock, tone: 'warning', titleKey: 'notAllowed' };
  if (error.status === 404) return { icon: SearchX, tone: 'info', titleKey: 'notFound' };
  return { icon: CloudAlert, tone: 'danger', titleKey: 'failed', canRetry: true };
}

/** The offline, "not allowed", "not found" or failed state of an `ApiError`. */
export function ErrorState({ error, onRetry, isCompact }) {
  const { t } = useTranslation();
  const { icon, tone, titleKey, canRetry } = describeError(error);
  return (
    <EmptyState
      icon={icon}
      tone={tone}
      title={t(`states.${titleKey}`)}
      message={getErrorMessage(error)}
      action={canRetry && { label: t('actions.retry'), onPress: onRetry }}
      isCompact={isCompact}
    />
  );
}
