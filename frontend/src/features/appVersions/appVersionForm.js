import { createTextSchema, yup } from '@/utils/schemas';
import { normalizeDigits } from '@/utils/typedInput';

// Only a version that isVersionBelow can compare is sent, so a raised minimum is always confirmed.
const versionSchema = yup
  .string()
  .transform((text) => normalizeDigits(text).replace(/^v|\s/gi, ''))
  .required()
  .max(20)
  .matches(/^\d+(\.\d+){0,2}$/, 'errors:invalid_version');

const storeUrlSchema = createTextSchema(500)
  .transform((value) => value || null)
  .nullable()
  .matches(/^https:\/\/\S+$/i, 'appVersions:editor.invalidLink');

export const appVersionSchema = yup.object({
  latest: versionSchema,
  minRequired: versionSchema,
  androidStoreUrl: storeUrlSchema,
  iosStoreUrl: storeUrlSchema,
});
