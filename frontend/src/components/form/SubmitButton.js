import { useTranslation } from 'react-i18next';

import { Button } from '../Button';

/** Submits a `useValidatedForm`. It takes the props of `Button`, and `label` defaults to "Save". */
export function SubmitButton({ form, label, ...buttonProps }) {
  const { t } = useTranslation();
  return (
    <Button
      label={label ?? t('actions.save')}
      isLoading={form.isSubmitting}
      onPress={form.submit}
      {...buttonProps}
    />
  );
}
