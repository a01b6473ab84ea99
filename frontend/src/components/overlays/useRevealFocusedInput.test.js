import { renderHook } from '@testing-library/react-native';
import { Keyboard, TextInput } from 'react-native';

import { useRevealFocusedInput } from './useRevealFocusedInput';

/** Returns the `scrollTo` of a ScrollView that ends at 400 and is scrolled by 30. */
function showKeyboard({ inputBottom, containsInput = true }) {
  const addListener = jest.spyOn(Keyboard, 'addListener');
  jest
    .spyOn(TextInput.State, 'currentlyFocusedInput')
    .mockReturnValue({ getBoundingClientRect: () => ({ bottom: inputBottom }) });
  const scrollView = {
    scrollTop: 30,
    contains: () => containsInput,
    getBoundingClientRect: () => ({ bottom: 400 }),
    scrollTo: jest.fn(),
  };
  renderHook(() => useRevealFocusedInput({ current: scrollView }));
  const [, handleKeyboardShown] = addListener.mock.lastCall;
  handleKeyboardShown();
  return scrollView.scrollTo;
}

test('scrolls a covered input into view', () => {
  expect(showKeyboard({ inputBottom: 500 })).toHaveBeenCalledWith({ y: 146 });
});

test('does not scroll for a visible input', () => {
  expect(showKeyboard({ inputBottom: 380 })).not.toHaveBeenCalled();
});

test('does not scroll for an input outside the ScrollView', () => {
  expect(showKeyboard({ inputBottom: 500, containsInput: false })).not.toHaveBeenCalled();
});
