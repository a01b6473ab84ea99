import { createTextSchema, personNameSchema, yup } from '@/utils/schemas';
import { normalizeDigits } from '@/utils/typedInput';

const sharedSchema = yup.object({
  name: personNameSchema,
  licenceNo: createTextSchema(32).transform(normalizeDigits).required().min(3),
  files: yup.array().min(1, 'verifications:form.documentRequired'),
});

export const LICENCE_SCHEMA_BY_ROLE = {
  doctor: sharedSchema.shape({ specialty: yup.string().required() }),
  pharmacist: sharedSchema.shape({
    pharmacyName: createTextSchema(100).required().min(2),
    address: createTextSchema(300).required().min(5),
    city: yup.string().required(),
  }),
};

/** @param {import('@/services/apiTypes').OwnVerification} verification */
export function getLicenceFormValues(user, { submission, licenceFile }) {
  const {
    licenceNo = '',
    specialty = null,
    pharmacyName = '',
    address = '',
    city = null,
  } = submission ?? {};
  return {
    name: user.name,
    licenceNo,
    files: licenceFile ? [licenceFile] : [],
    ...(user.role === 'doctor' ? { specialty } : { pharmacyName, address, city }),
  };
}
