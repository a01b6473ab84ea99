import { createTextSchema, yup } from '@/utils/schemas';
import { normalizeDigits } from '@/utils/typedInput';

/** The server decides whether it is a version, and whether the minimum is above the latest. */
const versionSchema = yup.string().transform(normalizeDigits).required().max(20);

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
