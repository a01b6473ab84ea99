import { yupResolver } from '@hookform/resolvers/yup';
import { useRef } from 'react';
import { useForm } from 'react-hook-form';

import { i18n } from '@/i18n';
import { ApiError, findErrorKey } from '@/services/apiError';
import { showToast } from '@/services/toasts';

/** An invalid picker cannot take the focus, and its error can be scrolled out of view. */
function reportInvalidFields(errors) {
  const hasFocusableField = Object.values(errors).some((error) => error.ref?.focus);
  if (!hasFocusableField) showToast(i18n.t('errors:invalid_fields'), 'danger');
}

/**
 * react-hook-form with a yup `schema`. `submit` validates, awaits `onSubmit` with the parsed
 * values, and shows the field errors of a rejected request under their fields.
 * `fieldByErrorCode` places a whole request's error, such as `email_taken`, under a field.
 */
export function useValidatedForm({
  schema,
  onSubmit,
  onInvalid = reportInvalidFields,
  fieldByErrorCode = {},
  ...formOptions
}) {
  const form = useForm({ resolver: yupResolver(schema), ...formOptions });
  // The return key and a second tap can both arrive before the next render.
  const isSubmitInFlight = useRef(false);

  async function submitValues(values) {
    try {
      await onSubmit(values);
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      form.setError(fieldByErrorCode[error.code] ?? 'root.request', {
        message: findErrorKey(error.code, 'invalid'),
      });
      for (const { field, code } of error.fieldErrors) {
        const fieldName = field.replace(/\[(\d+)\]/g, '.$1');
        form.setError(fieldName, { message: findErrorKey(code, 'invalid') });
      }
    }
  }

  async function submit() {
    if (isSubmitInFlight.current) return;
    isSubmitInFlight.current = true;
    try {
      await form.handleSubmit(submitValues, onInvalid)();
    } finally {
      isSubmitInFlight.current = false;
    }
  }

  const { isDirty, isSubmitting, isSubmitSuccessful } = form.formState;
  return {
    ...form,
    submit,
    isSubmitting,
    hasUnsavedChanges: isDirty && !isSubmitting && !isSubmitSuccessful,
  };
}
