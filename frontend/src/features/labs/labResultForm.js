import { getToday } from '@/utils/dates';
import { createTextSchema, numberSchema, yup } from '@/utils/schemas';
import { normalizeDigits, parseTypedNumber } from '@/utils/typedInput';

export const MAX_VALUE_COUNT = 50;
export const EMPTY_VALUE_ROW = { name: '', value: '', unit: '', low: '', high: '' };

const DECIMAL_COMMA = /^\d+,\d+$/;
const NUMBER_WITH_UNIT = /^([\d.,]+) ?(%|\/?[a-zµ][a-zµ/]*)$/i;
// As a unit, the `lakh` of `2.5 lakh` would have 2.5 compared with the range.
const MULTIPLIER = /^(k|thousand|lakh|lac|million)s?$/i;

/** A number loses its digit grouping but keeps its trailing zeros. Other text stays as typed. */
function normalizeLabValue(text) {
  return Number.isNaN(parseTypedNumber(text)) ? text : normalizeDigits(text).replace(/[, ]/g, '');
}

/** Moves the unit of `7.8%` or `162 mg/dL` to its field: only a number is compared with a range. */
function separateUnit(row) {
  const [, value, unit] = normalizeDigits(row.value).match(NUMBER_WITH_UNIT) ?? [];
  if (!unit || MULTIPLIER.test(unit)) return row;
  const typedUnit = row.unit.trim();
  if (typedUnit && typedUnit.toLowerCase() !== unit.toLowerCase()) return row;
  return { ...row, value, unit: typedUnit || unit };
}

function hasRowInput(row) {
  return Object.values(row).some((field) => String(field ?? '').trim() !== '');
}

export const testNameSchema = createTextSchema(100).required();

const valueRowSchema = yup.object({
  name: createTextSchema(100),
  value: createTextSchema(100)
    .transform(normalizeLabValue)
    .test(
      'required',
      'common:validation.required',
      (value, { parent }) => Boolean(value) || !hasRowInput(parent),
    )
    .test(
      'decimalComma',
      'common:validation.ambiguousComma',
      (value) => !DECIMAL_COMMA.test(normalizeDigits(value)),
    ),
  unit: createTextSchema(30),
  low: numberSchema,
  high: numberSchema.test(
    'rangeOrder',
    'labs:validation.rangeOrder',
    (high, { parent }) => high === null || parent.low === null || !(high < parent.low),
  ),
});

export const labResultSchema = yup.object({
  testName: testNameSchema,
  testedOn: yup.string().required(),
  resultValues: yup.array(valueRowSchema.transform(separateUnit)),
  files: yup
    .array()
    .test(
      'hasContent',
      'errors:lab_result_empty',
      (files, { parent }) => files.length > 0 || parent.resultValues.some(hasRowInput),
    ),
});

export function hasLabResultInput({ testName, resultValues, files }) {
  return testName.trim() !== '' || resultValues.some(hasRowInput) || files.length > 0;
}

function toValueRow({ name, value, unit, range }) {
  return { name, value, unit, low: String(range?.low ?? ''), high: String(range?.high ?? '') };
}

/** @param {import('@/services/apiTypes').LabOrderDetail} [labOrder] */
export function getLabResultFormValues({
  testName = '',
  testedOn,
  resultValues = [],
  files = [],
} = {}) {
  return {
    testName,
    testedOn: testedOn ?? getToday(),
    resultValues: resultValues.length > 0 ? resultValues.map(toValueRow) : [EMPTY_VALUE_ROW],
    files,
  };
}

/**
 * Blank rows are left out, and a value without a name takes the test's.
 * @returns {import('@/services/apiTypes').NewLabResult}
 */
export function toLabResultRequest({ testName, testedOn, resultValues, files }) {
  return {
    testName,
    testedOn,
    resultValues: resultValues.filter(hasRowInput).map(({ name, value, unit, low, high }) => ({
      name: name || testName,
      value,
      unit,
      range: low === null && high === null ? null : { low, high },
    })),
    fileIds: files.map(({ id }) => id),
  };
}
