/**
 * Form rules that several features share. A message is a catalogue key, or `{ key, values }`,
 * which the field translates. Import `yup` from here, so that its default messages are keys too.
 */
import * as yup from 'yup';

import { normalizeDigits, parseTypedNumber } from './typedInput';

const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_BYTES = 71;

const buildMessage =
  (key) =>
  ({ min, max, more }) => ({ key: `common:validation.${key}`, values: { min, max, more } });

yup.setLocale({
  mixed: {
    default: buildMessage('invalid'),
    required: buildMessage('required'),
    notNull: buildMessage('required'),
    oneOf: buildMessage('required'),
    notType: buildMessage('invalid'),
  },
  string: {
    min: buildMessage('minLength'),
    max: buildMessage('maxLength'),
    email: buildMessage('email'),
  },
  number: {
    min: buildMessage('minValue'),
    max: buildMessage('maxValue'),
    moreThan: buildMessage('moreThan'),
    positive: buildMessage('moreThan'),
    integer: buildMessage('integer'),
  },
  array: { min: buildMessage('minItems'), max: buildMessage('maxItems') },
});

export { yup };

export function createTextSchema(maxLength) {
  return yup.string().trim().max(maxLength);
}

/** A number as people type it. Empty text is null. */
export const numberSchema = yup
  .number()
  .transform((value, typedValue) => {
    if (typeof typedValue !== 'string') return value;
    return typedValue.trim() === '' ? null : parseTypedNumber(typedValue);
  })
  .nullable()
  .typeError(({ originalValue }) =>
    /^\d+,\d+$/.test(normalizeDigits(String(originalValue)))
      ? 'common:validation.ambiguousComma'
      : 'common:validation.number',
  );

export const emailSchema = yup
  .string()
  .transform((value) => normalizeDigits(value).toLowerCase())
  .required()
  .max(200)
  .email();

/** The server decides whether it is a Pakistani mobile number. */
export const phoneSchema = yup.string().transform(normalizeDigits).required().max(32);

export const personNameSchema = createTextSchema(100).required().min(2);

export const newPasswordSchema = yup
  .string()
  .min(MIN_PASSWORD_LENGTH)
  .test(
    'maxBytes',
    'common:validation.passwordTooLong',
    (value = '') => new TextEncoder().encode(value).length <= MAX_PASSWORD_BYTES,
  );
