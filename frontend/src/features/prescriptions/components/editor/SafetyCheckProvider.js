import { createContext, use, useMemo } from 'react';
import { useWatch } from 'react-hook-form';

import { useDebouncedValue } from '@/hooks/useDebouncedValue';

import { useSafetyCheckQuery } from '../../api/prescriptionQueries';

const CHECK_DELAY_MS = 400;

const SafetyCheckContext = createContext(null);

function selectCourses(items) {
  return items.map(({ drug, startDate, stopDate, renewedItem }) => ({
    drug: drug.trim(),
    startDate,
    stopDate,
    renewedItemId: renewedItem?.id,
  }));
}

/** Runs the safety check whenever a drug name or a date of `form` changes. */
export function SafetyCheckProvider({ form, patientId, prescriptionId, isFrozen, children }) {
  const courses = useWatch({ control: form.control, name: 'items', compute: selectCourses });
  // Debounced as text, so that an equal list does not restart the delay.
  const coursesJson = JSON.stringify(courses);
  const checkedJson = useDebouncedValue(coursesJson, CHECK_DELAY_MS);
  const request = { prescriptionId, items: JSON.parse(checkedJson) };
  const query = useSafetyCheckQuery(patientId, request, { isFrozen });
  const hasFailed = query.isError || query.isPaused;
  const isRunning = !hasFailed && (query.isFetching || checkedJson !== coursesJson);
  // Every item's alerts read it, and this component renders on each keystroke in a drug name.
  const safetyCheck = useMemo(
    () => ({ result: query.data, hasFailed, isRunning, rerunCheck: query.refetch }),
    [query.data, hasFailed, isRunning, query.refetch],
  );
  return <SafetyCheckContext value={safetyCheck}>{children}</SafetyCheckContext>;
}

export function useSafetyCheck() {
  return use(SafetyCheckContext);
}
