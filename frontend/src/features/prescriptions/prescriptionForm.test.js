import {
  createPrescriptionValues,
  prescriptionSchema,
  rebaseValues,
  toPrescriptionRequest,
} from './prescriptionForm';
import { buildItem } from '../../../dev/testData/prescriptions';

test('an open-ended item needs a typed quantity', async () => {
  const values = createPrescriptionValues({
    items: [buildItem({ stopDate: null, quantity: null })],
  });

  await expect(prescriptionSchema.validate(values)).rejects.toMatchObject({
    path: 'items[0].quantity',
  });
});

test('an edit request carries the version, the item id and a quantity typed in Urdu digits', () => {
  const values = createPrescriptionValues({
    version: 3,
    items: [buildItem({ id: 'item-1', stopDate: null })],
  });
  values.items[0].quantity = '۶۰';

  expect(toPrescriptionRequest(prescriptionSchema.cast(values))).toMatchObject({
    version: 3,
    items: [{ id: 'item-1', quantity: 60 }],
  });
});

test('rebased items take the id of one saved item each, and an added item takes none', () => {
  const values = createPrescriptionValues({
    items: [buildItem({ drug: 'Risek' }), buildItem(), buildItem({ dose: '850 mg' })],
  });
  const items = [buildItem({ id: 'item-1' }), buildItem({ id: 'item-2' })];

  expect(rebaseValues(values, { items }).items.map(({ itemId }) => itemId)).toEqual([
    null,
    'item-1',
    'item-2',
  ]);
});

test('rebased values stay stale against a version that another device saved', () => {
  const values = createPrescriptionValues({ version: 1, items: [buildItem()] });

  expect(rebaseValues(values, { version: 3, items: [] }).version).toBe(2);
});
