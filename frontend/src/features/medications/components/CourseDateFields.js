import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChipGroup, DateTimeField } from '@/components';
import { addDaysToDate, countDaysBetween } from '@/utils/dates';

import { FieldRow } from './FieldRow';

const COURSE_DAY_COUNTS = [3, 5, 7, 14, 30];
const OPEN_ENDED = null;

/** The start and stop dates, with shortcuts for the usual durations. The stop date is inclusive. */
export function CourseDateFields({ form, namePrefix }) {
  const { t } = useTranslation('medications');
  const startName = `${namePrefix}startDate`;
  const stopName = `${namePrefix}stopDate`;
  const [startDate, stopDate] = useWatch({ control: form.control, name: [startName, stopName] });
  const dayCount = stopDate ? countDaysBetween(startDate, stopDate) + 1 : OPEN_ENDED;
  const formatDays = (count) => t('common:format.days', { count });

  function selectDuration(count) {
    const value = count === OPEN_ENDED ? null : addDaysToDate(startDate, count - 1);
    form.setValue(stopName, value, { shouldDirty: true });
    form.clearErrors(stopName);
  }

  return (
    <>
      <FieldRow minFieldWidth={150}>
        <DateTimeField form={form} name={startName} label={t('fields.startDate')} />
        <DateTimeField
          form={form}
          name={stopName}
          label={t('fields.stopDate')}
          placeholder={t('fields.noStopDate')}
          hint={dayCount > 0 && !COURSE_DAY_COUNTS.includes(dayCount) && formatDays(dayCount)}
          initialValue={startDate}
          minimumDate={startDate}
        />
      </FieldRow>
      <ChipGroup
        label={t('fields.duration')}
        options={[
          ...COURSE_DAY_COUNTS.map((value) => ({ value, label: formatDays(value) })),
          { value: OPEN_ENDED, label: t('fields.openEnded') },
        ]}
        value={dayCount}
        onChange={selectDuration}
      />
    </>
  );
}
