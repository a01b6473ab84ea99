import { assessVital } from './assessVital';
import { getVitalFormValues, toVitalRequest, vitalSchema } from './vitalForm';
import { convertToChartUnit } from './vitalTrend';
import { formatVital } from './vitalTypes';

const takenAt = '2026-03-01T05:00:00.000Z';
const ADULT_DOB = '1985-01-01';

function parseForm(type, typedValues) {
  return toVitalRequest(
    vitalSchema.validateSync({ ...getVitalFormValues({ type }), ...typedValues }),
  );
}

describe('form', () => {
  test.each([
    { type: 'height', value: 163, unit: 'cm' },
    { type: 'height', value: 64.3, unit: 'in' },
    { type: 'temp', value: 100.4, unit: 'F' },
    { type: 'bp', value: 128, diastolic: 82, unit: 'mmHg' },
    { type: 'glucose', value: 5.5, unit: 'mmol/L', isFasting: true },
  ])('reopening and saving $value $unit changes nothing', (details) => {
    const vital = { ...details, takenAt };

    expect(parseForm(vital.type, getVitalFormValues(vital))).toEqual(vital);
  });

  test('reads a weight in Urdu digits', () => {
    expect(formatVital(parseForm('weight', { value: '۷۲٫۵' }))).toBe('72.5 kg');
  });

  test('reads feet without inches', () => {
    expect(formatVital(parseForm('height', { feet: '5' }))).toBe('5 ft 0 in');
  });

  test.each([
    ['weight', { value: '3400' }, 'value', 'vitals:validation.range'],
    ['weight', { value: '-5' }, 'value', 'vitals:validation.range'],
    ['weight', { value: '72,5' }, 'value', 'common:validation.ambiguousComma'],
    ['temp', { value: '37' }, 'value', 'vitals:validation.range'],
    ['height', { feet: '5.4' }, 'feet', 'vitals:validation.wholeFeet'],
    ['bp', { value: '80', diastolic: '120' }, 'diastolic', 'errors:diastolic_not_lower'],
    ['hr', { value: '70', date: '2199-01-01' }, 'time', 'vitals:validation.futureTime'],
  ])('rejects %s %j', async (type, typedValues, expectedPath, expectedKey) => {
    const values = { ...getVitalFormValues({ type }), ...typedValues };

    const { path, message } = await vitalSchema.validate(values).catch((error) => error);

    expect([path, message.key ?? message]).toEqual([expectedPath, expectedKey]);
  });
});

describe('assessment', () => {
  test.each([
    [{ type: 'bp', value: 70, diastolic: 40, unit: 'mmHg' }, 'urgentLow'],
    [{ type: 'bp', value: 150, diastolic: 120, unit: 'mmHg' }, 'urgentHigh'],
    [{ type: 'bp', value: 139, diastolic: 90, unit: 'mmHg' }, 'high'],
    [{ type: 'bp', value: 90, diastolic: 60, unit: 'mmHg' }, 'inRange'],
    [{ type: 'glucose', value: 40, unit: 'mg/dL' }, 'urgentLow'],
    [{ type: 'glucose', value: 3, unit: 'mmol/L' }, 'low'],
    [{ type: 'glucose', value: 126, unit: 'mg/dL', isFasting: true }, 'high'],
    [{ type: 'glucose', value: 126, unit: 'mg/dL', isFasting: false }, 'inRange'],
    [{ type: 'temp', value: 104, unit: 'F' }, 'urgentHigh'],
    [{ type: 'temp', value: 103.1, unit: 'F' }, 'urgentHigh'],
    [{ type: 'temp', value: 100.4, unit: 'F' }, 'high'],
    [{ type: 'temp', value: 95, unit: 'F' }, 'urgentLow'],
    [{ type: 'hr', value: 130, unit: 'bpm' }, 'high'],
    [{ type: 'hr', value: 40, unit: 'bpm' }, 'urgentLow'],
    [{ type: 'spo2', value: 91, unit: '%' }, 'urgentLow'],
    [{ type: 'weight', value: 120, unit: 'kg' }, null],
  ])("an adult's %j is %s", (vital, expected) => {
    expect(assessVital({ ...vital, takenAt }, ADULT_DOB)).toBe(expected);
  });

  test.each([
    [{ type: 'hr', value: 140, unit: 'bpm' }, '2025-06-01'],
    [{ type: 'bp', value: 75, diastolic: 45, unit: 'mmHg' }, '2025-06-01'],
    [{ type: 'hr', value: 70, unit: 'bpm' }, '2008-03-02'],
  ])('no adult range applies to %j for a child born on %s', (vital, dob) => {
    expect(assessVital({ ...vital, takenAt }, dob)).toBeNull();
  });

  test.each([
    ['2026-01-15', 'urgentHigh'],
    ['2025-01-15', null],
  ])('100.4 °F for a child born on %s is %s', (dob, expected) => {
    expect(assessVital({ type: 'temp', value: 100.4, unit: 'F', takenAt }, dob)).toBe(expected);
  });
});

test('a trend plots 5.5 mmol/L and 126 mg/dL as 99 and 126 mg/dL', () => {
  const vitals = [
    { type: 'glucose', value: 5.5, unit: 'mmol/L' },
    { type: 'glucose', value: 126, unit: 'mg/dL' },
  ];

  expect(convertToChartUnit(vitals, { glucoseUnit: 'mg/dL' }).map(formatVital)).toEqual([
    '99 mg/dL',
    '126 mg/dL',
  ]);
});
