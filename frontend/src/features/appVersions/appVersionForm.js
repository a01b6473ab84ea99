import { createTextSchema, yup } from '@/utils/schemas';
import { normalizeDigits } from '@/utils/typedInput';

/** The server decides whether it is a version, and whether the minimum is above the latest. */
const versionSchema = yup
  .string()
  // The server reads `2. 0` as 2.0.0, so the check for a raised minimum must too.
  .transform((text) => normalizeDigits(text).replace(/\s/g, ''))
  .required()
  .max(20);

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
