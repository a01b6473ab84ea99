import { useEffect, useRef } from 'react';

import { useNow } from '@/hooks/useNow';
import { toPakistanDate } from '@/utils/dates';

import { DATE_CHANGED_EVENT, i18n } from './index';

/** Renders all translated text again on a new day, so that "Tomorrow" becomes "Today". */
export function RelativeDateUpdater() {
  const today = toPakistanDate(useNow());
  const renderedDate = useRef(today);

  useEffect(() => {
    if (renderedDate.current !== today) i18n.emit(DATE_CHANGED_EVENT);
    renderedDate.current = today;
  }, [today]);

  return null;
}
