import { focusManager } from '@tanstack/react-query';
import { act, render, renderHook } from '@testing-library/react-native';
import { useTranslation } from 'react-i18next';

import { synchronizeClock } from '@/utils/clock';

import { formatRelativeDate } from './format';
import { RelativeDateUpdater } from './RelativeDateUpdater';

test('updates a relative date when the app returns to the foreground on the next day', () => {
  synchronizeClock(Date.parse('2027-03-05T22:00:00+05:00'));
  render(<RelativeDateUpdater />);
  const { result } = renderHook(() => {
    useTranslation();
    return formatRelativeDate('2027-03-06');
  });

  synchronizeClock(Date.parse('2027-03-06T07:00:00+05:00'));
  act(() => focusManager.setFocused(true));

  expect(result.current).toBe('Today');
});
