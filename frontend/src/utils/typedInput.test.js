import { parseTypedNumber } from './typedInput';

test.each([
  ['1,500', 1500],
  ['1,50,000', 150000],
  ['1 500', 1500],
  [' 72.5 ', 72.5],
  ['.5', 0.5],
  ['۷۲٫۵', 72.5],
  ['١٢٠', 120],
  ['\u200E2000', 2000],
])('reads %p as %p', (text, expected) => {
  expect(parseTypedNumber(text)).toBe(expected);
});

test.each(['72,5', '0,500', '1e3', '0x10', '12 kg', '1.2.3'])(
  'does not guess the value of %p',
  (text) => {
    expect(parseTypedNumber(text)).toBeNaN();
  },
);
