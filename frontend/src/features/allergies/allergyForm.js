import { createTextSchema, yup } from '@/utils/schemas';

export const SEVERITIES = ['mild', 'moderate', 'severe'];
export const SUBSTANCE_KEYS = [
  'penicillin',
  'sulfa',
  'aspirin',
  'peanuts',
  'eggs',
  'dust',
  'pollen',
].map((name) => `allergies:substances.${name}`);

export const allergySchema = yup.object({
  substance: createTextSchema(100).required('allergies:validation.substance'),
  reaction: createTextSchema(500).default(''),
  severity: yup.string().oneOf(SEVERITIES).required(),
});

export function getAllergyFormValues(allergy) {
  const { substance = '', reaction = '', severity = 'moderate' } = allergy ?? {};
  return { substance, reaction, severity };
}
