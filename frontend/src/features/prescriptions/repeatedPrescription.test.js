import { prescriptionSchema, toPrescriptionRequest } from './prescriptionForm';
import { createRepeatValues } from './repeatedPrescription';

function buildItem(overrides) {
  return {
    id: 'item-1',
    drug: 'Prednisolone',
    dose: '20 mg',
    startDate: '2027-03-01',
    stopDate: '2027-03-03',
    schedule: { type: 'daily', amounts: { morning: 1 } },
    quantity: 3,
    ...overrides,
  };
}

function listRepeatedDates(items, today) {
  return createRepeatValues({ items }, today).items.map((item) => [item.startDate, item.stopDate]);
}

test('a repeated taper starts today and keeps its steps', () => {
  const items = [buildItem(), buildItem({ startDate: '2027-03-04', stopDate: '2027-03-08' })];

  expect(listRepeatedDates(items, '2027-04-10')).toEqual([
    ['2027-04-10', '2027-04-12'],
    ['2027-04-13', '2027-04-17'],
  ]);
});

test('a repeated course that is still running starts the day after it ends', () => {
  expect(listRepeatedDates([buildItem()], '2027-03-02')).toEqual([['2027-03-04', '2027-03-06']]);
});

test.each([
  ['2027-03-08', '2027-03-22'],
  [null, null],
])(
  'a repeated weekly course with the stop date %s keeps its interval',
  (stopDate, expectedStopDate) => {
    const schedule = { type: 'every_n_days', intervalDays: 7, amounts: { morning: 1 } };

    expect(listRepeatedDates([buildItem({ schedule, stopDate })], '2027-03-09')).toEqual([
      ['2027-03-15', expectedStopDate],
    ]);
  },
);

test('a repeated open-ended item renews the earlier one from tomorrow', () => {
  const items = [buildItem({ stopDate: null, quantity: 30 })];

  const values = prescriptionSchema.cast(createRepeatValues({ items }, '2027-04-10'));

  expect(toPrescriptionRequest(values).items).toMatchObject([
    { id: null, renewedItemId: 'item-1', startDate: '2027-04-11', stopDate: null, quantity: 30 },
  ]);
});

test('a discontinued item is not repeated', () => {
  const items = [
    buildItem({ discontinuedAt: '2027-03-02T05:00:00Z' }),
    buildItem({ drug: 'Risek' }),
  ];

  expect(createRepeatValues({ items }, '2027-04-10').items).toMatchObject([{ drug: 'Risek' }]);
});
