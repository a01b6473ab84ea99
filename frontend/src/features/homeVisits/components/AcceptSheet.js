import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar, Button, ChipGroup, Field, ListItem, Notice, Sheet } from '@/components';
import { formatAppointmentTime } from '@/features/appointments/formatAppointment';
import { useNow } from '@/hooks/useNow';
import { formatMoney, formatTime } from '@/i18n/format';
import { getErrorMessage } from '@/services/apiError';
import { showToast } from '@/services/toasts';

import { useAnswerHomeVisitMutation } from '../api/homeVisitQueries';
import { listArrivalTimes } from '../visitWindows';

const DURATIONS_MIN = [30, 60, 90, 120];
const DEFAULT_DURATION_MIN = 60;

export function AcceptSheet({ appointment, isOpen, onClose }) {
  const { t } = useTranslation('homeVisits');
  const arrivalTimes = listArrivalTimes(appointment, useNow());
  const [start, setStart] = useState(null);
  const [durationMin, setDurationMin] = useState(DEFAULT_DURATION_MIN);
  const accept = useAnswerHomeVisitMutation(appointment.id, 'accept', {
    hasInlineError: true,
    onSuccess() {
      onClose();
      showToast(t('accept.done'));
    },
  });

  const footer = (
    <Button
      label={t('accept.confirm')}
      isDisabled={!arrivalTimes.includes(start)}
      isLoading={accept.isPending}
      onPress={() => accept.mutate({ start, durationMin })}
    />
  );
  return (
    <Sheet title={t('accept.title')} isOpen={isOpen} onClose={onClose} footer={footer}>
      <ListItem
        isFlush
        leading={<Avatar name={appointment.patient.name} />}
        title={appointment.patient.name}
        subtitle={formatAppointmentTime(appointment)}
      />
      <Field label={t('accept.arrival')} hint={arrivalTimes.length === 0 && t('accept.noTimeLeft')}>
        <ChipGroup
          label={t('accept.arrival')}
          options={arrivalTimes.map((value) => ({ value, label: formatTime(value) }))}
          value={start}
          onChange={setStart}
        />
      </Field>
      <Field label={t('accept.duration')}>
        <ChipGroup
          label={t('accept.duration')}
          options={DURATIONS_MIN.map((count) => ({
            value: count,
            label: t('common:format.minutes', { count }),
          }))}
          value={durationMin}
          onChange={setDurationMin}
        />
      </Field>
      {accept.error && accept.variables.start === start ? (
        <Notice tone="danger" message={getErrorMessage(accept.error)} />
      ) : (
        <Notice message={t('accept.payment', { amount: formatMoney(appointment.feePkr) })} />
      )}
    </Sheet>
  );
}
