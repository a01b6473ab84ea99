import { fireEvent, screen } from '@testing-library/react-native';

import { renderWithTheme } from '@test/renderWithTheme';

import { BarChart } from './BarChart';
import { LineChart } from './LineChart';

function renderChart(chart) {
  renderWithTheme(chart);
  fireEvent(screen.root, 'layout', { nativeEvent: { layout: { width: 300 } } });
}

test('renders an Urdu label as native text, which joins its letters', () => {
  const series = [{ label: 'اوپر والا', points: [{ x: 1, y: 120 }] }];

  renderChart(<LineChart series={series} formatX={String} />);

  expect(screen.getByText('اوپر والا')).toBeOnTheScreen();
});

test('keeps the label of the highlighted bar when not all labels fit', () => {
  const bars = Array.from({ length: 30 }, (_, index) => ({
    label: `${index + 1} Jan`,
    value: 1,
    isHighlighted: index === 0,
  }));

  renderChart(<BarChart bars={bars} />);

  expect(screen.getByText('1 Jan')).toBeOnTheScreen();
});
