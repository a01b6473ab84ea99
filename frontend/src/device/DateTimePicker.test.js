import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { pressButton } from '@test/actions';
import { renderWithTheme } from '@test/renderWithTheme';

import { DateTimePicker } from './DateTimePicker';

const FIRST_OF_MARCH = new Date(2027, 2, 1, 12);
const FIFTH_OF_MARCH = new Date(2027, 2, 5, 12);

const getNativePicker = () => screen.getByTestId('native-date-time-picker');

function renderPicker(props) {
  renderWithTheme(
    <DateTimePicker isOpen mode="date" title="Start date" value={FIRST_OF_MARCH} {...props} />,
  );
}

test('confirms the selected date', async () => {
  const onConfirm = jest.fn();
  renderPicker({ onConfirm });

  fireEvent(getNativePicker(), 'valueChange', {}, FIFTH_OF_MARCH);
  if (Platform.OS === 'ios') await pressButton('Done');

  expect(onConfirm.mock.calls).toEqual([[FIFTH_OF_MARCH]]);
});

test('closes without a date when the user cancels', async () => {
  const onConfirm = jest.fn();
  const onClose = jest.fn();
  renderPicker({ onConfirm, onClose });

  if (Platform.OS === 'ios') await pressButton('Close');
  else fireEvent(getNativePicker(), 'dismiss');

  expect(onClose).toHaveBeenCalled();
  expect(onConfirm).not.toHaveBeenCalled();
});

test('opens at minimumDate when value is earlier', () => {
  renderPicker({ minimumDate: FIFTH_OF_MARCH });

  expect(getNativePicker()).toHaveProp('value', FIFTH_OF_MARCH);
});

test('offers birth dates before 1970', () => {
  renderPicker({ maximumDate: FIFTH_OF_MARCH });

  expect(getNativePicker()).toHaveProp('minimumDate', new Date(1900, 0, 1));
});
