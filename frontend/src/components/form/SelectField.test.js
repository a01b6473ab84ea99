import { screen } from '@testing-library/react-native';

import { renderWithTheme } from '@test/renderWithTheme';

import { Select } from './SelectField';

test('keeps the control that opens the picker visible to a screen reader', () => {
  const options = [{ value: 'lahore', label: 'Lahore' }];

  renderWithTheme(<Select label="City" options={options} value="lahore" />);

  expect(screen.getByLabelText(/^City/)).toBeVisible();
});
