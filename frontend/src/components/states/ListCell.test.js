import { render, screen } from '@testing-library/react-native';

import { ListCell } from './ListCell';

const LAYOUT_EVENT = { nativeEvent: { layout: { width: 358, height: 72 } } };

test('sends a late layout event to the handler of the current index', () => {
  const currentHandler = jest.fn();
  render(<ListCell onLayout={jest.fn()} />);
  const { onLayout: dispatchLayout } = screen.root.props;
  screen.rerender(<ListCell onLayout={currentHandler} />);

  dispatchLayout(LAYOUT_EVENT);

  expect(currentHandler).toHaveBeenCalledWith(LAYOUT_EVENT);
});

test('ignores a layout event that arrives after the row is removed', () => {
  const handler = jest.fn();
  render(<ListCell onLayout={handler} />);
  const { onLayout: dispatchLayout } = screen.root.props;
  screen.unmount();

  dispatchLayout(LAYOUT_EVENT);

  expect(handler).not.toHaveBeenCalled();
});
