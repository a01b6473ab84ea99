import {
  createPrescriptionValues,
  prescriptionSchema,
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
