import { render } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import PagerView from 'react-native-pager-view';

import { pager } from './pager';

jest.mock('@react-navigation/native', () => ({
  useFocusEffect: (effect) => require('react').useEffect(effect, [effect]),
}));

const setPage = jest.fn();
const addBackListener = jest.spyOn(BackHandler, 'addEventListener');

jest.mock('react-native-pager-view', () => jest.fn());

beforeEach(() => {
  addBackListener.mockClear();
  PagerView.mockImplementation(({ ref }) => {
    ref.current = { setPage };
    return null;
  });
});

test('slides to a new pageIndex', () => {
  const { rerender } = render(<pager.Pager pageIndex={0} />);

  rerender(<pager.Pager pageIndex={1} />);

  expect(setPage).toHaveBeenLastCalledWith(1);
});

test('consumes the back button and calls onBack', () => {
  const onBack = jest.fn();
  render(<pager.Pager pageIndex={1} onBack={onBack} />);
  const [, handleBackPress] = addBackListener.mock.lastCall;

  expect(handleBackPress()).toBe(true);
  expect(onBack).toHaveBeenCalled();
});

test('leaves the back button to the navigator without onBack', () => {
  render(<pager.Pager pageIndex={0} />);

  expect(addBackListener).not.toHaveBeenCalled();
});
