import {
  EMPTY_VALUE_ROW,
  getLabResultFormValues,
  labResultSchema,
  toLabResultRequest,
} from './labResultForm';

function parseRows(...rows) {
  const values = {
    ...getLabResultFormValues({ testName: 'CBC' }),
    resultValues: rows.map((row) => ({ ...EMPTY_VALUE_ROW, ...row })),
  };
  return toLabResultRequest(labResultSchema.validateSync(values)).resultValues;
}

test.each([
  ['۷٫۸۰', '7.80'],
  ['2,50,000', '250000'],
  [' Not detected ', 'Not detected'],
  ['<0.01', '<0.01'],
  ['2.5 lakh', '2.5 lakh'],
  ['250k', '250k'],
])('the typed value %s is sent as %s', (value, expected) => {
  expect(parseRows({ value })[0].value).toBe(expected);
});

test.each([
  [{ value: '7.8%' }, { value: '7.8', unit: '%' }],
  [
    { value: '162 mg/dl', unit: 'mg/dL' },
    { value: '162', unit: 'mg/dL' },
  ],
  [{ value: '11,200 /uL' }, { value: '11200', unit: '/uL' }],
  [
    { value: '2 plus', unit: 'mg/dL' },
    { value: '2 plus', unit: 'mg/dL' },
  ],
])('the row %j has the value and unit %j', (row, expected) => {
  expect(parseRows(row)[0]).toMatchObject(expected);
});

test.each([
  [{ value: '5,6' }, 'common:validation.ambiguousComma'],
  [{ name: 'Platelets' }, 'common:validation.required'],
  [{ value: '5', low: '6', high: '4' }, 'labs:validation.rangeOrder'],
  [{}, 'errors:lab_result_empty'],
])('the row %j is refused with %s', (row, expectedMessage) => {
  expect(() => parseRows(row)).toThrow(expectedMessage);
});

test('a blank row is omitted', () => {
  expect(parseRows({ value: '12' }, {})).toHaveLength(1);
});

test("a value without a name takes the test's name", () => {
  expect(parseRows({ value: '12' })).toEqual([{ name: 'CBC', value: '12', unit: '', range: null }]);
});

test('a range can have zero as its only bound', () => {
  expect(parseRows({ value: '3', low: '0' })[0].range).toEqual({ low: 0, high: null });
});
