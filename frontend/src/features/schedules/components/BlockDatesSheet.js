import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  DateTimeInput,
  DetailRow,
  Notice,
  QueryView,
  Sheet,
  Skeleton,
  SkeletonBlock,
} from '@/components';
import { formatDateTime } from '@/i18n/format';
import { showToast } from '@/services/toasts';
import { addDaysToDate, getToday } from '@/utils/dates';

import { useBlockConflictsQuery, useBlockDatesMutation } from '../api/scheduleQueries';

const MAX_DAYS_AHEAD = 365;

function getDefaultRange() {
  const tomorrow = addDaysToDate(getToday(), 1);
  return { fromDate: tomorrow, toDate: tomorrow };
}

export function BlockDatesSheet({ isOpen, onClose }) {
  const { t } = useTranslation('schedules');
  const [chosenRange, setChosenRange] = useState(null);
  // The tab stays mounted overnight, so the default is not kept in state.
  const range = chosenRange ?? getDefaultRange();
  const conflictsQuery = useBlockConflictsQuery(range, isOpen);
  const blockDates = useBlockDatesMutation();
  const cancelledAppointmentIds = conflictsQuery.data?.items.map(({ id }) => id) ?? [];
  const count = cancelledAppointmentIds.length;
  const maximumDate = addDaysToDate(getToday(), MAX_DAYS_AHEAD);

  function changeFromDate(fromDate) {
    const keepsToDate = range.toDate !== range.fromDate && range.toDate >= fromDate;
    setChosenRange({ fromDate, toDate: keepsToDate ? range.toDate : fromDate });
  }

  function finishBlocking() {
    showToast(t('block.done'));
    onClose();
  }

  return (
    <Sheet
      title={t('block.title')}
      isOpen={isOpen}
      onClose={onClose}
      onClosed={() => setChosenRange(null)}
      footer={
        <Button
          variant={count > 0 ? 'danger' : 'primary'}
          label={count > 0 ? t('block.cancelAndBlock', { count }) : t('block.confirm')}
          isDisabled={!conflictsQuery.data}
          isLoading={blockDates.isPending}
          onPress={() =>
            blockDates.mutate({ ...range, cancelledAppointmentIds }, { onSuccess: finishBlocking })
          }
        />
      }
    >
      <DateTimeInput
        label={t('block.fromDate')}
        value={range.fromDate}
        minimumDate={getToday()}
        maximumDate={maximumDate}
        onChange={changeFromDate}
      />
      <DateTimeInput
        label={t('block.toDate')}
        value={range.toDate}
        minimumDate={range.fromDate}
        maximumDate={maximumDate}
        onChange={(toDate) => setChosenRange({ ...range, toDate })}
      />
      <QueryView
        query={conflictsQuery}
        isCompact
        skeleton={
          <Skeleton>
            <SkeletonBlock height={44} />
          </Skeleton>
        }
      >
        {({ items }) => <ConflictList appointments={items} />}
      </QueryView>
    </Sheet>
  );
}

function ConflictList({ appointments }) {
  const { t } = useTranslation('schedules');
  if (appointments.length === 0) return <Notice tone="success" message={t('block.noConflicts')} />;
  return (
    <>
      <Notice
        tone="warning"
        title={t('block.conflictCount', { count: appointments.length })}
        message={t('block.conflictMessage')}
      />
      {appointments.map(({ id, start, mode }) => (
        <DetailRow key={id} label={t(`common:modes.${mode}`)} value={formatDateTime(start)} />
      ))}
    </>
  );
}
