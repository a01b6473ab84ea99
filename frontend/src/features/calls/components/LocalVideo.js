import { useTranslation } from 'react-i18next';

import { getAdapters } from '@/services/adapters';

import { selectIsSendingVideo, useCallStore } from '../callStore';

/** The user's own picture, while their camera is on. */
export function LocalVideo(props) {
  const { t } = useTranslation('calls');
  const { calls } = getAdapters();
  const call = useCallStore();
  if (!call.localStream || !selectIsSendingVideo(call)) return null;
  return (
    <calls.VideoView
      stream={call.localStream}
      label={t('ownVideo')}
      isMirrored={call.isFrontCamera}
      {...props}
    />
  );
}
