import {
  emailSchema,
  newPasswordSchema,
  personNameSchema,
  phoneSchema,
  yup,
} from '@/utils/schemas';

export const accountSchema = yup.object({
  name: personNameSchema,
  email: emailSchema,
  phone: phoneSchema,
  password: newPasswordSchema,
});

export const EMPTY_ACCOUNT = { name: '', email: '', phone: '', password: '' };
