import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderWithTheme } from '@test/renderWithTheme';

import { DrugNameInput } from './DrugNameInput';

jest.mock('../useDrugSuggestions', () => ({
  useDrugSuggestions: () => ({
    ingredients: [],
    suggestions: [{ name: 'Augmentin', ingredients: ['amoxicillin'] }],
  }),
}));
jest.useFakeTimers();

function typeAndBlur() {
  renderWithTheme(<DrugNameInput label="Medicine" value="augm" onChangeText={jest.fn()} />);
  const input = screen.getByLabelText('Medicine');
  fireEvent(input, 'focus');
  fireEvent.changeText(input, 'augm');
  act(() => jest.advanceTimersByTime(50));
  fireEvent(input, 'blur');
}

test('keeps its suggestions during a press that takes the focus right after a paste', () => {
  typeAndBlur();

  expect(screen.getByText('Augmentin')).toBeOnTheScreen();
});

test('hides its suggestions after the focus has left', () => {
  typeAndBlur();

  act(() => jest.runOnlyPendingTimers());

  expect(screen.queryByText('Augmentin')).not.toBeOnTheScreen();
});
