import { createMedicationValues, medicationSchema, toMedicationRequest } from './medicationForm';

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
