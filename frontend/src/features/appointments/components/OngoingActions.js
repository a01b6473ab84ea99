import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components';
import { selectHasPeerJoined, useCallStore } from '@/features/calls/callStore';
import { JoinCallButton } from '@/features/calls/components/JoinCallButton';

/** Joining is the primary action until the call has taken place, and completing after that. */
export function OngoingActions({ appointment, canJoinCall, canComplete, onComplete }) {
  const { t } = useTranslation('appointments');
  const hasPeerJoined = useCallStore((call) => selectHasPeerJoined(call, appointment.id));
  const rejoinProps = hasPeerJoined && { variant: 'tonal', label: t('calls:rejoin') };
  return (
    <>
      {canJoinCall && <JoinCallButton appointment={appointment} size="large" {...rejoinProps} />}
      {canComplete && (
        <Button
          size="large"
          variant={canJoinCall && !hasPeerJoined ? 'tonal' : 'primary'}
          icon={Check}
          label={t('complete.confirm')}
          onPress={onComplete}
        />
      )}
    </>
  );
}
