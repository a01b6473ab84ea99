import { formatCompactNumber } from './compactNumbers';

test.each([
  [0, '0'],
  [950, '950'],
  [1500, '1.5k'],
  [571_200, '571k'],
  [999_900, '1M'],
])('%d reads %s', (value, expected) => {
  expect(formatCompactNumber(value)).toBe(expected);
});
