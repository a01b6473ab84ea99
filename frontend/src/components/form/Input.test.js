import { screen } from '@testing-library/react-native';

import { renderWithTheme } from '@test/renderWithTheme';

import { Input } from './Input';

test('keeps the digit groups of a phone number in order on an Urdu screen', () => {
  renderWithTheme(<Input label="Phone" inputMode="tel" value="0300 1234567" />, { isRtl: true });

  expect(screen.getByLabelText('Phone')).toHaveStyle({ direction: 'ltr', writingDirection: 'ltr' });
});

test('leaves the direction of free text to its script', () => {
  renderWithTheme(<Input label="Name" value="ثنا طارق" />, { isRtl: true });

  expect(screen.getByLabelText('Name')).not.toHaveStyle({ writingDirection: 'ltr' });
});
