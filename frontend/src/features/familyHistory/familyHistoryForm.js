import { i18n } from '@/i18n';
import { createTextSchema, yup } from '@/utils/schemas';

export const RELATIONS = [
  'mother',
  'father',
  'sister',
  'brother',
  'daughter',
  'son',
  'grandmother',
  'grandfather',
  'aunt',
  'uncle',
  'cousin',
  'other',
];

export const CONDITION_KEYS = [
  'diabetes',
  'hypertension',
  'heartDisease',
  'stroke',
  'cancer',
  'thalassaemia',
].map((name) => `familyHistory:conditions.${name}`);

export const familyHistorySchema = yup.object({
  relation: createTextSchema(50).required('familyHistory:validation.relation'),
  condition: createTextSchema(200).required('familyHistory:validation.condition'),
});

export function getFamilyHistoryFormValues(entry) {
  return { relation: entry?.relation ?? '', condition: entry?.condition ?? '' };
}

/** The API accepts any text as a relation. Text outside `RELATIONS` is shown as it is. */
export function formatRelation(relation) {
  return RELATIONS.includes(relation) ? i18n.t(`familyHistory:relations.${relation}`) : relation;
}
