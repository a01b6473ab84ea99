import { getToday } from '@/utils/dates';
import { personNameSchema, yup } from '@/utils/schemas';

export const BLOOD_GROUPS = ['A+', 'A-', 'B+', 'B-', 'AB+', 'AB-', 'O+', 'O-'];

export const birthDateSchema = yup
  .string()
  .required('patients:validation.dob')
  .test('notInFuture', 'errors:date_in_future', (dob) => !dob || dob <= getToday());

export const demographicsSchema = yup.object({
  name: personNameSchema,
  dob: birthDateSchema,
  sex: yup.string().required('patients:validation.sex'),
  bloodGroup: yup.string().nullable(),
});

export function getDemographicsFormValues({
  name = '',
  dob = null,
  sex = null,
  bloodGroup = null,
}) {
  return { name, dob, sex, bloodGroup };
}
