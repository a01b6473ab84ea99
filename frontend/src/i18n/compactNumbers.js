import { formatNumber } from './format';

const SCALES = [
  { divisor: 1e9, suffix: 'B' },
  { divisor: 1e6, suffix: 'M' },
  { divisor: 1e3, suffix: 'k' },
];

/** `950`, `1.5k` or `571k`. Hermes on iOS has no compact notation in `Intl.NumberFormat`. */
export function formatCompactNumber(value) {
  const roundedValue = Number(value.toPrecision(3));
  const scale = SCALES.find(({ divisor }) => roundedValue >= divisor);
  return scale
    ? `${formatNumber(roundedValue / scale.divisor)}${scale.suffix}`
    : formatNumber(value);
}
