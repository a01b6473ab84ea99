import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderWithTheme } from '@test/renderWithTheme';

import { SubmitButton } from './SubmitButton';

/** Returns the `submit` of a form whose reply arrives before the second press. */
function pressTwice(intervalMs) {
  const form = { submit: jest.fn(), isSubmitting: false };
  renderWithTheme(<SubmitButton form={form} />);
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  act(() => jest.advanceTimersByTime(intervalMs));
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  return form.submit;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('submits once for a double tap', () => {
  expect(pressTwice(200)).toHaveBeenCalledTimes(1);
});

test('submits again for a later press', () => {
  expect(pressTwice(1000)).toHaveBeenCalledTimes(2);
});
