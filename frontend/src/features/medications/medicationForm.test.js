import {
  createMedicationValues,
  createPresetValues,
  medicationSchema,
  toMedicationRequest,
} from './medicationForm';

const VALUES = createMedicationValues({ drug: 'Metformin', startDate: '2027-03-01' });

test.each([
  { type: 'weekdays', weekdays: [1, 4], amounts: { morning: 0.5, noon: 0, evening: 0, night: 2 } },
  { type: 'every_n_hours', intervalHours: 8, amount: 2.5 },
  null,
])('an unedited form returns the schedule %j unchanged', (schedule) => {
  const values = medicationSchema.validateSync(
    createMedicationValues({ drug: 'Metformin', schedule }),
  );

  expect(toMedicationRequest(values).schedule).toEqual(schedule);
});

test.each([
  ['stopDate', { stopDate: '2027-02-28' }],
  ['amounts', { scheduleType: 'daily' }],
  ['amounts', { scheduleType: 'daily', amounts: { morning: '1,5' } }],
  ['amount', { scheduleType: 'as_needed', amount: '0' }],
  ['weekdays', { scheduleType: 'weekdays', amounts: { morning: '1' } }],
  ['intervalHours', { scheduleType: 'every_n_hours', intervalHours: '' }],
  ['dose', { dose: '2 tablets', scheduleType: 'as_needed', amount: '1' }],
  ['dose', { drug: 'Klaricid 500mg', dose: '250 mg' }],
  ['doseUnit', { drug: 'Syp. Calpol', scheduleType: 'as_needed' }],
  ['doseUnit', { dose: '120mg/5ml', scheduleType: 'as_needed' }],
  ['doseUnit', { dose: '1 puff', scheduleType: 'as_needed' }],
])('rejects %s given %j', async (path, changes) => {
  await expect(medicationSchema.validate({ ...VALUES, ...changes })).rejects.toMatchObject({
    path,
  });
});

test('ignores an invalid value in a field that the schedule type hides', () => {
  expect(
    medicationSchema.isValidSync({ ...VALUES, scheduleType: 'as_needed', intervalHours: 'abc' }),
  ).toBe(true);
});

test.each([
  { drug: 'Glucophage 1,000 mg', dose: '1000 mg' },
  { drug: 'Exforge 5/160 mg', dose: '1 tab' },
  { drug: 'Vitamin D', dose: '400 IU' },
  { drug: 'Calpol syrup', dose: '1 tsp', doseUnit: 'ml', amount: '5' },
  { drug: 'Calpol syrup', scheduleType: null },
])('accepts %j', (changes) => {
  expect(medicationSchema.isValidSync({ ...VALUES, scheduleType: 'as_needed', ...changes })).toBe(
    true,
  );
});

test.each([
  [{ dose: '500 mg' }, '1', 'tablet'],
  [{ dose: '۵ ml' }, '5', 'ml'],
  [{ dose: '20 Units' }, '20', 'unit'],
  [{ scheduleType: 'daily', amounts: { morning: '½' } }, '0.5', 'tablet'],
])('given %j, the BD preset has %s %s at each dose', (changes, amount, doseUnit) => {
  expect(createPresetValues('BD', { ...VALUES, ...changes })).toMatchObject({
    amounts: { morning: amount, noon: '', evening: '', night: amount },
    doseUnit,
  });
});
