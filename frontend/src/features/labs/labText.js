import { i18n, isolateText } from '@/i18n';
import { formatNumber, joinDetails } from '@/i18n/format';

const MAX_FRACTION_DIGITS = 6;
const MAX_SUMMARY_VALUES = 2;
const WHOLE_NUMBER = /^[1-9]\d{0,14}$/;

/** `7.80 %` or `250,000 /uL`. */
export function formatLabValue({ value, unit }) {
  const groupedValue = WHOLE_NUMBER.test(value) ? formatNumber(Number(value)) : value;
  return isolateText(`${groupedValue} ${unit}`.trim());
}

/** `Normal: 4 to 5.6`, or an open-ended range. */
export function formatLabRange({ low, high }) {
  const formatBound = (bound) => formatNumber(bound, MAX_FRACTION_DIGITS);
  if (low === null) return i18n.t('labs:range.atMost', { high: formatBound(high) });
  if (high === null) return i18n.t('labs:range.atLeast', { low: formatBound(low) });
  return i18n.t('labs:range.between', { low: formatBound(low), high: formatBound(high) });
}

/** The first values of a result and its file count: `LDL 162 mg/dL · 1 file`. */
export function formatResultSummary({ testName, resultValues, fileIds }) {
  const values = resultValues
    .slice(0, MAX_SUMMARY_VALUES)
    .map((value) =>
      value.name === testName ? formatLabValue(value) : `${value.name} ${formatLabValue(value)}`,
    );
  return joinDetails(
    ...values,
    fileIds.length > 0 && i18n.t('labs:fileCount', { count: fileIds.length }),
  );
}
